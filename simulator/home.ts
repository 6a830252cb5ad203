import { isDeepStrictEqual } from 'node:util';
import type { ServerAddresses } from '../src/config/types';
import { systemClock } from '../src/services/clock';
import { createObservable } from '../src/services/observable';
import type { FaultId } from './faults';
import { startImpostors } from './network/impostors';
import { DEFAULT_LINE_MBPS } from './network/lineSpeed';
import {
  ownAddress,
  ROUTER_ADDRESS,
  type Situation,
  UNGUESSABLE_ROUTER_ADDRESS,
} from './network/situation';
import { createWire, type HomeClock, type RoundTrip } from './network/wire';
import { createNoticePublisher, type Desk } from './notices';
import { createPhone } from './phone';
import { initialPhone, joinedNetwork, type PhoneSettings } from './phoneState';
import {
  isOnline,
  networkNames,
  type RouterOptions,
  type RouterPatch,
  startRouter,
} from './router';
import { createSwitchboard } from './switchboard';

export interface HomeSwitches {
  /** No reconnect or restart cures anything. */
  stubborn: boolean;
  /** The router sits at an address that only its announcement gives away. */
  mdnsOnly: boolean;
  /** The line's download speed. */
  lineMbps: number;
}

export interface HomeOptions extends Partial<HomeSwitches> {
  /** Where the provider's server really listens, on loopback. */
  serverUrl: string;
  /** The addresses that the app believes in. */
  provider: ServerAddresses;
  desk: Desk;
  clock?: HomeClock;
  router?: RouterPatch;
  phone?: Partial<PhoneSettings>;
  roundTrip?: Partial<RoundTrip>;
  register?: RouterOptions['register'];
}

export type Home = Awaited<ReturnType<typeof startHome>>;

function associationOf(situation: Situation): RouterPatch['association'] {
  const { network, router, phone } = situation;
  return (
    network && {
      instance: networkNames(router).indexOf(network) + 1,
      address: ownAddress(situation).address,
      signalPercent: Math.max(0, Math.min(100, 2 * (phone.signalDbm + 100))),
    }
  );
}

export async function startHome(options: HomeOptions) {
  const { serverUrl, provider, clock = systemClock } = options;
  if (!/^http:\/\/127\.0\.0\.1:\d+$/.test(serverUrl)) {
    throw new RangeError('The simulator reaches only http://127.0.0.1:PORT.');
  }
  const now = () => clock.now();
  const acceptsCalls = async (): Promise<boolean> =>
    isOnline(router.state) && !switchboard.ids().includes('phone_outage');
  const router = await startRouter({
    state: options.router,
    now,
    register: options.register ?? acceptsCalls,
  });
  const impostors = await startImpostors();
  const switchboard = createSwitchboard(router, now);
  const publishNotices = createNoticePublisher(options.desk);
  const closing = new AbortController();
  const changes = createObservable(0);
  const roundTrip = { lanMs: 0, internetMs: 0, ...options.roundTrip };
  const { stubborn = false, mdnsOnly = false } = options;
  const { lineMbps = DEFAULT_LINE_MBPS } = options;
  const switches: HomeSwitches = { stubborn, mdnsOnly, lineMbps };
  const settings = { ...initialPhone(router.state), ...options.phone };

  function look(): Situation {
    // First, because reading brings the router up to date, which may cure faults.
    const { state } = router;
    const phone = switchboard.affectPhone(settings);
    return {
      router: state,
      phone,
      network: joinedNetwork(phone, state),
      routerAddress: switches.mdnsOnly
        ? UNGUESSABLE_ROUTER_ADDRESS
        : ROUTER_ADDRESS,
      lineMbps: switches.lineMbps,
      conditions: switchboard.conditions(),
    };
  }

  function changed() {
    const situation = look();
    const association = associationOf(situation);
    if (!isDeepStrictEqual(association, situation.router.association)) {
      router.update({ association });
    }
    changes.set(changes.get() + 1);
  }

  const wire = createWire({
    look,
    onChange: changes.subscribe,
    clock,
    provider,
    router,
    serverUrl,
    impostorsUrl: impostors.url,
    roundTrip,
    closing: closing.signal,
  });
  const phone = createPhone(wire, patch => {
    Object.assign(settings, patch);
    changed();
  });
  phone.opened.subscribe(changed);
  const stopWatching = router.onChange(event => {
    if (event.type === 'changed') {
      changed();
    } else if (!switches.stubborn) {
      switchboard.cure(event);
    }
  });
  changed();

  return {
    router,
    phone,
    clock,
    desk: options.desk,
    /** May be changed at any time. */
    roundTrip,
    /** The phone's latest 1,000, oldest first. */
    requests: wire.requests,
    onChange: changes.subscribe,
    get routerAddress() {
      return look().routerAddress;
    },
    /** Those that are on, less any that were cured. */
    get faults() {
      look();
      return switchboard.ids();
    },
    /** Replaces the faults. Resolves once the server lists the outages. */
    async setFaults(faults: readonly FaultId[]) {
      switchboard.set(faults, settings);
      changed();
      await publishNotices(faults);
    },
    get switches() {
      return { ...switches };
    },
    setSwitches(patch: Partial<HomeSwitches>) {
      Object.assign(switches, patch);
      changed();
    },
    async close() {
      closing.abort();
      stopWatching();
      await Promise.all([
        publishNotices([]),
        router.close(),
        impostors.close(),
      ]);
    },
  };
}
