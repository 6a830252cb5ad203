import type { Device } from '../ports';

/** Without 0 O o, 1 I l i, 2 Z z, 5 S s, 8 B and 9 g q. */
const ALPHABET = 'ACDEFGHJKLMNPQRTUVWXYabcdefhjkmnprtuvwxy3467';
const LENGTH = 16;
/** Bytes from here on would favour the alphabet's beginning. */
const FAIR_BELOW = 256 - (256 % ALPHABET.length);

export function generatePassword(device: Pick<Device, 'randomBytes'>) {
  let password = '';
  while (password.length < LENGTH) {
    for (const byte of device.randomBytes(LENGTH - password.length)) {
      if (byte < FAIR_BELOW) {
        password += ALPHABET[byte % ALPHABET.length];
      }
    }
  }
  return password;
}
