import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { type Inputs, type SoapReply, xmlFields } from '../soap';
import { childAt, escapeXml, textAt } from '../xml';

export interface Credentials {
  user: string;
  password: string;
}

export interface Challenge {
  nonce: string;
  realm: string;
}

const hash = (...parts: string[]) => bytesToHex(md5(parts.join(':')));

const loginElement = (name: string, fields: Inputs) =>
  `<h:${name} xmlns:h="http://soap-authentication.org/digest/2001/10/" s:mustUnderstand="1">` +
  `${xmlFields(fields)}</h:${name}>`;

/** Without a challenge, it asks for one. */
export const loginHeader = (
  { user, password }: Credentials,
  challenge: Challenge | null,
) =>
  challenge
    ? loginElement('ClientAuth', {
        Nonce: challenge.nonce,
        Auth: hash(hash(user, challenge.realm, password), challenge.nonce),
        UserID: user,
        Realm: challenge.realm,
      })
    : loginElement('InitChallenge', { UserID: user });

export const tokenHeader = (token: string) =>
  `<avm:token xmlns:avm="avm.de" s:mustUnderstand="1">${escapeXml(token)}</avm:token>`;

export function readChallenge({ header }: SoapReply) {
  const element =
    childAt(header, 'Challenge') ?? childAt(header, 'NextChallenge');
  const nonce = textAt(element, 'Nonce');
  return {
    unauthenticated: textAt(element, 'Status') === 'Unauthenticated',
    next: nonce ? { nonce, realm: textAt(element, 'Realm') } : null,
  };
}
