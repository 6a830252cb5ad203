import { bytesToHex } from '@noble/hashes/utils.js';
import { passwordObjection, ssidObjection } from '../../../../contract/wifi';
import { type Service, servicesNamed } from '../description';
import { nullOn, RouterError } from '../errors';
import {
  callWithoutLogin,
  type Inputs,
  lookUp,
  type Outputs,
  required,
  toBoolean,
  toInteger,
} from '../soap';
import type { Band, WifiChange, WifiNetwork } from '../types';
import { readBack, type Session, unconfirmedIfLost } from './session';

const BANDS: Record<string, Band> = { 2400: '2.4', 5000: '5', 6000: '6' };
const ROLES = { normal: 'radio', guest: 'guest' } as const;
const OPEN_BEACON_TYPES = ['None', 'OWE', 'OWETrans'];
const WPA2 = '11i';
const LAST_2_4_GHZ_CHANNEL = 14;

/** Old firmware does not name the band, but has no 6 GHz either. */
function bandOf(reply: Outputs) {
  const named = reply['X_AVM-DE_FrequencyBand'];
  const channel = toInteger(reply.Channel);
  if (named !== undefined || !channel) {
    return lookUp(BANDS, named);
  }
  return channel <= LAST_2_4_GHZ_CHANNEL ? '2.4' : '5';
}

const settingsOf = (info: Outputs) => ({
  enabled: required(toBoolean(info.Enable)),
  ssid: required(info.SSID),
  secured: !OPEN_BEACON_TYPES.includes(required(info.BeaconType).trim()),
  ssidLimits: {
    minLength: toInteger(info.MinCharsSSID) || 1,
    maxLength: toInteger(info.MaxCharsSSID) || 32,
    allowedCharacters: info.AllowedCharsSSID || null,
  },
});

function signalPercentOf(station: Outputs) {
  const percent = toInteger(station['X_AVM-DE_SignalStrength']) ?? 0;
  return percent > 0 && percent <= 100 ? percent : null;
}

export function createWifi(session: Session) {
  const services = servicesNamed(session.description, 'WLANConfiguration');

  function serviceFor(instance: number) {
    const service = services.find(({ number }) => number === instance);
    if (!service) {
      throw new RouterError('unsupported');
    }
    return service;
  }

  async function readNetwork(service: Service): Promise<WifiNetwork> {
    const info = await session.read(service, 'GetInfo');
    const extra = await session.read(service, 'X_AVM-DE_GetWLANExtInfo');
    const role = required(lookUp(ROLES, extra['X_AVM-DE_APType']));
    return {
      instance: service.number,
      role,
      band: role === 'guest' ? null : bandOf(info),
      ...settingsOf(info),
    };
  }

  async function getWifiNetworks() {
    const networks: WifiNetwork[] = [];
    for (const service of services) {
      networks.push(await readNetwork(service));
    }
    return networks;
  }

  async function getWifiPassword(instance: number) {
    const keys = await session.read(serviceFor(instance), 'GetSecurityKeys');
    return required(keys.KeyPassphrase);
  }

  /** Switching comes last, so that a network never opens with its old key. */
  async function writesFor(service: Service, change: WifiChange) {
    const { enabled, ssid, password } = change;
    const now = settingsOf(await session.read(service, 'GetInfo'));
    const writes: [action: string, Inputs][] = [];
    if (password !== undefined) {
      if (password !== (await getWifiPassword(service.number))) {
        const rawKey = bytesToHex(session.device.randomBytes(32));
        writes.push([
          'SetSecurityKeys',
          {
            WEPKey0: '',
            WEPKey1: '',
            WEPKey2: '',
            WEPKey3: '',
            PreSharedKey: rawKey.toUpperCase(),
            KeyPassphrase: password,
          },
        ]);
      }
      if (!now.secured) {
        writes.push(['SetBeaconType', { BeaconType: WPA2 }]);
      }
    }
    if (ssid !== undefined && ssid !== now.ssid) {
      if (ssidObjection(ssid, [now.ssidLimits])) {
        throw new RouterError('invalid_value');
      }
      writes.push(['SetSSID', { SSID: ssid }]);
    }
    if (enabled !== undefined && enabled !== now.enabled) {
      writes.push(['SetEnable', { Enable: Number(enabled) }]);
    }
    return writes;
  }

  async function apply(service: Service, change: WifiChange) {
    if (change.password !== undefined && passwordObjection(change.password)) {
      throw new RouterError('invalid_value');
    }
    const writes = await writesFor(service, change);
    for (const [index, [action, inputs]] of writes.entries()) {
      const written = session.write(service, action, inputs);
      // The write before may have thrown the phone off the network.
      await (index > 0 ? written.catch(unconfirmedIfLost) : written);
    }
    if (writes.length > 0) {
      await readBack(
        async () => (await writesFor(service, change)).length === 0,
      );
    }
  }

  async function requireAnotherRadio(instance: number) {
    const radiosOn = (await getWifiNetworks()).filter(
      ({ role, enabled }) => role === 'radio' && enabled,
    );
    if (radiosOn.length === 1 && radiosOn[0]?.instance === instance) {
      throw new RouterError('last_radio');
    }
  }

  /** Each instance is asked; those that do not have the phone give a fault. */
  async function findStation(ask: (service: Service) => Promise<Outputs>) {
    const replies = await Promise.all(
      services.map(service =>
        ask(service).catch(nullOn('refused', 'unsupported')),
      ),
    );
    const index = replies.findIndex(reply => reply?.AssociatedDeviceMACAddress);
    const [service, station] = [services[index], replies[index]];
    return service && station ? { service, station } : null;
  }

  const findCaller = (signal?: AbortSignal) =>
    findStation(service =>
      callWithoutLogin(session.device, {
        service,
        action: 'X_AVM-DE_GetWLANConnectionInfo',
        signal,
      }),
    );

  async function getPhoneSignal(signal?: AbortSignal) {
    const found = await findCaller(signal);
    return found && signalPercentOf(found.station);
  }

  async function getPhoneLink(phoneAddress: string) {
    const found =
      (await findCaller()) ??
      (await findStation(service =>
        session.read(service, 'X_AVM-DE_GetSpecificAssociatedDeviceInfoByIp', {
          AssociatedDeviceIPAddress: phoneAddress,
        }),
      ));
    if (!found) {
      return null;
    }
    const { service, station } = found;
    return {
      instance: service.number,
      band: bandOf(
        station.Channel ? station : await session.read(service, 'GetInfo'),
      ),
      signalPercent: signalPercentOf(station),
    };
  }

  return {
    getWifiNetworks,
    getWifiPassword,
    getPhoneLink,
    getPhoneSignal,

    setWifi: (instance: number, change: WifiChange) =>
      session.state.oneChangeAtATime(async () => {
        if (change.enabled === false) {
          await requireAnotherRadio(instance);
        }
        await apply(serviceFor(instance), change);
      }),

    setGuest: (change: WifiChange) =>
      session.state.oneChangeAtATime(async () => {
        const networks = await getWifiNetworks();
        const guest = networks.find(({ role }) => role === 'guest');
        if (!guest) {
          throw new RouterError('unsupported');
        }
        await apply(serviceFor(guest.instance), change);
      }),
  };
}
