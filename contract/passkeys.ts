import { array, type InferType, number, object, string } from 'yup';
import { attemptIdField } from './account';
import { idField, instantField, textField } from './fields';

export const PASSKEYS_PER_ACCOUNT = 10;

export type PasskeyRefusalCode =
  | 'passkeys_unavailable'
  /** The challenge has expired or was used: start again. */
  | 'challenge_expired'
  /** The passkey was removed, or never added. */
  | 'unknown_passkey'
  | 'passkey_refused'
  | 'too_many_passkeys'
  | 'too_many_attempts';

const base64UrlField = (maxLength: number) =>
  textField(maxLength).matches(/^[\w-]*$/, 'Use base64url without padding.');

const publicKeyType = () =>
  string()
    .oneOf(['public-key'] as const)
    .required();

const requiredChoice = () =>
  string()
    .oneOf(['required'] as const)
    .required();

/** POST /account/passkeys/options: WebAuthn's creation options, as JSON. */
export const creationOptionsSchema = object({
  challenge: string().required(),
  rp: object({ id: string().required(), name: string().required() }).required(),
  user: object({
    id: string().required(),
    name: string().required(),
    displayName: string().required(),
  }).required(),
  pubKeyCredParams: array(
    object({ type: publicKeyType(), alg: number().required() }),
  ).required(),
  timeout: number().required(),
  excludeCredentials: array(
    object({ type: publicKeyType(), id: string().required() }),
  ).required(),
  authenticatorSelection: object({
    residentKey: requiredChoice(),
    userVerification: requiredChoice(),
  }).required(),
});
export type CreationOptions = InferType<typeof creationOptionsSchema>;

/** POST /account/passkeys. Repeating it returns the stored passkey. */
export const newPasskeySchema = object({
  /** Tells it apart in the list, such as the phone's model. */
  name: textField(200).required(),
  credential: object({
    id: base64UrlField(1364).required(),
    response: object({
      clientDataJSON: base64UrlField(4096).required(),
      attestationObject: base64UrlField(16_384).required(),
    }).required(),
  }).required(),
});
export type NewPasskey = InferType<typeof newPasskeySchema>;

/** DELETE /account/passkeys/:id removes one, and replies `{deleted}`. */
export const passkeySchema = object({
  id: idField().required(),
  name: string().required(),
  createdAt: instantField().required(),
  lastUsedAt: instantField().nullable().defined(),
});
export type Passkey = InferType<typeof passkeySchema>;

/** GET /account/passkeys */
export const passkeyListSchema = object({
  passkeys: array(passkeySchema.required()).required(),
});

/** POST /auth/passkey/options: WebAuthn's request options, as JSON. */
export const requestOptionsSchema = object({
  challenge: string().required(),
  rpId: string().required(),
  timeout: number().required(),
  userVerification: requiredChoice(),
});
export type RequestOptions = InferType<typeof requestOptionsSchema>;

/** POST /auth/passkey. The reply is `sessionSchema`. */
export const passkeySignInSchema = object({
  credential: object({
    id: base64UrlField(1364).required(),
    response: object({
      clientDataJSON: base64UrlField(4096).required(),
      authenticatorData: base64UrlField(4096).required(),
      signature: base64UrlField(4096).required(),
      userHandle: base64UrlField(128).nullable(),
    }).required(),
  }).required(),
  attemptId: attemptIdField(),
});
export type PasskeySignIn = InferType<typeof passkeySignInSchema>;
