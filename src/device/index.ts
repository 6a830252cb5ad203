import { systemClock } from '../services/clock';
import type { Device } from '../services/ports';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { download } from './download';
import { send } from './http';
import { promptToJoin } from './joinPrompt';
import { keychain } from './keychain';
import { keyValues } from './keyValues';
import { network } from './network';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { randomBytes } from './random';
import { share } from './share';
import { openSocket } from './socket';
import { system } from './system';

export const device: Device = {
  send,
  openSocket,
  download,
  network,
  promptToJoin,
  permissions,
  camera,
  clipboard,
  share,
  passkeys,
  keychain,
  keyValues,
  system,
  clock: systemClock,
  randomBytes,
};
