import type { IncomingHttpHeaders } from 'node:http';
import type { Reply } from './replies';
import type {
  PhoneAccount,
  RouterEvent,
  RouterPatch,
  RouterState,
} from './state';

export interface RouterOptions {
  state?: RouterPatch;
  now?: () => number;
  /** Asks the registrar. Without one, nothing registers. */
  register?: (account: PhoneAccount) => Promise<boolean>;
}

export interface RouterRequest {
  method: string;
  /** The path. */
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
  tls: boolean;
}

export interface RouterCall {
  /** Such as `WLANConfiguration:2`. */
  service: string;
  protocol: 'tr064' | 'igd';
  action: string;
  tls: boolean;
  /** Without keys and passwords. */
  args: Record<string, string>;
  login: 'none' | 'accepted' | 'refused';
  /** `challenged` when a login was demanded, else the fault code or `ok`. */
  result: 'ok' | 'challenged' | number;
}

export interface SimulatedRouter {
  readonly port: number;
  readonly tlsPort: number;
  /** Follows the kind and the TR-064 switch. */
  readonly descriptionUrl: string;
  /** A copy, as of now. */
  readonly state: RouterState;
  /** The latest 1,000, oldest first. */
  readonly calls: RouterCall[];
  /** Answers without a socket, for tests that need a great many requests. */
  replyTo(request: RouterRequest): Reply;
  update(patch: RouterPatch): void;
  /** Returns a function that unsubscribes. */
  onChange(listener: (event: RouterEvent) => void): () => void;
  /** Confirms a waiting second factor, as dialling its code would too. */
  pressButton(): void;
  powerCycle(): void;
  factoryReset(): void;
  close(): Promise<void>;
}
