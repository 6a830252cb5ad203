import { boolean } from 'yup';
import type { PermissionKind, Permissions } from './ports';
import type { Storage } from './storage/storage';

export type AppPermissions = ReturnType<typeof createAppPermissions>;

export function createAppPermissions(system: Permissions, storage: Storage) {
  // Phones report "never asked" and "refused" alike, so refusals are recorded.
  const locationRefused = storage.open({
    key: 'locationRefused',
    schema: boolean().required(),
    initial: false,
  });
  let localNetworkPrompt: Promise<unknown> | undefined;

  async function isLocalNetworkDenied() {
    if ((await system.isGranted('localNetwork')) !== false) {
      return false;
    }
    // Once per launch: a closing prompt starts the next analysis.
    await (localNetworkPrompt ??= system.request('localNetwork'));
    return (await system.isGranted('localNetwork')) === false;
  }

  return {
    async requestLocation() {
      const granted = (await system.request('location')) !== false;
      await locationRefused.set(!granted);
      return granted;
    },
    /** The customer chose to go on without the WiFi name. */
    doWithoutLocation: locationRefused.reset,

    /** What keeps the local checks from running. Never asks for location. */
    async findMissing(): Promise<PermissionKind | null> {
      if (await isLocalNetworkDenied()) {
        return 'localNetwork';
      }
      return locationRefused.get() && !(await system.isGranted('location'))
        ? 'location'
        : null;
    },
  };
}
