import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { systemClock } from '../src/services/clock';
import type { Device } from '../src/services/ports';
import type { WifiLink } from '../src/services/ports/network';
import { SOCKET_LOST } from '../src/services/ports/socket';
import { sendOverNode } from './nodeHttp';

/** Loopback counts as a network only when the router is on it too. */
function ownLink(routerHost: string): WifiLink | null {
  const usable = Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .filter(({ internal }) => !internal || routerHost.startsWith('127.'));
  const own =
    usable.find(({ address }) => !address.startsWith('169.254.')) ?? usable[0];
  return own
    ? {
        address: own.address,
        subnetMask: own.netmask,
        signalDbm: null,
        frequencyMhz: null,
      }
    : null;
}

const nothing = async () => undefined;
const noPasskey = async () => ({ failure: 'unsupported' }) as const;

/** The computer in the phone's place, with only what the analysis needs. */
export const computerAsDevice = (routerHost: string): Device => ({
  send: sendOverNode,
  openSocket({ onClose }) {
    const refusal = setImmediate(onClose, SOCKET_LOST);
    return { send: nothing, close: () => clearImmediate(refusal) };
  },
  download: async () => ({ failure: 'unreachable' }),
  clock: systemClock,
  randomBytes,
  network: {
    read: async () => ({
      wifi: ownLink(routerHost),
      namesResolveOverMobile: false,
    }),
    readWifiName: async () => null,
    whileBoundToWifi: work => work(),
    onChange: () => nothing,
    browseRouters: nothing,
  },
  promptToJoin: async () => 'no_prompt',
  camera: { requestAccess: async () => 'missing' },
  clipboard: { copy: nothing },
  share: nothing,
  passkeys: { isSupported: () => false, create: noPasskey, get: noPasskey },
  permissions: { isGranted: async () => true, request: async () => true },
  system: {
    languages: () => ['en'],
    describePhone: () => 'A computer',
    onForeground: () => nothing,
    openAppSettings: nothing,
    openWifiSettings: nothing,
    dial: nothing,
  },
  keyValues: { readAll: async () => ({}), write: nothing, remove: nothing },
  keychain: {
    read: async () => null,
    write: nothing,
    remove: nothing,
    removeAll: nothing,
  },
});
