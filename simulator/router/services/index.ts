import { networkNames, type RouterState } from '../state';
import { deviceConfig, deviceInfo, lanSecurity } from './device';
import * as line from './line';
import { telephony } from './phone';
import { secondFactor } from './secondFactor';
import type {
  Action,
  Actions,
  Context,
  DeviceName,
  Outputs,
  Service,
} from './types';
import { wifiActions } from './wifi';

/** Device, name and instance, the authority in its id, control path, actions. */
type Row = [DeviceName, string, string, string, Actions];

const NEW_FIRMWARE_OUTPUTS = [
  'X_AVM-DE_FrequencyBand',
  'X_AVM-DE_WLANGlobalEnable',
  'X_AVM-DE_ChannelWidth',
  'X_AVM-DE_AutoChannelEnabled',
  'X_AVM-DE_VoIPStatus',
  'X_AVM-DE_DownstreamCurrentUtilization',
  'X_AVM-DE_UpstreamCurrentUtilization',
  'X_AVM-DE_DownstreamCurrentMaxSpeed',
  'X_AVM-DE_UpstreamCurrentMaxSpeed',
];

function tr064Rows(state: RouterState): Row[] {
  const [ppp, ip] = line.usesPpp(state)
    ? [line.activeConnection, line.idleConnection]
    : [line.idleConnection, line.activeConnection];
  // prettier-ignore
  return [
    ['root', 'DeviceInfo:1', 'DeviceInfo', 'deviceinfo', deviceInfo],
    ['root', 'DeviceConfig:1', 'DeviceConfig', 'deviceconfig', deviceConfig],
    ['root', 'Layer3Forwarding:1', 'Layer3Forwarding', 'layer3forwarding', line.forwarding],
    ['root', 'LANConfigSecurity:1', 'LANConfigSecurity', 'lanconfigsecurity', lanSecurity],
    ['root', 'X_VoIP:1', 'X_VoIP', 'x_voip', telephony],
    ['root', 'X_AVM-DE_Auth:1', 'X_AVM-DE_Auth', 'x_auth', secondFactor],
    ...networkNames(state).map((name, index): Row =>
      ['lan', `WLANConfiguration:${index + 1}`, 'WLANConfiguration', `wlanconfig${index + 1}`, wifiActions(name, index + 1)]),
    ['wan', 'WANCommonInterfaceConfig:1', 'WANCIfConfig', 'wancommonifconfig1', line.commonInterface],
    ['wan', 'WANDSLInterfaceConfig:1', 'WANDSLIfConfig', 'wandslifconfig1', line.dslInterface],
    ['connection', 'WANEthernetLinkConfig:1', 'WANEthernetLinkConfig', 'wanethlinkconfig1', line.ethernetLink],
    ['connection', 'WANPPPConnection:1', 'WANPPPConnection', 'wanpppconn1', ppp],
    ['connection', 'WANIPConnection:1', 'WANIPConnection', 'wanipconnection1', ip],
  ];
}

function tr064Services(state: RouterState): Service[] {
  return tr064Rows(state).map(([device, name, authority, path, actions]) => ({
    protocol: 'tr064',
    name,
    type: `urn:dslforum-org:service:${name}`,
    id: `urn:${authority}-com:serviceId:${name.replace(':', '')}`,
    device,
    controlUrl: `/upnp/control/${path}`,
    scpdUrl: `/${path.replace(/(ection)?\d$/, '')}SCPD.xml`,
    actions: Object.fromEntries(
      Object.entries(actions).filter(
        ([, action]) => !(state.oldFirmware && action.newFirmwareOnly),
      ),
    ),
    unused: actions === line.dslInterface && state.kind !== 'dsl',
  }));
}

function igdServices({ kind }: RouterState): Service[] {
  const otherMaker = kind === 'igd_only';
  const name = 'WANCommonInterfaceConfig:1';
  const connection = `WANIPConnection:${otherMaker ? 2 : 1}`;
  return [
    {
      protocol: 'igd',
      name,
      type: `urn:schemas-upnp-org:service:${name}`,
      id: 'urn:upnp-org:serviceId:WANCommonIFC1',
      device: 'wan',
      controlUrl: otherMaker
        ? '/ctl/CmnIfCfg'
        : '/igdupnp/control/WANCommonIFC1',
      scpdUrl: otherMaker ? '/WANCfg.xml' : '/igdicfgSCPD.xml',
      actions: otherMaker
        ? line.igdCommonInterface
        : { ...line.igdCommonInterface, GetAddonInfos: line.igdAddonInfos },
    },
    {
      protocol: 'igd',
      name: connection,
      type: `urn:schemas-upnp-org:service:${connection}`,
      id: 'urn:upnp-org:serviceId:WANIPConn1',
      device: 'connection',
      controlUrl: otherMaker ? '/ctl/IPConn' : '/igdupnp/control/WANIPConn1',
      scpdUrl: otherMaker ? '/WANIPCn.xml' : '/igdconnSCPD.xml',
      actions: line.igdConnection,
    },
  ];
}

/** Every service of this kind of router, whether or not its protocol is switched on. */
export function servicesOf(state: RouterState): Service[] {
  return state.kind === 'igd_only'
    ? igdServices(state)
    : [...tr064Services(state), ...igdServices(state)];
}

export function isSwitchedOn(
  state: RouterState,
  protocol: Service['protocol'],
): boolean {
  return protocol === 'tr064' ? state.tr064Enabled : state.igdEnabled;
}

export function outputsOf(action: Action, context: Context): Outputs {
  return Object.fromEntries(
    Object.entries(action.read?.(context) ?? {}).filter(
      ([name]) =>
        !(context.state.oldFirmware && NEW_FIRMWARE_OUTPUTS.includes(name)),
    ),
  );
}
