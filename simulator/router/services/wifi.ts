import { createHash } from 'node:crypto';
import { checkText, Fault, PRINTABLE } from '../faults';
import { identity } from '../identity';
import { isOnAir, type NetworkName, type WifiNetwork } from '../state';
import type { Actions, Context } from './types';

const PHONE_MAC = '02:00:5E:20:00:01';
const HEX = '0123456789ABCDEFabcdef';
const SSID_LIMIT = { min: 1, max: 32, allowed: PRINTABLE };
const PASSPHRASE_LIMIT = { min: 8, max: 63, allowed: PRINTABLE };
const RAW_KEY_LIMIT = { min: 64, max: 64, allowed: HEX };
const BEACON_TYPES = ['None', '11i', 'WPAand11i', '11iandWPA3', 'OWETrans'];
const LOW_CHANNELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13];

const radios: Record<NetworkName, { band: string; channels: number[] }> = {
  ghz2: { band: '2400', channels: LOW_CHANNELS },
  ghz5: { band: '5000', channels: [36, 40, 44, 48, 52, 56, 60, 64, 100] },
  ghz6: { band: '6000', channels: [1, 5, 9, 13, 17, 21, 25, 29, 33, 37] },
  guest: { band: 'unknown', channels: LOW_CHANNELS },
};

