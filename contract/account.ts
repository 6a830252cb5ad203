import { boolean, type InferType, number, object, string } from 'yup';
import { idField, instantField, textField } from './fields';
import { compactCapitals, withoutBlanks } from './typed';

/** The `code` of a refusal from the sign-in and account routes. */
export type AccountRefusalCode =
  | 'mail_unavailable'
  | 'wrong_code'
  | 'code_expired'
  | 'too_many_attempts'
  | 'sign_in_required'
  | 'link_refused'
  | 'already_linked';

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL =
  /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@([a-z\d\u00df-\u024f-]{1,63}\.)+[a-z\d-]{2,63}$/;

export const normalizeEmail = (typed: string) =>
  withoutBlanks(typed).toLowerCase();
export const normalizeSignInCode = compactCapitals;
export const normalizeCustomerNumber = compactCapitals;

export const emailField = () =>
  textField(254)
    .required('Enter your e-mail address.')
    .test(
      'email',
      'Enter an e-mail address such as name@example.com.',
      value => !value || EMAIL.test(normalizeEmail(value)),
    );

export const customerNumberField = () =>
  textField(64)
    .required('Enter your customer number.')
    .test(
      'customer-number',
      'A customer number has up to 32 letters and digits.',
      value =>
        !value ||
        /^[A-Z\d][A-Z\d./_]{0,31}$/.test(normalizeCustomerNumber(value)),
    );

const signInCodeField = () =>
  textField(64)
    .required('Enter the code from the e-mail.')
    .test('code', `The code has ${SIGN_IN_CODE_LENGTH} digits.`, value => {
      const code = normalizeSignInCode(value ?? '');
      return (
        !value || (code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code))
      );
    });

/** Random, from the app. With the same one, a sign-in may be repeated briefly. */
export const attemptIdField = () =>
  idField().min(16, 'Use at least 16 random characters.');

/** POST /auth/otp/request */
export const codeRequestSchema = object({ email: emailField() });
export type CodeRequest = InferType<typeof codeRequestSchema>;
export const codeSentSchema = object({ validForMinutes: number().required() });

/** POST /auth/otp/verify */
export const codeVerificationSchema = object({
  email: emailField(),
  code: signInCodeField(),
  attemptId: attemptIdField(),
});
export type CodeVerification = InferType<typeof codeVerificationSchema>;
export const sessionSchema = object({ token: string().required() });

/** POST /auth/sign-out */
export const signedOutSchema = object({ signedOut: boolean().required() });

/** POST /account/customer-number */
export const linkRequestSchema = object({
  customerNumber: customerNumberField(),
});
export type LinkRequest = InferType<typeof linkRequestSchema>;

/** The reply of GET /account and POST /account/customer-number. */
export const accountSchema = object({
  id: idField().required(),
  email: string().required(),
  /** As the provider writes it. Null, like the postcode, until linked. */
  customerNumber: string().nullable().defined(),
  postcode: string().nullable().defined(),
  signedInAt: instantField().required(),
});
export type Account = InferType<typeof accountSchema>;
