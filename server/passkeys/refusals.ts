import {
  type PasskeyRefusalCode,
  PASSKEYS_PER_ACCOUNT,
} from '../../contract/passkeys';
import { Refused } from '../http/refusals';

const refusals = {
  passkeys_unavailable: [
    503,
    'Passkeys are not available. Please sign in by e-mail.',
  ],
  challenge_expired: [400, 'That took too long. Please try again.'],
  unknown_passkey: [
    400,
    'We do not know this passkey. Sign in by e-mail and add a new one.',
  ],
  passkey_refused: [400, 'We could not confirm this passkey.'],
  too_many_passkeys: [
    409,
    `You can have ${PASSKEYS_PER_ACCOUNT} passkeys. Remove one first.`,
  ],
} satisfies Partial<Record<PasskeyRefusalCode, [number, string]>>;

export function passkeyRefusal(code: keyof typeof refusals) {
  const [status, message] = refusals[code];
  return new Refused(status, { code, message });
}
