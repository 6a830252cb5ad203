import type { Download } from './download';
import type { SendRequest } from './http';
import type { Network } from './network';
import type { Passkeys } from './passkeys';
import type { OpenSocket } from './socket';
import type { PromptToJoin } from './wifi';

export interface Clock {
  /** Wall time in milliseconds, for dates and stored deadlines. */
  now(): number;
  /** Milliseconds that never jump, for durations. */
  elapsed(): number;
  /** Resolves early, without error, when the signal aborts. */
  sleep(ms: number, signal?: AbortSignal): Promise<void>;
}

export interface KeyValueStore {
  readAll(): Promise<Record<string, string>>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Keychain {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

export type PermissionKind = 'localNetwork' | 'location';

/** Null means that the system does not tell, as iOS for the local network. */
export interface Permissions {
  isGranted(kind: PermissionKind): Promise<boolean | null>;
  request(kind: PermissionKind): Promise<boolean | null>;
}

export interface System {
  /** BCP 47 tags, the preferred first. */
  languages(): string[];
  /** Such as "Pixel 8, Android 15". */
  describePhone(): string;
  /** Fires when the app returns to the front, also after a system prompt. */
  onForeground(listener: () => void): () => void;
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
  dial(number: string): Promise<void>;
}

export type CameraAccess = 'granted' | 'denied' | 'missing';

export interface Camera {
  /** Prompts if the system still lets it. */
  requestAccess(): Promise<CameraAccess>;
}

/** For the camera's view, `src/device/CodeScanner`. */
export interface CodeScannerProps {
  /** Fires again and again while codes are in view. */
  onCodes(texts: string[]): void;
  onError(): void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** Shows the system's share sheet. Cancelling it is no error. */
export type ShareText = (text: string) => Promise<void>;

/** All that services may use of the phone. */
export interface Device {
  send: SendRequest;
  openSocket: OpenSocket;
  download: Download;
  network: Network;
  promptToJoin: PromptToJoin;
  permissions: Permissions;
  camera: Camera;
  clipboard: Clipboard;
  share: ShareText;
  passkeys: Passkeys;
  keychain: Keychain;
  keyValues: KeyValueStore;
  system: System;
  clock: Clock;
  /** From a secure source. */
  randomBytes(length: number): Uint8Array;
}
