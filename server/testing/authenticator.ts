import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { CreationOptions, RequestOptions } from '../../contract/passkeys';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const sha256 = (data: string | Buffer) =>
  createHash('sha256').update(data).digest();
const cborMap = (...entries: [string | number, Cbor][]) =>
  Buffer.from(isoCBOR.encode(new Map(entries)));
const encode = (bytes: Buffer) => bytes.toString('base64url');

interface Quirks {
  origin?: string;
  counter?: number;
  userVerified?: boolean;
  certificates?: Uint8Array[];
}

/** One ES256 passkey in software, as WebAuthn defines it. */
export function softwareAuthenticator(usualOrigin: string) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(32);
  const id = encode(rawId);
  let userHandle = '';

  function answer(
    type: 'create' | 'get',
    { challenge, rpId }: Pick<RequestOptions, 'challenge' | 'rpId'>,
    { origin = usualOrigin, counter = 0, userVerified = true }: Quirks,
    credential = Buffer.alloc(0),
  ) {
    const clientData = Buffer.from(
      JSON.stringify({ type: `webauthn.${type}`, challenge, origin }),
    );
    const state = Buffer.alloc(5);
    state[0] =
      FLAGS.present +
      (userVerified ? FLAGS.verified : 0) +
      (type === 'create' ? FLAGS.hasCredential : 0);
    state.writeUInt32BE(counter, 1);
    const data = Buffer.concat([sha256(rpId), state, credential]);
    const signed = Buffer.concat([data, sha256(clientData)]);
    const signature = sign('sha256', signed, keys.privateKey);
    return { clientDataJSON: encode(clientData), data, signature };
  }

  return {
    create({ challenge, rp, user }: CreationOptions, quirks: Quirks = {}) {
      userHandle = user.id;
      const { x = '', y = '' } = keys.publicKey.export({ format: 'jwk' });
      const credential = Buffer.concat([
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        cborMap(
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, Buffer.from(x, 'base64url')],
          [-3, Buffer.from(y, 'base64url')],
        ),
      ]);
      const { clientDataJSON, data, signature } = answer(
        'create',
        { challenge, rpId: rp.id },
        quirks,
        credential,
      );
      const statement = new Map<string, Cbor>(
        quirks.certificates && [
          ['alg', -7],
          ['sig', signature],
          ['x5c', quirks.certificates],
        ],
      );
      const attestationObject = encode(
        cborMap(
          ['fmt', quirks.certificates ? 'packed' : 'none'],
          ['attStmt', statement],
          ['authData', data],
        ),
      );
      return { id, response: { clientDataJSON, attestationObject } };
    },

    get(options: RequestOptions, quirks: Quirks = {}) {
      const { clientDataJSON, data, signature } = answer(
        'get',
        options,
        quirks,
      );
      return {
        id,
        response: {
          clientDataJSON,
          authenticatorData: encode(data),
          signature: encode(signature),
          userHandle,
        },
      };
    },
  };
}
