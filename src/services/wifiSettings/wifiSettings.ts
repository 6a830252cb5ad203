import { wifiSchema } from '../../../contract/wifi';
import { createObservable, type Observable } from '../observable';
import type { Device } from '../ports';
import type { RouterAccess } from '../router/access';
import { isRouterError, nullOn, RouterError } from '../router/errors';
import type { RouterClient } from '../router/types';
import { StorageError } from '../storage/storage';
import { createQueue } from '../tasks';
import { phoneInstance } from '../wifi/joining';
import {
  type HomeNetwork,
  loginOf,
  type NameAndPassword,
  type Radio,
  readRadiosWithPasswords,
} from './networks';
import { afterWrite, type Goal, isOvertaken, planWrites, waysIn } from './plan';

/** The whole record is a secret, and one write keeps it consistent. */
const RECORD = 'wifi/change';

const LOST = ['unconfirmed', 'unreachable', 'timeout'] as const;

export interface ChangeRecord extends Goal {
  routerId: string;
  status: 'sent' | 'confirmed' | 'overtaken';
  ways: NameAndPassword[];
}

export interface NetworkEdit extends NameAndPassword {
  /** The instances of the network's radios that are to be on. */
  radiosOn: number[];
}

const goalOf = (network: HomeNetwork, edit: NetworkEdit): Goal => ({
  before: loginOf(network),
  after: loginOf(edit),
  radios: network.radios.map(({ instance, enabled }) =>
    edit.radiosOn.includes(instance) === enabled
      ? { instance }
      : { instance, enabled: !enabled },
  ),
});

export function createWifiSettings(parts: {
  device: Device;
  router: RouterAccess;
}) {
  const { device, router } = parts;
  const { keychain } = device;
  const change = createObservable<ChangeRecord | null>(null);
  const inOrder = createQueue();
  let loaded = false;

  async function load() {
    if (!loaded) {
      change.set(JSON.parse((await keychain.read(RECORD)) ?? 'null'));
      loaded = true;
    }
    return change.get();
  }

  async function keep(record: ChangeRecord | null) {
    try {
      await (record
        ? keychain.write(RECORD, JSON.stringify(record))
        : keychain.remove(RECORD));
    } catch {
      throw new StorageError('Could not save the WiFi change.');
    }
    loaded = true;
    change.set(record);
  }

  async function carryOut(
    client: RouterClient,
    goal: Goal,
    found: Radio[],
    occasion: 'first' | 'again' | 'background',
  ) {
    let radios = found;
    const note = (status: ChangeRecord['status'], ways: NameAndPassword[]) =>
      keep({ ...goal, routerId: client.identity.id, status, ways });

    if (isOvertaken(goal, radios)) {
      return note('overtaken', []);
    }
    const own = await phoneInstance(device, client);
    const writes = planWrites(goal, radios, own);
    if (!writes.reduce(afterWrite, radios).some(radio => radio.enabled)) {
      throw new RouterError('last_radio');
    }
    for (const write of writes) {
      // The phone is cut off only while the screen can show the way back.
      if (
        occasion === 'background' &&
        (own ?? write.instance) === write.instance
      ) {
        return note('sent', waysIn(goal, radios));
      }
      await note('sent', waysIn(goal, radios, write));
      try {
        await client.setWifi(write.instance, write.change);
      } catch (error) {
        if (isRouterError(error, 'unconfirmed')) {
          return;
        }
        const untouched = occasion === 'first' && radios === found;
        await (untouched ? keep(null) : note('sent', waysIn(goal, radios)));
        if (untouched || !isRouterError(error, ...LOST)) {
          throw error;
        }
        return;
      }
      radios = afterWrite(radios, write);
    }
    await note('confirmed', waysIn(goal, radios));
  }

  const resume = (client: RouterClient, occasion: 'again' | 'background') =>
    inOrder(async () => {
      const record = await load();
      if (record?.status !== 'sent') {
        return;
      }
      if (record.routerId !== client.identity.id) {
        throw new RouterError('unreachable');
      }
      const radios = await readRadiosWithPasswords(client);
      await carryOut(client, record, radios, occasion);
    });

  return {
    /** The latest change, until it is dismissed. */
    change: change as Observable<ChangeRecord | null>,

    /** Also resolves when the phone was cut off; `change` says how far it got. */
    save: (client: RouterClient, network: HomeNetwork, edit: NetworkEdit) =>
      inOrder(async () => {
        const limits = network.radios.map(radio => radio.ssidLimits);
        await wifiSchema(limits, network).validate(edit);
        const radios = await readRadiosWithPasswords(client);
        await carryOut(client, goalOf(network, edit), radios, 'first');
      }),

    /** Reads back and writes the rest, which may cut the phone off again. */
    finish: (client: RouterClient) => resume(client, 'again'),

    /** As `finish`, but waits quietly while the router is out of reach. */
    finishIfReachable: () =>
      router
        .find()
        .then(client => resume(client, 'again'))
        .catch(nullOn(...LOST)),

    async sync() {
      if ((await inOrder(load))?.status === 'sent') {
        await resume(await router.find(), 'background');
      }
    },

    /** Forgets the change and its passwords. The router stays as it is. */
    clear: () => inOrder(() => keep(null)),
  };
}
