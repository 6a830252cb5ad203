import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import { normalizeActivationCode } from '../contract/landline';
import { keyedHash } from './keyedHash';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Takes the code as typed or printed. */
export const hashActivationCode = (secretKey: string, code: string) =>
  keyedHash(secretKey, 'activation code', normalizeActivationCode(code));

const sipKey = (secretKey: string) =>
  createHmac('sha256', Buffer.from(secretKey, 'hex'))
    .update('sip password key')
    .digest();

export function encryptSipPassword(secretKey: string, password: string) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, sipKey(secretKey), nonce);
  return Buffer.concat([
    nonce,
    cipher.update(password, 'utf8'),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64url');
}

/** Throws if the value was changed or encrypted with another key. */
export function decryptSipPassword(secretKey: string, encrypted: string) {
  const bytes = Buffer.from(encrypted, 'base64url');
  const decipher = createDecipheriv(
    CIPHER,
    sipKey(secretKey),
    bytes.subarray(0, NONCE_BYTES),
    { authTagLength: TAG_BYTES },
  ).setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString('utf8');
}
