import type { Machine } from '../machine';
import type { RouterState } from '../state';

export type Outputs = Record<string, string | number | boolean>;
export type DataType = 'string' | 'ui2' | 'i4' | 'boolean';

export interface Context {
  machine: Machine;
  state: RouterState;
  tlsPort: number;
  /** An input by name; empty while the SCPD is being written. */
  arg(name: string): string;
  user?: string;
  token?: string;
}

/** Argument names here leave out the `New` that they all start with. */
export interface Action {
  in?: Record<string, DataType>;
  /** Needs no login. */
  open?: boolean;
  /** Reports the line or session, so it fails under the `statusActions` fault. */
  status?: boolean;
  newFirmwareOnly?: boolean;
  /** Runs first, and may throw a fault. */
  prepare?(context: Context): void;
  /** Subject to the second factor and the write faults. */
  write?(context: Context): void;
  /** Must neither throw nor change anything: the SCPD is derived from its result. */
  read?(context: Context): Outputs;
  /** Answers with fault 707 although it worked. */
  disconnects?: boolean;
}

export type Actions = Record<string, Action>;
export type DeviceName = 'root' | 'lan' | 'wan' | 'connection';

export interface Service {
  protocol: 'tr064' | 'igd';
  /** Such as `DeviceInfo:1`. */
  name: string;
  type: string;
  id: string;
  device: DeviceName;
  controlUrl: string;
  scpdUrl: string;
  actions: Actions;
  /** Listed, but every action gives fault 401. */
  unused?: boolean;
}
