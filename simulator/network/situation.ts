import type { Conditions } from '../conditions';
import type { PhoneSettings } from '../phoneState';
import { isOnline, type NetworkName, type RouterState } from '../router/state';

export const PHONE_ADDRESS = '127.0.178.20';
export const ROUTER_ADDRESS = '127.0.178.1';
export const UNGUESSABLE_ROUTER_ADDRESS = '127.0.178.77';
export const ROUTER_PORT = 49000;
export const ROUTER_TLS_PORT = 49443;

/** The whole home at one instant. */
export interface Situation {
  phone: PhoneSettings;
  network: NetworkName | null;
  router: RouterState;
  routerAddress: string;
  lineMbps: number;
  conditions: Conditions;
}

export const ownAddress = ({ conditions }: Situation) =>
  conditions.dhcp
    ? { address: PHONE_ADDRESS, subnetMask: '255.255.255.0' }
    : { address: '169.254.17.20', subnetMask: '255.255.0.0' };

export const isOnLink = ({ conditions }: Situation, host: string) =>
  (conditions.dhcp ? /^127\.0\.178\.\d+$/ : /^169\.254\.\d+\.\d+$/).test(host);

export const canSeeRouter = ({ network, conditions, phone }: Situation) =>
  network !== null &&
  network !== 'guest' &&
  conditions.dhcp &&
  conditions.routerVisible &&
  phone.localNetwork === 'granted';

export const wifiCarriesPackets = ({
  network,
  router,
  conditions,
}: Situation) =>
  network !== null &&
  conditions.dhcp &&
  isOnline(router) &&
  conditions.upstream !== 'lost';

export const vpnBlocksWifi = ({ phone, conditions }: Situation) =>
  phone.platform === 'android' && conditions.vpnAllowsNoBypass;

/** A phone tests its WiFi, and moves to mobile data when that test fails. */
export function prefersMobile(situation: Situation) {
  const { phone, conditions } = situation;
  const wifiWorks =
    wifiCarriesPackets(situation) &&
    conditions.upstream === 'open' &&
    conditions.dns === 'working';
  return phone.mobileData && !phone.airplaneMode && !wifiWorks;
}

export const namesResolveOverMobile = (situation: Situation) =>
  situation.phone.platform === 'android' && prefersMobile(situation);
