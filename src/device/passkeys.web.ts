import type {
  PasskeyFailure,
  PasskeyResult,
  Passkeys,
} from '../services/ports/passkeys';

const FAILURES: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'exists',
  NotSupportedError: 'unsupported',
};

async function prompt(
  ask: () => Promise<Credential | null>,
): Promise<PasskeyResult> {
  try {
    const credential = (await ask()) as PublicKeyCredential;
    return { failure: null, credential: { ...credential.toJSON() } };
  } catch (error) {
    return { failure: FAILURES[(error as Error).name] ?? 'failed' };
  }
}

/** The browser's own passkeys. They need a page on `localhost`, not an address. */
export const passkeys: Passkeys = {
  isSupported: () =>
    location.hostname === 'localhost' &&
    'parseCreationOptionsFromJSON' in (window.PublicKeyCredential ?? {}),
  create: options =>
    prompt(() =>
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  get: options =>
    prompt(() =>
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};
