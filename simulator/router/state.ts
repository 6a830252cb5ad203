export type RouterKind = 'dsl' | 'cable' | 'fibre' | 'modem' | 'igd_only';
export type Link = 'up' | 'down' | 'initializing';
export type SessionStatus =
  | 'Unconfigured'
  | 'Connecting'
  | 'Authenticating'
  | 'Connected'
  | 'PendingDisconnect'
  | 'Disconnecting'
  | 'Disconnected';
export type Misbehaviour =
  'hang' | 'drop' | 'html' | 'broken_xml' | 'wrong_shape' | 'oversized';
export type NetworkName = 'ghz2' | 'ghz5' | 'ghz6' | 'guest';

export interface WifiNetwork {
  enabled: boolean;
  ssid: string;
  key: string;
  beaconType: string;
  channel: number;
  /** Set while the radio is coming up. */
  upAt: number | null;
}

export interface PhoneAccount {
  index: number;
  registrar: string;
  number: string;
  username: string;
  password: string;
  outboundProxy: string;
  stunServer: string;
}

export interface RouterState {
  kind: RouterKind;
  /** Twelve hex digits. The UDN ends in it, so changing it makes another router. */
  serial: string;
  tr064Enabled: boolean;
  igdEnabled: boolean;
  oldFirmware: boolean;
  /** Reports differ: one box gave 502 for `<Action/>`, yet working clients send it. */
  acceptsSelfClosing: boolean;
  login: { users: string[]; lastUser: string | null; password: string };

  /** What the line gives. `linkStatus` and `sessionStatus` say what the router reports. */
  link: Link;
  session: { status: SessionStatus; lastError: string; since: number };
  noiseMarginDb: number;
  cableBreakMetres: number | null;

  radioCount: 2 | 3;
  wifi: Record<NetworkName, WifiNetwork>;
  association: {
    instance: number;
    address: string;
    signalPercent: number;
  } | null;

  phone: {
    accounts: PhoneAccount[];
    /** By account index. Kept by the router. */
    registrations: Record<
      string,
      { dueAt: number | null; registeredAt: number | null }
    >;
    countryCode: string;
    countryPrefix: string;
    areaCode: string;
    areaPrefix: string;
  };
  secondFactor: {
    mode: 'off' | 'all_writes' | 'phone_writes';
    obstacle: 'busy' | 'blocked' | null;
    dtmfCode: string | null;
    /** Kept by the router. */
    request: {
      token: string;
      state: 'waitingforauth' | 'authenticated' | 'stopped';
      expiresAt: number;
    } | null;
  };

  faults: {
    replyDelayMs: number;
    description: Misbehaviour | null;
    soap: Misbehaviour | null;
    statusActions: boolean;
    /** HTTP 503 for whatever needs a login, as after too many tries. */
    loginThrottled: boolean;
    ignoreReboot: boolean;
    /** Writes are applied, then the connection is cut. */
    loseWriteReplies: boolean;
    /** Writes are answered as if they had worked. */
    ignoreWrites: boolean;
    refusePhoneWrites: boolean;
  };
  timings: {
    /** How long the router still answers after a reboot order. */
    shutdownMs: number;
    restartMs: number;
    syncMs: number;
    radioMs: number;
    reconnectMs: number;
    registrationMs: number;
    secondFactorMs: number;
  };

  bootedAt: number;
  /** When each step under way ends. Kept by the router. */
  due: Record<'shutdown' | 'boot' | 'sync' | 'session', number | null>;
}

type DeepPartial<T> = T extends unknown[]
  ? T
  : T extends object
    ? { [Key in keyof T]?: DeepPartial<T[Key]> }
    : T;

/** Objects are merged; arrays and null replace. */
export type RouterPatch = DeepPartial<RouterState>;

export type RouterEvent =
  | { type: 'shut_down' | 'restarted' | 'synced' | 'reconnected' }
  | { type: 'radio_toggled'; instance: number; enabled: boolean }
  | { type: 'radio_up' | 'wifi_changed'; instance: number }
  | { type: 'registration'; index: number; registered: boolean }
  /** Follows any change of state. */
  | { type: 'changed' };

export const instantTimings: RouterPatch['timings'] = {
  shutdownMs: 0,
  restartMs: 0,
  syncMs: 0,
  radioMs: 0,
  reconnectMs: 0,
  registrationMs: 0,
};

const HOUR_MS = 3_600_000;

function network(channel: number): WifiNetwork {
  return {
    enabled: true,
    ssid: 'Example Box 42',
    key: '48151623420815471100',
    beaconType: '11i',
    channel,
    upAt: null,
  };
}

export function initialState(now: number): RouterState {
  return {
    kind: 'dsl',
    serial: '02005E100001',
    tr064Enabled: true,
    igdEnabled: true,
    oldFirmware: false,
    acceptsSelfClosing: false,
    login: { users: ['box4711'], lastUser: 'box4711', password: 'maple1234' },
    link: 'up',
    session: {
      status: 'Connected',
      lastError: 'ERROR_NONE',
      since: now - 9 * HOUR_MS,
    },
    noiseMarginDb: 9,
    cableBreakMetres: null,
    radioCount: 2,
    wifi: {
      ghz2: network(6),
      ghz5: network(36),
      ghz6: network(5),
      guest: {
        ...network(6),
        enabled: false,
        ssid: 'Example Box Guest',
        key: 'welcome-guest',
      },
    },
    association: null,
    phone: {
      accounts: [],
      registrations: {},
      countryCode: '49',
      countryPrefix: '00',
      areaCode: '',
      areaPrefix: '0',
    },
    secondFactor: {
      mode: 'off',
      obstacle: null,
      dtmfCode: '*14048',
      request: null,
    },
    faults: {
      replyDelayMs: 0,
      description: null,
      soap: null,
      statusActions: false,
      loginThrottled: false,
      ignoreReboot: false,
      loseWriteReplies: false,
      ignoreWrites: false,
      refusePhoneWrites: false,
    },
    timings: {
      shutdownMs: 1000,
      restartMs: 6000,
      syncMs: 4000,
      radioMs: 2000,
      reconnectMs: 2000,
      registrationMs: 3000,
      secondFactorMs: 120_000,
    },
    bootedAt: now - 72 * HOUR_MS,
    due: { shutdown: null, boot: null, sync: null, session: null },
  };
}

export function isRunning(state: RouterState): boolean {
  return state.due.boot === null;
}

export function linkStatus(state: RouterState): Link {
  if (!isRunning(state) || state.link === 'down') {
    return 'down';
  }
  return state.due.sync === null ? state.link : 'initializing';
}

export function sessionStatus(state: RouterState): SessionStatus {
  if (linkStatus(state) !== 'up') {
    return 'Disconnected';
  }
  return state.due.session === null ? state.session.status : 'Connecting';
}

export function isOnline(state: RouterState): boolean {
  return sessionStatus(state) === 'Connected';
}

/** In instance order: instance 1 is the first, the guest network the last. */
export function networkNames(state: RouterState): NetworkName[] {
  return state.radioCount === 3
    ? ['ghz2', 'ghz5', 'ghz6', 'guest']
    : ['ghz2', 'ghz5', 'guest'];
}

export function isOnAir(state: RouterState, name: NetworkName): boolean {
  const { enabled, upAt } = state.wifi[name];
  return isRunning(state) && enabled && upAt === null;
}
