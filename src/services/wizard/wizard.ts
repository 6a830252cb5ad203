import type { AppPermissions } from '../appPermissions';
import type { Device } from '../ports';
import type { WifiCredentials } from '../ports/wifi';
import type { RouterAccess } from '../router/access';
import { nullOn } from '../router/errors';
import type { RouterClient } from '../router/types';
import { phoneInstance } from '../wifi/joining';
import type { FoundRouter } from './progress';

interface Parts {
  device: Device;
  router: RouterAccess;
  permissions: AppPermissions;
}

export type RouterSearch =
  | { client: RouterClient; access: FoundRouter['access']; replaces: boolean }
  | { client: null; denied: boolean };

/** What the wizard's steps ask of the router. */
export function createWizard({ device, router, permissions }: Parts) {
  async function accessTo(client: RouterClient) {
    if (!client.configurable) {
      return 'status_only';
    }
    // A reset router has its old identity, but no longer the saved password.
    const works =
      (await router.hasPassword(client)) &&
      (await client.getInfo().catch(nullOn()));
    return works ? 'full' : 'no_password';
  }

  return {
    async findRouter(signal?: AbortSignal): Promise<RouterSearch> {
      const denied = (await permissions.findMissing()) === 'localNetwork';
      const { wifi } = await device.network.read();
      const found =
        wifi && !denied ? await router.discover(wifi, signal) : null;
      if (!found?.client) {
        const suspected =
          !!found?.probablyDenied &&
          (await device.permissions.isGranted('localNetwork')) === null;
        return { client: null, denied: denied || suspected };
      }
      const { client, isOther } = found;
      return { client, access: await accessTo(client), replaces: isOther };
    },

    /** The radio that the phone is on, or else the first that is switched on. */
    async readRouterWifi(): Promise<WifiCredentials | null> {
      const client = await router.find();
      const radios = (await client.getWifiNetworks()).filter(
        ({ role, enabled }) => role === 'radio' && enabled,
      );
      const current = await phoneInstance(device, client);
      const radio = radios.find(one => one.instance === current) ?? radios[0];
      if (!radio) {
        return null;
      }
      return {
        ssid: radio.ssid,
        key: radio.secured ? await client.getWifiPassword(radio.instance) : '',
        security: radio.secured ? 'wpa' : 'open',
        hidden: false,
      };
    },
  };
}
