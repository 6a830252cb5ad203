import type { SsidLimits } from '../../../contract/wifi';
import type { LineKind } from '../../../contract/analysis';

/** What a router tells anyone on its network. */
export interface RouterIdentity {
  /** Stable for one device, whichever protocol or address reached it. */
  id: string;
  model: string;
  serial: string;
  firmware: string;
  host: string;
  descriptionUrl: string;
}

export interface RouterInfo extends RouterIdentity {
  uptimeSeconds: number;
}

export interface LineStatus {
  kind: LineKind;
  link: 'up' | 'down' | 'syncing';
  session: 'connected' | 'connecting' | 'disconnected' | 'unknown';
  /** The router's last connection error. It may be old. */
  lastError: 'login_rejected' | 'account_blocked' | null;
  sessionUptimeSeconds: number | null;
  /** The lower of the two directions. */
  noiseMarginDb: number | null;
  /** Set when the router has found a break; `metres` when it knows where. */
  cableBreak: { metres: number | null } | null;
  downKbps: number | null;
  upKbps: number | null;
}

export type Band = '2.4' | '5' | '6';

export interface WifiNetwork {
  /** The router's own number for it. It says nothing about the role. */
  instance: number;
  role: 'radio' | 'guest';
  band: Band | null;
  enabled: boolean;
  ssid: string;
  /** False for an open network, where the password protects nothing. */
  secured: boolean;
  ssidLimits: SsidLimits;
}

/** How the router sees this phone. */
export interface PhoneLink {
  instance: number;
  band: Band | null;
  signalPercent: number | null;
}

export interface WifiChange {
  enabled?: boolean;
  ssid?: string;
  password?: string;
}

export interface PhoneAccountSettings {
  number: string;
  registrar: string;
  user: string;
  password: string;
  proxy: string;
}

export interface PhoneAccount extends Omit<PhoneAccountSettings, 'password'> {
  slot: number;
  registration: 'registered' | 'not_registered' | 'unknown';
}

/** Digits without a prefix, such as 49 and 30. Empty when not set. */
export interface DiallingCodes {
  countryCode: string;
  areaCode: string;
}

/** `ended`: cancelled, expired or failed. */
export type ConfirmationState = 'waiting' | 'confirmed' | 'ended';

/** The router's request that someone at home approves a change. */
export interface Confirmation {
  state: ConfirmationState;
  byButton: boolean;
  /** To dial on a phone that is connected to the router. */
  dialCode: string | null;
}

/** Every method rejects with RouterError only, and every write is read back. */
export interface RouterClient {
  readonly identity: RouterIdentity;
  /** False for a status-only router, whose other methods are `unsupported`. */
  readonly configurable: boolean;
  readonly hasTelephony: boolean;

  /** Needs no password, and takes one round trip. */
  getLineStatus(signal?: AbortSignal): Promise<LineStatus>;
  /** The caller's signal in percent, if told without a password. One round trip. */
  getPhoneSignal(signal?: AbortSignal): Promise<number | null>;

  getInfo(): Promise<RouterInfo>;
  reconnect(): Promise<void>;
  /** Only sends the order; the uptime tells whether it happened. */
  restart(): Promise<void>;

  getWifiNetworks(): Promise<WifiNetwork[]>;
  getWifiPassword(instance: number): Promise<string>;
  /** Null when the router does not see the phone, as behind a repeater. */
  getPhoneLink(phoneAddress: string): Promise<PhoneLink | null>;
  /** Writes only what differs, so repeating it settles an `unconfirmed`. */
  setWifi(instance: number, change: WifiChange): Promise<void>;
  setGuest(change: WifiChange): Promise<void>;

  getPhoneAccounts(): Promise<{
    accounts: PhoneAccount[];
    freeSlots: number[];
  }>;
  writePhone(slot: number, settings: PhoneAccountSettings): Promise<void>;
  /** One request, for polling. */
  getPhoneRegistration(slot: number): Promise<PhoneAccount['registration']>;
  getDiallingCodes(): Promise<DiallingCodes>;
  /** Writes only what differs. Takes +49, 0049 or 49, and 030 or 30. */
  setDiallingCodes(codes: Partial<DiallingCodes>): Promise<void>;

  /**
   * After `confirmation_needed`. Once confirmed, repeat the write. `leftOpen`
   * first ends a request whose token was lost when the app was killed.
   */
  startConfirmation(leftOpen?: boolean): Promise<Confirmation>;
  getConfirmationState(): Promise<ConfirmationState>;
  stopConfirmation(): Promise<void>;
}
