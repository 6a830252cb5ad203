import { Fault } from '../faults';
import {
  isOnline,
  linkStatus,
  sessionStatus,
  type RouterKind,
  type RouterState,
} from '../state';
import { secondsSince } from './device';
import type { Action, Actions, Context, Outputs } from './types';

const DOWN_KBITS = 100_000;
const UP_KBITS = 40_000;
const SIGNAL_LOSS_SECONDS = 600;

const accessTypes: Record<RouterKind, { tr064: string; igd: string }> = {
  dsl: { tr064: 'DSL', igd: 'DSL' },
  cable: { tr064: 'X_AVM-DE_Cable', igd: 'Cable' },
  fibre: { tr064: 'X_AVM-DE_Fiber', igd: 'Ethernet' },
  modem: { tr064: 'Ethernet', igd: 'Ethernet' },
  igd_only: { tr064: 'unknown', igd: 'Cable' },
};
const linkWords = { up: 'Up', down: 'Down', initializing: 'Initializing' };

const isSynced = (state: RouterState) => linkStatus(state) === 'up';
const whenSynced = (state: RouterState, value: number) =>
  isSynced(state) ? value : 0;

export const usesPpp = (state: RouterState) => state.kind !== 'cable';

/** These rates differ from the sync rate, and between the two protocols. */
function linkProperties(
  state: RouterState,
  protocol: 'tr064' | 'igd',
): Outputs {
  const bitsPerKbit = protocol === 'igd' ? 970 : 1110;
  return {
    WANAccessType: accessTypes[state.kind][protocol],
    Layer1UpstreamMaxBitRate: whenSynced(state, UP_KBITS * bitsPerKbit),
    Layer1DownstreamMaxBitRate: whenSynced(state, DOWN_KBITS * bitsPerKbit),
    PhysicalLinkStatus: linkWords[linkStatus(state)],
  };
}

export const commonInterface: Actions = {
  GetCommonLinkProperties: {
    status: true,
    read: ({ state }) => ({
      ...linkProperties(state, 'tr064'),
      'X_AVM-DE_DownstreamCurrentUtilization': '0',
      'X_AVM-DE_UpstreamCurrentUtilization': '0',
      'X_AVM-DE_DownstreamCurrentMaxSpeed': 0,
      'X_AVM-DE_UpstreamCurrentMaxSpeed': 0,
    }),
  },
  GetTotalBytesSent: { read: () => ({ TotalBytesSent: 0 }) },
};

export const igdCommonInterface: Actions = {
  GetCommonLinkProperties: {
    status: true,
    read: ({ state }) => linkProperties(state, 'igd'),
  },
  GetTotalBytesSent: { read: () => ({ TotalBytesSent: 0 }) },
};

export const igdAddonInfos: Action = {
  status: true,
  read: ({ state }) => ({
    ByteSendRate: 0,
    ByteReceiveRate: 0,
    PacketSendRate: 0,
    PacketReceiveRate: 0,
    TotalBytesSent: 0,
    TotalBytesReceived: 0,
    AutoDisconnectTime: 0,
    IdleDisconnectTime: 0,
    DNSServer1: '',
    DNSServer2: '',
    VoipDNSServer1: '',
    VoipDNSServer2: '',
    UpnpControlEnabled: false,
    RoutedBridgedModeBoth: 1,
    X_AVM_DE_TotalBytesSent64: '0',
    X_AVM_DE_TotalBytesReceived64: '0',
    X_AVM_DE_WANAccessType: accessTypes[state.kind].tr064,
  }),
};

function dslFigures(state: RouterState): Outputs {
  const margin = whenSynced(state, Math.round(state.noiseMarginDb * 10));
  return {
    UpstreamCurrRate: whenSynced(state, UP_KBITS),
    DownstreamCurrRate: whenSynced(state, DOWN_KBITS),
    UpstreamMaxRate: whenSynced(state, UP_KBITS + 3000),
    DownstreamMaxRate: whenSynced(state, DOWN_KBITS + 12_000),
    UpstreamNoiseMargin: margin,
    DownstreamNoiseMargin: margin,
    UpstreamAttenuation: whenSynced(state, 110),
    DownstreamAttenuation: whenSynced(state, 150),
    ATURVendor: '00000000',
    ATURCountry: '0000',
    UpstreamPower: whenSynced(state, 495),
    DownstreamPower: whenSynced(state, 510),
  };
}

