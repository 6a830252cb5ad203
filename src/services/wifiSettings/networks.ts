import type { WifiCredentials } from '../ports/wifi';
import type { RouterClient, WifiNetwork } from '../router/types';

export interface NameAndPassword {
  ssid: string;
  /** Empty for an open network. */
  password: string;
}

export type Radio = WifiNetwork & NameAndPassword;

/** The radios that share a name and a password, which devices see as one. */
export interface HomeNetwork extends NameAndPassword {
  radios: Radio[];
}

export const isSameLogin = (one: NameAndPassword, other: NameAndPassword) =>
  one.ssid === other.ssid && one.password === other.password;

export const loginOf = ({ ssid, password }: NameAndPassword) => ({
  ssid,
  password,
});

export const distinctLogins = (logins: NameAndPassword[]) =>
  logins
    .filter((one, at) => at === logins.findIndex(o => isSameLogin(o, one)))
    .map(loginOf);

export const toCredentials = (login: NameAndPassword): WifiCredentials => ({
  ssid: login.ssid,
  key: login.password,
  security: login.password ? 'wpa' : 'open',
  hidden: false,
});

/** An open network still holds a password, which protects nothing. */
export const withPassword = async (
  client: RouterClient,
  network: WifiNetwork,
): Promise<Radio> => ({
  ...network,
  password: network.secured
    ? await client.getWifiPassword(network.instance)
    : '',
});

export async function readRadiosWithPasswords(client: RouterClient) {
  const radios: Radio[] = [];
  for (const network of await client.getWifiNetworks()) {
    if (network.role === 'radio') {
      radios.push(await withPassword(client, network));
    }
  }
  return radios;
}

export async function readHomeNetworks(
  client: RouterClient,
): Promise<HomeNetwork[]> {
  const radios = await readRadiosWithPasswords(client);
  return distinctLogins(radios).map(login => ({
    ...login,
    radios: radios.filter(radio => isSameLogin(radio, login)),
  }));
}
