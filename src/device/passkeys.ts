import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type {
  PasskeyFailure,
  PasskeyResult,
  Passkeys,
} from '../services/ports/passkeys';

const FAILURES: Record<string, PasskeyFailure> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'none',
  CredentialAlreadyExists: 'exists',
  NotSupported: 'unsupported',
  // Android without a password manager.
  NoCreateOption: 'unsupported',
};

const settle = (prompt: Promise<{ id: string }>): Promise<PasskeyResult> =>
  prompt.then(
    credential => ({
      failure: null,
      // WebAuthn requires these, and the library may leave them out.
      credential: {
        type: 'public-key',
        rawId: credential.id,
        clientExtensionResults: {},
        ...credential,
      },
    }),
    ({ error }: PasskeyError) => ({ failure: FAILURES[error] ?? 'failed' }),
  );

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => settle(Passkey.create(options as PasskeyCreateRequest)),
  get: options => settle(Passkey.get(options as PasskeyGetRequest)),
};
