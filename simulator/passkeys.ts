import {
  createHash,
  generateKeyPairSync,
  type KeyObject,
  randomBytes,
  sign,
} from 'node:crypto';
import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { PasskeyResult, Passkeys } from '../src/services/ports/passkeys';
import type { PhoneSettings } from './phoneState';

/** The user was present and verified, and the key is backed up. */
const FLAGS = 0b0001_1101;
const HOLDS_NEW_KEY = 0b0100_0000;
const ID_BYTES = 16;

interface Passkey {
  id: string;
  rpId: string;
  userHandle: string;
  privateKey: KeyObject;
}

const sha256 = (data: Buffer | string) =>
  createHash('sha256').update(data).digest();
const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const decode = (text = '') => new Uint8Array(Buffer.from(text, 'base64url'));

/** Synced passkeys count no signatures, so the counter stays at zero. */
const authenticatorData = (rpId: string, flags: number) =>
  Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, 0)]);

const clientData = (type: string, challenge: string, rpId: string) =>
  Buffer.from(JSON.stringify({ type, challenge, origin: `https://${rpId}` }));

function attest({ id, rpId }: Passkey, publicKey: KeyObject) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  // An ES256 key as COSE writes it (RFC 9053).
  const coseKey = new Map<number, number | Uint8Array>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, decode(x)],
    [-3, decode(y)],
  ]);
  const authData = Buffer.concat([
    authenticatorData(rpId, FLAGS + HOLDS_NEW_KEY),
    Buffer.alloc(16),
    Buffer.of(0, ID_BYTES),
    decode(id),
    isoCBOR.encode(coseKey),
  ]);
  return isoCBOR.encode(
    new Map<string, string | Uint8Array | Map<string, never>>([
      ['fmt', 'none'],
      ['attStmt', new Map<string, never>()],
      ['authData', new Uint8Array(authData)],
    ]),
  );
}

const answer = (id: string, response: object): PasskeyResult => ({
  failure: null,
  credential: {
    id,
    rawId: id,
    type: 'public-key',
    response,
    clientExtensionResults: {},
  },
});

/** The phone's passkey store, with real signatures. It outlives the app. */
export function createPasskeys(settings: () => PhoneSettings): Passkeys {
  const held: Passkey[] = [];
  return {
    isSupported: () => settings().passkeyPrompt !== 'unsupported',

    async create(options) {
      const { passkeyPrompt } = settings();
      if (passkeyPrompt !== 'accepted') {
        return { failure: passkeyPrompt };
      }
      const { rp, user, challenge, excludeCredentials } =
        options as PublicKeyCredentialCreationOptionsJSON;
      if (excludeCredentials?.some(({ id }) => held.some(k => k.id === id))) {
        return { failure: 'exists' };
      }
      const { privateKey, publicKey } = generateKeyPairSync('ec', {
        namedCurve: 'P-256',
      });
      const id = encode(randomBytes(ID_BYTES));
      const rpId = rp.id ?? '';
      const passkey = { id, rpId, userHandle: user.id, privateKey };
      held.unshift(passkey);
      return answer(id, {
        clientDataJSON: encode(clientData('webauthn.create', challenge, rpId)),
        attestationObject: encode(attest(passkey, publicKey)),
        transports: ['internal'],
      });
    },

    async get(options) {
      const { passkeyPrompt, platform } = settings();
      if (passkeyPrompt !== 'accepted') {
        return { failure: passkeyPrompt };
      }
      const { rpId, challenge } =
        options as PublicKeyCredentialRequestOptionsJSON;
      const passkey = held.find(each => each.rpId === rpId);
      if (!passkey) {
        return { failure: platform === 'android' ? 'none' : 'cancelled' };
      }
      const data = authenticatorData(passkey.rpId, FLAGS);
      const client = clientData('webauthn.get', challenge, passkey.rpId);
      const signed = Buffer.concat([data, sha256(client)]);
      return answer(passkey.id, {
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(sign('sha256', signed, passkey.privateKey)),
        userHandle: passkey.userHandle,
      });
    },
  };
}
