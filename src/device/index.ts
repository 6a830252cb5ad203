import { systemClock } from '../services/clock';
import type { Device } from '../services/ports';
import { send } from './http';
import { keychain } from './keychain';
import { keyValues } from './keyValues';
import { network } from './network';
import { permissions } from './permissions';
import { randomBytes } from './random';
import { system } from './system';

export const device: Device = {
  send,
  network,
  permissions,
  keychain,
  keyValues,
  system,
  clock: systemClock,
  randomBytes,
};