export const dslInterface: Actions = {
  GetInfo: {
    status: true,
    read: ({ state }) => ({
      Enable: true,
      Status: { ...linkWords, down: 'NoSignal' }[linkStatus(state)],
      DataPath: 'Fast',
      ...dslFigures(state),
    }),
  },
  'X_AVM-DE_GetDSLInfo': {
    open: true,
    status: true,
    read: ({ state }) => ({
      SNRGds: 1,
      SNRGus: 1,
      SNRpsds: '0',
      SNRpsus: '0',
      SNRMTds: 0,
      SNRMTus: 0,
      LATNds: '0',
      LATNus: '0',
      FECErrors: 0,
      CRCErrors: 0,
      LinkStatus: linkWords[linkStatus(state)],
      ModulationType: 'VDSL',
      CurrentProfile: '17a',
      ...dslFigures(state),
    }),
  },
  'X_AVM-DE_GetDSLDiagnoseInfo': {
    open: true,
    status: true,
    read({ state }) {
      const down = linkStatus(state) === 'down';
      const distance = down ? state.cableBreakMetres : null;
      return {
        'X_AVM-DE_DSLDiagnoseState':
          distance === null ? 'NONE' : 'DONE_CABLE_NOK',
        'X_AVM-DE_CableNokDistance': distance ?? -1,
        'X_AVM-DE_DSLLastDiagnoseTime': 0,
        'X_AVM-DE_DSLSignalLossTime':
          distance === null ? 0 : SIGNAL_LOSS_SECONDS,
        'X_AVM-DE_DSLActive': true,
        'X_AVM-DE_DSLSync': isSynced(state),
      };
    },
  },
};

export const ethernetLink: Actions = {
  GetEthernetLinkStatus: {
    status: true,
    read({ state }) {
      const status = isSynced(state) ? 'Up' : 'Down';
      return {
        EthernetLinkStatus: state.kind === 'modem' ? status : 'Unavailable',
      };
    },
  },
};

export const forwarding: Actions = {
  GetDefaultConnectionService: {
    read: ({ state }) => ({
      DefaultConnectionService: usesPpp(state)
        ? '1.WANPPPConnection.1'
        : '1.WANIPConnection.1',
    }),
  },
  GetForwardNumberOfEntries: { read: () => ({ ForwardNumberOfEntries: 0 }) },
};

function reconnect({ state, machine }: Context): void {
  state.due.session = machine.now() + state.timings.reconnectMs;
}

function refuse(code: 401 | 606): Action {
  return {
    prepare() {
      throw new Fault(code);
    },
  };
}

export const activeConnection: Actions = {
  GetStatusInfo: {
    status: true,
    read: ({ state, machine }) => ({
      ConnectionStatus: sessionStatus(state),
      LastConnectionError: state.session.lastError,
      Uptime: isOnline(state)
        ? secondsSince(state.session.since, machine.now())
        : 0,
    }),
  },
  GetExternalIPAddress: {
    status: true,
    read: ({ state }) => ({
      ExternalIPAddress: isOnline(state) ? '198.51.100.23' : '0.0.0.0',
    }),
  },
  ForceTermination: { write: reconnect, disconnects: true },
  RequestConnection: {
    write(context) {
      if (!isOnline(context.state) && context.state.due.session === null) {
        reconnect(context);
      }
    },
  },
};

/** The connection service that the line does not use misleads whoever asks it. */
export const idleConnection: Actions = {
  GetStatusInfo: {
    status: true,
    read: () => ({
      ConnectionStatus: 'Unconfigured',
      LastConnectionError: 'ERROR_NONE',
      Uptime: 0,
    }),
  },
  GetExternalIPAddress: { read: () => ({ ExternalIPAddress: '0.0.0.0' }) },
  ForceTermination: refuse(401),
  RequestConnection: refuse(401),
};

export const igdConnection: Actions = {
  ...activeConnection,
  ForceTermination: refuse(606),
  RequestConnection: refuse(606),
};
