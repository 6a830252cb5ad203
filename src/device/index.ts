import { systemClock } from '../services/clock';
import type { Device } from '../services/ports';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { send } from './http';
import { promptToJoin } from './joinPrompt';
import { keychain } from './keychain';
import { keyValues } from './keyValues';
import { network } from './network';
import { permissions } from './permissions';
import { randomBytes } from './random';
import { system } from './system';

export const device: Device = {
  send,
  network,
  promptToJoin,
  permissions,
  camera,
  clipboard,
  keychain,
  keyValues,
  system,
  clock: systemClock,
  randomBytes,
};
