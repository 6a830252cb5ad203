import { createObservable, type Observable } from '../observable';
import type { Device } from '../ports';
import { createQueue } from '../tasks';
import { decode, decodeWithPauses, type StoreDefinition } from './decode';

export interface Store<T> extends Observable<T> {
  /** Changes the value once it is saved. Rejects with StorageError otherwise. */
  set(value: T): Promise<void>;
  update(change: (current: T) => T): Promise<void>;
  reset(): Promise<void>;
}

export class StorageError extends Error {}

export type Storage = Awaited<ReturnType<typeof openStorage>>;

const INSTALLED_KEY = 'installed';
const SECRET_PREFIX = 'secret/';

/** Reads the phone's saved data once; each store is checked on first use. */
export async function openStorage({
  keyValues,
  keychain,
  clock,
}: Pick<Device, 'keyValues' | 'keychain' | 'clock'>) {
  const saved = await keyValues.readAll();
  if (Object.keys(saved).length === 0) {
    // iOS keeps keychain entries when an app is deleted.
    await keychain.removeAll();
    await keyValues.write(INSTALLED_KEY, '1');
  }
  const damagedKeys = createObservable<string[]>([]);

  const unchecked: (() => Promise<void>)[] = [];

  function open<T>(definition: StoreDefinition<T>): Store<T> {
    const { key, initial, upgrades = [] } = definition;
    const inOrder = createQueue();
    let state: ReturnType<typeof createObservable<T>> | undefined;
    let damagedText: string | undefined;

    async function setDamagedAside() {
      if (damagedText !== undefined) {
        await keyValues.write(`damaged/${key}/${clock.now()}`, damagedText);
        await keyValues.remove(key);
        damagedText = undefined;
      }
    }

    function load() {
      const text = saved[key];
      delete saved[key];
      try {
        return text === undefined ? initial : decode(text, definition);
      } catch {
        damagedText = text;
        inOrder(async () => {
          damagedKeys.set([...damagedKeys.get(), key]);
          await setDamagedAside();
        }).catch(() => undefined); // Tried again before the next save.
        return initial;
      }
    }

    const loaded = () => (state ??= createObservable(load()));
    unchecked.push(async () => {
      const text = saved[key];
      const data =
        text === undefined
          ? undefined
          : await decodeWithPauses(text, definition, clock).catch(
              () => undefined,
            );
      // A screen may have loaded, and even changed, the store meanwhile.
      if (data !== undefined && !state) {
        delete saved[key];
        state = createObservable(data);
      }
      loaded(); // Sets aside what turned out to be damaged.
    });

    const update = (change: (current: T) => T) =>
      inOrder(async () => {
        const data = change(loaded().get());
        if (data === loaded().get()) {
          return;
        }
        try {
          await setDamagedAside();
          const format = upgrades.length + 1;
          await keyValues.write(key, JSON.stringify({ format, data }));
        } catch (error) {
          throw new StorageError(`Could not save ${key}: ${error}`);
        }
        loaded().set(data);
      });

    return {
      get: () => loaded().get(),
      subscribe: listener => loaded().subscribe(listener),
      set: value => update(() => value),
      reset: () => update(() => initial),
      update,
    };
  }

  return {
    open,
    /** Checks the stores bit by bit, so that no screen has to wait for its own. */
    async checkAll() {
      while (unchecked.length > 0) {
        await clock.sleep(20);
        await unchecked.shift()?.();
      }
    },
    secrets: createSecrets({ keychain, keyValues }),
    damagedKeys: damagedKeys as Observable<string[]>,
    async removeDamaged() {
      const keys = Object.keys(await keyValues.readAll());
      for (const key of keys.filter(name => name.startsWith('damaged/'))) {
        await keyValues.remove(key);
      }
      damagedKeys.set([]);
    },
    dismissDamageNotice: () => damagedKeys.set([]),
  };
}

/**
 * For keychain entries whose names vary. Each name is also a key in storage,
 * so it can be found when the store that referred to it is damaged.
 */
function createSecrets({
  keychain,
  keyValues,
}: Pick<Device, 'keychain' | 'keyValues'>) {
  async function remove(name: string) {
    await keychain.remove(name);
    await keyValues.remove(SECRET_PREFIX + name);
  }

  return {
    read: (name: string) => keychain.read(name),
    async write(name: string, secret: string) {
      await keyValues.write(SECRET_PREFIX + name, '1').catch(error => {
        throw new StorageError(`Could not note a secret's name: ${error}`);
      });
      await keychain.write(name, secret);
    },
    remove,
    async removeAllBut(kept: string | undefined) {
      const names = Object.keys(await keyValues.readAll())
        .filter(key => key.startsWith(SECRET_PREFIX))
        .map(key => key.slice(SECRET_PREFIX.length));
      for (const name of names.filter(one => one !== kept)) {
        await remove(name);
      }
    },
  };
}
