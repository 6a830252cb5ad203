import { array, boolean, type InferType, number, object, string } from 'yup';
import { textField } from './fields';
import { compactCapitals } from './typed';

export const ACTIVATION_CODE_LENGTH = 12;

/** Never swaps look-alikes such as O and 0. */
export const normalizeActivationCode = compactCapitals;

/** What is wrong with the code as typed, in plain words, or null. */
export function activationCodeFlaw(typed: string): string | null {
  const code = normalizeActivationCode(typed);
  if (code === '') {
    return 'Enter the activation code from your contract letter.';
  }
  const stranger = /[^A-Z\d]/u.exec(code)?.[0];
  if (stranger) {
    return `The code has only the letters A to Z and digits, and no "${stranger}".`;
  }
  return code.length === ACTIVATION_CODE_LENGTH
    ? null
    : `The code has ${ACTIVATION_CODE_LENGTH} letters and digits. You entered ${code.length}.`;
}

export const activationCodeField = () =>
  textField(200)
    .defined('Enter the activation code from your contract letter.')
    .test('activation-code', (value, { createError }) => {
      const message = activationCodeFlaw(value ?? '');
      return message === null || createError({ message });
    });

/** Labels and routers spell one serial with different case and separators. */
export const normalizeSerial = (typed: string) =>
  compactCapitals(typed).replace(/[^A-Z\d]/g, '');

export const routerSerialField = () =>
  textField(100)
    .required("Enter the router's serial number.")
    .test(
      'serial',
      'A serial number has letters or digits.',
      value => !value || normalizeSerial(value) !== '',
    );

/** POST /landline/resume: finishes or moves an activation without the code. */
export const resumeRequestSchema = object({
  routerSerial: routerSerialField(),
  /** The owner's answer to `in_use_elsewhere`. */
  moveToThisRouter: boolean(),
});
export type ResumeRequest = InferType<typeof resumeRequestSchema>;

/** POST /landline/activate */
export const activationRequestSchema = resumeRequestSchema.shape({
  activationCode: activationCodeField(),
});
export type ActivationRequest = InferType<typeof activationRequestSchema>;

export const LANDLINE_ERROR_CODES = [
  'not_linked',
  'no_phone_service',
  'unknown_code',
  'expired',
  'too_many_attempts',
  'in_use_elsewhere',
  /** From /landline/resume, when no code has been accepted yet. */
  'code_required',
] as const;
export type LandlineErrorCode = (typeof LANDLINE_ERROR_CODES)[number];

/** What the contract does not give is empty. */
export const phoneSettingsSchema = object({
  number: string().required(),
  registrar: string().required(),
  user: string().required(),
  password: string().required(),
  proxy: string().defined(),
  /** Digits without a prefix, such as 49 and 30. */
  countryCode: string().defined(),
  areaCode: string().defined(),
});
export type PhoneSettings = InferType<typeof phoneSettingsSchema>;

const dayField = () => string().matches(/^\d{4}-\d\d-\d\d$/);

const landlineFacts = object({
  /** The contract's first number; null unless pending or active. */
  phoneNumber: string().nullable().defined(),
  /** The server's date. Compare `startsOn` with it, not with the phone's. */
  today: dayField().required(),
  /** Always when pending; when active, if the contract has such a date. */
  startsOn: dayField(),
  /** The router that holds the line; also given with `in_use_elsewhere`. */
  routerSerial: string(),
  /** One entry for each number, and only when active. */
  settings: array(phoneSettingsSchema.required()),
});

/** The reply of both POST routes, with HTTP 200 for every outcome. */
export const activationReplySchema = landlineFacts.shape({
  status: string()
    .oneOf(['active', 'pending', 'failed'] as const)
    .required(),
  /** The reason in plain words; null, like `errorCode`, unless failed. */
  error: string().nullable().defined(),
  errorCode: string().oneOf(LANDLINE_ERROR_CODES).nullable().defined(),
  /** With `too_many_attempts`. */
  retryAfterSeconds: number(),
});
export type ActivationReply = InferType<typeof activationReplySchema>;

/** GET /landline. It stays `pending` past `startsOn` until it is resumed. */
export const landlineSchema = landlineFacts.shape({
  status: string()
    .oneOf(['none', 'pending', 'active'] as const)
    .required(),
});
export type Landline = InferType<typeof landlineSchema>;
