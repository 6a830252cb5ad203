import type { FaultId } from '../simulator/faults';
import type { PrintedLabel } from '../simulator/label';
import type { Opened, PhoneSettings } from '../simulator/phoneState';
import type { NetworkName, RouterKind } from '../simulator/router/state';
import type { CameraAccess, PermissionKind } from '../src/services/ports';
import type { HttpRequest, HttpResult } from '../src/services/ports/http';
import type {
  AnnouncedRouter,
  NetworkState,
} from '../src/services/ports/network';
import type { JoinAnswer, WifiCredentials } from '../src/services/ports/wifi';

export const HOME_PATH = '/api/home';
export const HOME_SOCKET_PATH = '/api/home/changes';
export const PHONE_SOCKET_PATH = '/api/phone';

export type Light = 'on' | 'blinking' | 'off';

export interface HomeView {
  faults: FaultId[];
  stubborn: boolean;
  mdnsOnly: boolean;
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
  switches?: Partial<Pick<HomeView, 'stubborn' | 'mdnsOnly'>>;
  routerKind?: RouterKind;
  phone?: Partial<Omit<PhoneSettings, 'joined' | 'camera' | 'joinPrompt'>>;
}

export type HomeAction =
  | 'press-button'
  | 'power-cycle'
  | 'factory-reset'
  | 'join-wifi'
  | 'return-to-app';

/** What the device twins ask of the simulated phone: argument and answer. */
export interface PhoneCalls {
  send: [Omit<HttpRequest, 'signal'>, HttpResult];
  readNetwork: [null, NetworkState];
  readWifiName: [null, string | null];
  /** The binding lasts until the call is cancelled. */
  bindToWifi: [null, boolean];
  findRouter: [null, AnnouncedRouter];
  isGranted: [PermissionKind, boolean | null];
  requestPermission: [PermissionKind, boolean | null];
  promptToJoin: [WifiCredentials, JoinAnswer];
  requestCamera: [null, CameraAccess];
  setCamera: [PhoneSettings['camera'], void];
  lookAtLabel: [null, PrintedLabel];
  copy: [string, void];
  openAppSettings: [null, void];
  openWifiSettings: [null, void];
  dial: [string, void];
}
export type CallName = keyof PhoneCalls;
export type PhoneEvent = 'network' | 'foreground';

export type FromTwin =
  | { id: number; name: CallName; argument: unknown }
  | { id: number; name: 'cancel' };
export type ToTwin = { id: number; answer?: unknown } | { event: PhoneEvent };
