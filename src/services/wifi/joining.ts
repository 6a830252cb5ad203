import type { Device } from '../ports';
import type { JoinAnswer, WifiCredentials } from '../ports/wifi';
import type { RouterAccess } from '../router/access';
import { nullOn } from '../router/errors';
import type { RouterClient } from '../router/types';
import { poll } from '../tasks';

const JOIN_MS = 20_000;
const LOOK_EVERY_MS = 1000;

interface Parts {
  device: Device;
  router: RouterAccess;
}

/** `name_hidden`: the phone is on some WiFi, and nobody can tell which. */
export type Whereabouts = 'joined' | 'not_joined' | 'name_hidden';

/** The number of the router's network that the phone is on, if it says. */
export async function phoneInstance(device: Device, client: RouterClient) {
  const { wifi } = await device.network.read();
  const link =
    wifi && (await client.getPhoneLink(wifi.address).catch(nullOn()));
  return link?.instance ?? null;
}

/** Spares the location permission where the router's password is known. */
async function askRouterForName({ device, router }: Parts) {
  if (!router.saved.get()?.adminPasswordRef) {
    return null;
  }
  const client = await router.find();
  const networks = await client.getWifiNetworks();
  const instance = await phoneInstance(device, client);
  return networks.find(network => network.instance === instance)?.ssid ?? null;
}

/** Never prompts. */
export async function locatePhone(
  parts: Parts,
  ssid: string,
): Promise<Whereabouts> {
  const { network } = parts.device;
  if (!(await network.read()).wifi) {
    return 'not_joined';
  }
  const name =
    (await network.readWifiName()) ??
    (await askRouterForName(parts).catch(nullOn()));
  if (name === null) {
    return 'name_hidden';
  }
  return name === ssid ? 'joined' : 'not_joined';
}

/** Shows the system's prompt, then gives the phone time to get there. */
export async function joinWifi(
  parts: Parts,
  network: WifiCredentials,
): Promise<Whereabouts | Exclude<JoinAnswer, 'accepted'>> {
  const { clock, promptToJoin } = parts.device;
  const answer = await promptToJoin(network);
  if (answer !== 'accepted') {
    return answer;
  }
  const arrived = await poll(
    async () => {
      const where = await locatePhone(parts, network.ssid);
      return where === 'not_joined' ? null : where;
    },
    { clock, everyMs: LOOK_EVERY_MS, until: clock.now() + JOIN_MS },
  );
  return arrived ?? 'not_joined';
}

/** Fires when the phone may be on another network. Returns the way to stop. */
export function onPossibleMove(device: Device, listener: () => void) {
  const stops = [
    device.network.onChange(listener),
    device.system.onForeground(listener),
  ];
  return () => stops.forEach(stop => stop());
}
