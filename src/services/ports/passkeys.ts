/** WebAuthn's JSON forms as parsed objects, with binary values in base64url. */
export type PasskeyOptions = object;
export type PasskeyCredential = Record<string, unknown> & { id: string };

/**
 * `none`: the phone has no passkey to sign in with. Only Android tells that
 * apart from `cancelled`. `exists`: it already holds one for this account.
 */
export type PasskeyFailure =
  'cancelled' | 'none' | 'exists' | 'unsupported' | 'failed';

export type PasskeyResult =
  | { failure: null; credential: PasskeyCredential }
  | { failure: PasskeyFailure };

/** Takes the server's options and gives what it verifies. Never rejects. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyOptions): Promise<PasskeyResult>;
  get(options: PasskeyOptions): Promise<PasskeyResult>;
}
