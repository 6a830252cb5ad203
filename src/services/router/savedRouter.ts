import { type InferType, object, string } from 'yup';
import { instantField } from '../../../contract/fields';
import { isoNow } from '../clock';
import type { Device } from '../ports';
import type { Storage } from '../storage/storage';
import { createQueue } from '../tasks';
import type { Credentials } from './tr064/headers';
import type { RouterIdentity } from './types';

const savedRouterSchema = object({
  id: string().required(),
  model: string().defined(),
  serial: string().defined(),
  firmware: string().defined(),
  host: string().required(),
  descriptionUrl: string().required(),
  adminUser: string().nullable().defined(),
  /** The password's name in the keychain. */
  adminPasswordRef: string().nullable().defined(),
  lastSeenAt: instantField().required(),
});
export type SavedRouter = InferType<typeof savedRouterSchema>;

const NO_LOGIN = { adminUser: null, adminPasswordRef: null };

/** The customer's router, and the password that belongs to it alone. */
export function openSavedRouter(
  { clock }: Pick<Device, 'clock'>,
  storage: Storage,
) {
  const store = storage.open<SavedRouter | null>({
    key: 'router',
    schema: savedRouterSchema.nullable().defined(),
    initial: null,
  });
  const inOrder = createQueue();

  const savedAs = (id: string) => (store.get()?.id === id ? store.get() : null);

  function seenNow(identity: RouterIdentity): SavedRouter {
    const known = savedAs(identity.id);
    return {
      ...NO_LOGIN,
      ...known,
      ...identity,
      // The IGD description has no firmware version.
      firmware: identity.firmware || (known?.firmware ?? ''),
      lastSeenAt: isoNow(clock),
    };
  }

  async function replace(next: SavedRouter | null) {
    const oldRef = store.get()?.adminPasswordRef;
    await store.set(next);
    if (oldRef && oldRef !== next?.adminPasswordRef) {
      await storage.secrets.remove(oldRef);
    }
  }

  async function credentialsFor(id: string): Promise<Credentials | null> {
    const router = savedAs(id);
    if (!router?.adminUser || !router.adminPasswordRef) {
      return null;
    }
    // An unreadable entry is mended by asking for the password again.
    const password = await storage.secrets
      .read(router.adminPasswordRef)
      .catch(() => null);
    return password === null ? null : { user: router.adminUser, password };
  }

  return {
    store,
    credentialsFor,
    adopt: (identity: RouterIdentity) =>
      inOrder(() => replace(seenNow(identity))),
    forget: () => inOrder(() => replace(null)),

    /** Saves the first router, refreshes the saved one, ignores any other. */
    noteSeen: (identity: RouterIdentity) =>
      inOrder(async () => {
        if (store.get() === null || savedAs(identity.id)) {
          await replace(seenNow(identity));
        }
      }),

    saveLogin: (identity: RouterIdentity, { user, password }: Credentials) =>
      inOrder(async () => {
        const adminPasswordRef = `router/${identity.id}`;
        await storage.secrets.write(adminPasswordRef, password);
        await replace({
          ...seenNow(identity),
          adminUser: user,
          adminPasswordRef,
        });
      }),

    dropPassword: (id: string, rejected: Credentials) =>
      inOrder(async () => {
        const router = savedAs(id);
        const current = await credentialsFor(id);
        if (router && current?.password === rejected.password) {
          await replace({ ...router, adminPasswordRef: null });
        }
      }),
  };
}
