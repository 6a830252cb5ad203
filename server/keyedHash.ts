import { createHmac } from 'node:crypto';

/** The same value hashes differently for each purpose. */
export const keyedHash = (secretKey: string, purpose: string, value: string) =>
  createHmac('sha256', Buffer.from(secretKey, 'hex'))
    .update(`${purpose}\0${value}`)
    .digest('base64url');