export function wifiActions(name: NetworkName, instance: number): Actions {
  const { band, channels } = radios[name];
  const network = ({ state }: Context) => state.wifi[name];
  const bssid = ({ state }: Context) =>
    `${identity(state).mac.slice(0, -2)}A${instance}`;
  const phone = ({ state }: Context) =>
    isOnAir(state, name) && state.association?.instance === instance
      ? state.association
      : null;
  const signal = (context: Context) => phone(context)?.signalPercent ?? 0;
  const speed = (context: Context) =>
    Math.round(signal(context) * (name === 'ghz2' ? 2 : 8));
  const beacon = (context: Context) => ({
    BeaconType: network(context).beaconType,
    'X_AVM-DE_PossibleBeaconTypes': BEACON_TYPES.join(','),
  });

  function restartRadio(context: Context): void {
    const { machine, state } = context;
    network(context).upAt = network(context).enabled
      ? machine.now() + state.timings.radioMs
      : null;
  }

  function set<Key extends keyof WifiNetwork>(
    context: Context,
    key: Key,
    value: WifiNetwork[Key],
  ): void {
    if (network(context)[key] === value) {
      return;
    }
    network(context)[key] = value;
    restartRadio(context);
    context.machine.announce(
      key === 'enabled'
        ? { type: 'radio_toggled', instance, enabled: value === true }
        : { type: 'wifi_changed', instance },
    );
  }

  return {
    GetInfo: {
      read: context => ({
        Enable: network(context).enabled,
        Status: isOnAir(context.state, name) ? 'Up' : 'Disabled',
        MaxBitRate: 'Auto',
        Channel: network(context).channel,
        SSID: network(context).ssid,
        ...beacon(context),
        MACAddressControlEnabled: false,
        Standard: 'ax',
        BSSID: bssid(context),
        BasicEncryptionModes: 'None',
        BasicAuthenticationMode: 'None',
        MaxCharsSSID: SSID_LIMIT.max,
        MinCharsSSID: SSID_LIMIT.min,
        AllowedCharsSSID: SSID_LIMIT.allowed,
        MinCharsPSK: RAW_KEY_LIMIT.min,
        MaxCharsPSK: RAW_KEY_LIMIT.max,
        AllowedCharsPSK: RAW_KEY_LIMIT.allowed,
        'X_AVM-DE_FrequencyBand': band,
        'X_AVM-DE_WLANGlobalEnable': true,
      }),
    },
    SetEnable: {
      in: { Enable: 'boolean' },
      write: context => set(context, 'enabled', context.arg('Enable') === '1'),
    },
    GetSSID: { read: context => ({ SSID: network(context).ssid }) },
    SetSSID: {
      in: { SSID: 'string' },
      prepare: ({ arg }) => checkText(arg('SSID'), SSID_LIMIT),
      write: context => set(context, 'ssid', context.arg('SSID')),
    },
    GetSecurityKeys: {
      read: context => ({
        WEPKey0: '',
        WEPKey1: '',
        WEPKey2: '',
        WEPKey3: '',
        PreSharedKey: createHash('sha256')
          .update(network(context).key)
          .digest('hex')
          .toUpperCase(),
        KeyPassphrase: network(context).key,
      }),
    },
    SetSecurityKeys: {
      in: {
        WEPKey0: 'string',
        WEPKey1: 'string',
        WEPKey2: 'string',
        WEPKey3: 'string',
        PreSharedKey: 'string',
        KeyPassphrase: 'string',
      },
      prepare({ arg }) {
        checkText(arg('PreSharedKey'), RAW_KEY_LIMIT);
        checkText(arg('KeyPassphrase'), PASSPHRASE_LIMIT);
      },
      write: context => set(context, 'key', context.arg('KeyPassphrase')),
    },
    GetBeaconType: { read: beacon },
    SetBeaconType: {
      in: { BeaconType: 'string' },
      prepare({ arg }) {
        if (!BEACON_TYPES.includes(arg('BeaconType'))) {
          throw new Fault(600);
        }
      },
      write: context => set(context, 'beaconType', context.arg('BeaconType')),
    },
    GetBeaconAdvertisement: {
      read: () => ({ BeaconAdvertisementEnabled: true }),
    },
    GetChannelInfo: {
      read: context => ({
        Channel: network(context).channel,
        PossibleChannels: channels.join(','),
        'X_AVM-DE_AutoChannelEnabled': false,
        'X_AVM-DE_FrequencyBand': band,
      }),
    },
    SetChannel: {
      in: { Channel: 'ui2' },
      prepare({ arg }) {
        if (![0, ...channels].includes(Number(arg('Channel')))) {
          throw new Fault(600);
        }
      },
      write(context) {
        const wanted = Number(context.arg('Channel'));
        set(context, 'channel', wanted || network(context).channel);
      },
    },
    GetTotalAssociations: {
      read: context => ({ TotalAssociations: phone(context) ? 1 : 0 }),
    },
    'X_AVM-DE_GetWLANExtInfo': {
      read: context => ({
        'X_AVM-DE_APEnabled': network(context).enabled,
        'X_AVM-DE_APType': name === 'guest' ? 'guest' : 'normal',
        'X_AVM-DE_FrequencyBand': band,
        'X_AVM-DE_TimeoutActive': '0',
        'X_AVM-DE_Timeout': '0',
        'X_AVM-DE_TimeRemain': '0',
        'X_AVM-DE_NoForcedOff': '0',
        'X_AVM-DE_UserIsolation': name === 'guest',
        'X_AVM-DE_EncryptionMode': '3',
        'X_AVM-DE_LastChangedStamp': 0,
      }),
    },
    'X_AVM-DE_GetSpecificAssociatedDeviceInfoByIp': {
      in: { AssociatedDeviceIPAddress: 'string' },
      prepare(context) {
        const address = context.arg('AssociatedDeviceIPAddress');
        if (phone(context)?.address !== address) {
          throw new Fault(714);
        }
      },
      read: context => ({
        AssociatedDeviceMACAddress: PHONE_MAC,
        AssociatedDeviceAuthState: true,
        'X_AVM-DE_Speed': speed(context),
        'X_AVM-DE_SignalStrength': signal(context),
        'X_AVM-DE_ChannelWidth': 40,
      }),
    },
    'X_AVM-DE_GetWLANConnectionInfo': {
      open: true,
      prepare(context) {
        if (!phone(context)) {
          throw new Fault(714);
        }
      },
      read: context => ({
        AssociatedDeviceMACAddress: PHONE_MAC,
        SSID: network(context).ssid,
        BSSID: bssid(context),
        BeaconType: network(context).beaconType,
        Channel: network(context).channel,
        Standard: 'ax',
        'X_AVM-DE_AutoChannelEnabled': false,
        'X_AVM-DE_ChannelWidth': 40,
        'X_AVM-DE_FrequencyBand': band,
        'X_AVM-DE_SignalStrength': signal(context),
        'X_AVM-DE_Speed': speed(context),
        'X_AVM-DE_SpeedRX': speed(context),
        'X_AVM-DE_SpeedMax': 866,
        'X_AVM-DE_SpeedRXMax': 866,
      }),
    },
  };
}
