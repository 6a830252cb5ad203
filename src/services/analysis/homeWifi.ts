import ipaddr from 'ipaddr.js';
import { object, string } from 'yup';
import type { Network, WifiLink } from '../ports/network';
import type { Storage } from '../storage/storage';

export type HomeWifi = ReturnType<typeof createHomeWifi>;

function subnetOf({ address, subnetMask }: WifiLink) {
  const mask = ipaddr.IPv4.parse(subnetMask ?? '255.255.255.0');
  const prefix = mask.prefixLengthFromSubnetMask() ?? 24;
  return String(ipaddr.IPv4.networkAddressFromCIDR(`${address}/${prefix}`));
}

/** The WiFi that the customer calls home although no router answers there. */
export function createHomeWifi(network: Network, storage: Storage) {
  const confirmed = storage.open({
    key: 'homeWifi',
    schema: object({
      subnet: string().required(),
      name: string().nullable().defined(),
    }).nullable(),
    initial: null,
  });
  return {
    forget: confirmed.reset,
    async confirmCurrent() {
      const { wifi } = await network.read();
      if (wifi) {
        const name = await network.readWifiName();
        await confirmed.set({ subnet: subnetOf(wifi), name });
      }
    },
    async matches(wifi: WifiLink) {
      const home = confirmed.get();
      if (!home || home.subnet !== subnetOf(wifi)) {
        return false;
      }
      const name = await network.readWifiName();
      return name === null || home.name === null || name === home.name;
    },
  };
}
