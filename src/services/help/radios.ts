import type { RouterClient } from '../router/types';

export async function readRadios(client: RouterClient) {
  const networks = await client.getWifiNetworks();
  return networks.filter(({ role }) => role === 'radio');
}

export async function switchRadioOn(client: RouterClient, instance: number) {
  await client.setWifi(instance, { enabled: true });
  return readRadios(client);
}
