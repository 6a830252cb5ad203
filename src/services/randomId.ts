import { bytesToHex } from '@noble/hashes/utils.js';
import type { Device } from './ports';

export const randomId = (device: Pick<Device, 'randomBytes'>) =>
  bytesToHex(device.randomBytes(12));
