import { array } from 'yup';
import { guestWifiSchema } from '../../../contract/wifi';
import type { Observable } from '../observable';
import type { Device } from '../ports';
import { randomId } from '../randomId';
import type { RouterAccess } from '../router/access';
import { isRouterError, nullOn, RouterError } from '../router/errors';
import type { RouterClient } from '../router/types';
import type { Storage } from '../storage/storage';
import { createQueue } from '../tasks';
import {
  isSameLogin,
  type NameAndPassword,
  type Radio,
  withPassword,
} from '../wifiSettings/networks';
import {
  type GuestShare,
  guestShareSchema,
  msLeft,
  type Timer,
  TIMER_MS,
} from './guestShare';

const LOOK_AT_CLOCK_MS = 60_000;
const RETRY_MS = 300_000;

export interface GuestState {
  network: Radio;
  homeNames: string[];
  /** Null when the network is off, or was not set up by this app. */
  share: GuestShare | null;
}

interface Parts {
  device: Device;
  router: RouterAccess;
  storage: Storage;
}

const secretName = ({ id }: GuestShare) => `share/${id}`;

async function readGuest(client: RouterClient) {
  const networks = await client.getWifiNetworks();
  const guest = networks.find(({ role }) => role === 'guest');
  if (!guest) {
    throw new RouterError('unsupported');
  }
  return {
    network: await withPassword(client, guest),
    homeNames: networks.filter(one => one !== guest).map(one => one.ssid),
  };
}

export function createShares({ device, router, storage }: Parts) {
  const { clock } = device;
  const store = storage.open<GuestShare[]>({
    key: 'shares',
    schema: array(guestShareSchema).required(),
    initial: [],
  });
  const inOrder = createQueue();
  let syncing = 0;
  let alarm: ReturnType<typeof setTimeout> | undefined;

  const active: Observable<GuestShare | null> = {
    get: () => store.get().find(share => share.enabled) ?? null,
    subscribe: store.subscribe,
  };
  const passwordOf = (share: GuestShare) =>
    storage.secrets.read(secretName(share));
  const soonestEnd = () =>
    Math.min(...store.get().map(share => msLeft(share, clock.now())));

  const amend = ({ id }: GuestShare, patch: Partial<GuestShare>) =>
    store.update(all =>
      all.map(one => (one.id === id ? { ...one, ...patch } : one)),
    );

  async function forget(share: GuestShare) {
    await storage.secrets.remove(secretName(share));
    await store.update(all => all.filter(one => one.id !== share.id));
  }

  /** A share lasts only while the router sends its very name and password. */
  async function compare(client: RouterClient): Promise<GuestState> {
    const guest = await readGuest(client);
    let current: GuestShare | null = null;
    for (const share of store.get()) {
      if (!share.enabled || share.routerId !== client.identity.id) {
        continue;
      }
      const password = await passwordOf(share);
      const isOnAir =
        guest.network.enabled &&
        password !== null &&
        isSameLogin(guest.network, { ssid: share.ssid, password });
      if (isOnAir && !current) {
        current = { ...share, confirmed: true };
        if (!share.confirmed) {
          await amend(share, current);
        }
      } else {
        await (share.confirmed
          ? amend(share, { enabled: false })
          : forget(share));
      }
    }
    return { ...guest, share: current };
  }

  async function switchNetworkOff(client: RouterClient) {
    await client.setGuest({ enabled: false });
    return compare(client);
  }

  const read = (client: RouterClient) =>
    inOrder(async () => {
      const state = await compare(client);
      const isOver = state.share && msLeft(state.share, clock.now()) <= 0;
      // If the router refuses, the screen still needs the state to offer its switch.
      return (
        (isOver && (await switchNetworkOff(client).catch(nullOn()))) || state
      );
    });

  async function sync() {
    syncing += 1;
    try {
      if (active.get()) {
        await read(await router.find());
      }
    } finally {
      syncing -= 1;
      setAlarm();
    }
  }

  function endIfDue() {
    if (soonestEnd() > 0) {
      setAlarm();
    } else if (syncing === 0) {
      sync().catch(() => undefined); // The next contact tries again.
    }
  }

  function setAlarm() {
    clearTimeout(alarm);
    const left = soonestEnd();
    if (left < Infinity) {
      const wait = left > 0 ? Math.min(left, LOOK_AT_CLOCK_MS) : RETRY_MS;
      alarm = setTimeout(endIfDue, wait);
      // On Node, a waiting alarm must not keep the process alive.
      Object(alarm).unref?.();
    }
  }

  store.subscribe(setAlarm);
  // Whoever finds the router renews its "last seen".
  router.saved.subscribe(endIfDue);

  /** A router may keep a part of a failed start, such as being switched on. */
  async function undoStart(client: RouterClient, wasOn: boolean) {
    if (!wasOn) {
      await client.setGuest({ enabled: false });
    }
    await compare(client);
  }

  async function start(
    client: RouterClient,
    { ssid, password, timer }: NameAndPassword & { timer: Timer },
  ) {
    const { network, homeNames } = await compare(client);
    await guestWifiSchema(network.ssidLimits, homeNames).validate({
      ssid,
      password,
    });
    const now = clock.now();
    const lasts = TIMER_MS[timer];
    const share: GuestShare = {
      id: randomId(device),
      routerId: client.identity.id,
      ssid,
      enabled: true,
      confirmed: false,
      expiresAt: lasts === null ? null : new Date(now + lasts).toISOString(),
      createdAt: new Date(now).toISOString(),
    };
    // Saved first, so that no network is ever on without its timer.
    await store.update(all => [share, ...all]);
    try {
      await storage.secrets.write(secretName(share), password);
      await client.setGuest({ ssid, password, enabled: true });
    } catch (error) {
      if (!isRouterError(error, 'unconfirmed')) {
        await undoStart(client, network.enabled).catch(nullOn());
      }
      throw error;
    }
    await amend(share, { confirmed: true });
  }

  return {
    /** The newest first. */
    all: store as Observable<GuestShare[]>,
    /** The share that is on, as far as the app last saw. */
    active,
    passwordOf,
    /** The router's real state, after ending a share whose time is up. */
    read,
    sync,

    start: (...args: Parameters<typeof start>) => inOrder(() => start(...args)),

    /** Whoever set the network up. */
    switchNetworkOff: (client: RouterClient) =>
      inOrder(() => switchNetworkOff(client)),

    /** Ends a share. Rejects `unreachable` when this is not its router. */
    switchOff: (client: RouterClient, share = active.get()) =>
      inOrder(async () => {
        if (share && share.routerId !== client.identity.id) {
          throw new RouterError('unreachable');
        }
        if (share && (await compare(client)).share?.id === share.id) {
          await switchNetworkOff(client);
        }
      }),

    /** Like `clear`, it leaves the router as it is. */
    remove: (share: GuestShare) => inOrder(() => forget(share)),

    clear: () =>
      inOrder(async () => {
        for (const share of store.get()) {
          await forget(share);
        }
      }),
  };
}
