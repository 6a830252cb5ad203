import type { FaultId } from '../simulator/faults';
import type { PrintedLabel } from '../simulator/label';
import type { Opened, PhoneSettings } from '../simulator/phoneState';
import type { NetworkName, RouterKind } from '../simulator/router/state';
import type { CameraAccess, PermissionKind } from '../src/services/ports';
import type { DownloadResult } from '../src/services/ports/download';
import type { HttpRequest, HttpResult } from '../src/services/ports/http';
import type {
  AnnouncedRouter,
  NetworkState,
} from '../src/services/ports/network';
import type { SocketRequest } from '../src/services/ports/socket';
import type { JoinAnswer, WifiCredentials } from '../src/services/ports/wifi';

export const HOME_PATH = '/api/home';
export const HOME_SOCKET_PATH = '/api/home/changes';
export const DESK_CASES_PATH = '/api/desk/cases';
export const PHONE_SOCKET_PATH = '/api/phone';

export type Light = 'on' | 'blinking' | 'off';

export interface HomeView {
  faults: FaultId[];
  stubborn: boolean;
  mdnsOnly: boolean;
  lineMbps: number;
  router: {
    kind: RouterKind;
    address: string;
    password: string;
    ssid: string;
    key: string;
    lights: Record<'Power' | 'Line' | 'Internet' | 'WiFi' | 'Phone', Light>;
    wantsButton: boolean;
  };
  phone: PhoneSettings & {
    network: NetworkName | null;
    opened: Opened | null;
  };
}

export interface HomeChange {
  faults?: FaultId[];
  switches?: Partial<Pick<HomeView, 'stubborn' | 'mdnsOnly' | 'lineMbps'>>;
  routerKind?: RouterKind;
  phone?: Partial<
    Omit<PhoneSettings, 'joined' | 'joinPrompt' | 'passkeyPrompt'>
  >;
}

export type HomeAction =
  | 'press-button'
  | 'power-cycle'
  | 'factory-reset'
  | 'join-wifi'
  | 'return-to-app';

/** What the twins ask of the simulated phone: argument, answer and any news. */
export interface PhoneCalls {
  send: [Omit<HttpRequest, 'signal'>, HttpResult];
  /** News is null on opening, then each message. Answers with the close code. */
  openSocket: [
    Pick<SocketRequest, 'url' | 'headers'> & { key: number },
    number,
    string | null,
  ];
  sendOnSocket: [{ key: number; text: string }, void];
  download: [string, DownloadResult, number];
  share: [string, void];
  readNetwork: [null, NetworkState];
  readWifiName: [null, string | null];
  /** The binding lasts until the call is cancelled. */
  bindToWifi: [null, boolean];
  findRouter: [null, AnnouncedRouter];
  isGranted: [PermissionKind, boolean | null];
  requestPermission: [PermissionKind, boolean | null];
  promptToJoin: [WifiCredentials, JoinAnswer];
  requestCamera: [null, CameraAccess];
  lookAtLabel: [null, PrintedLabel];
  copy: [string, void];
  openAppSettings: [null, void];
  openWifiSettings: [null, void];
  dial: [string, void];
}
export type CallName = keyof PhoneCalls;
export type NewsOf<Name extends CallName> = PhoneCalls[Name] extends [
  unknown,
  unknown,
  infer News,
]
  ? News
  : never;
export type PhoneEvent = 'network' | 'foreground';

export type FromTwin =
  | { id: number; name: CallName; argument: unknown }
  | { id: number; name: 'cancel' };
export type ToTwin =
  | { id: number; answer?: unknown }
  | { id: number; news: unknown }
  | { event: PhoneEvent };
