import {
  codeRequestSchema,
  codeSentSchema,
  codeVerificationSchema,
  normalizeEmail,
  normalizeSignInCode,
  sessionSchema,
  signedOutSchema,
} from '../../contract/account';
import { type Limit, TooManyAttempts } from '../attempts/limiter';
import type { Context } from '../context';
import { bearerToken } from '../http/access';
import { clientAddress } from '../http/clientAddress';
import type { App } from '../http/createApp';
import { createMailer } from '../mail';
import { CODE_MINUTES, mailCode, redeemCode } from './codes';
import { endSession } from './sessions';

export const CODES_PER_ADDRESS: Limit = {
  name: 'sign-in codes by address',
  attempts: 300,
  windowMs: 10 * 60_000,
};

const config = { access: 'public' } as const;

async function forgetExpired({ db, clock }: Context) {
  const now = new Date(clock.now());
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}

export function signInRoutes(app: App, context: Context) {
  const sendMail = createMailer(context);

  app.post(
    '/auth/otp/request',
    {
      config,
      schema: { body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    async request => {
      const address = clientAddress(request);
      const email = normalizeEmail(request.body.email);
      await context.limiter.take(CODES_PER_ADDRESS, address);
      await forgetExpired(context);
      await mailCode(context, sendMail, email).catch(async error => {
        // Or one stuck phone would use up the mails of all who share its address.
        if (error instanceof TooManyAttempts) {
          await context.limiter.giveBack(CODES_PER_ADDRESS, address);
        }
        throw error;
      });
      return { validForMinutes: CODE_MINUTES };
    },
  );

  app.post(
    '/auth/otp/verify',
    {
      config,
      schema: {
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => ({
      token: await redeemCode(
        context,
        normalizeEmail(body.email),
        normalizeSignInCode(body.code),
        body.attemptId,
      ),
    }),
  );

  // Public, so that repeating it after a lost reply succeeds too.
  app.post(
    '/auth/sign-out',
    { config, schema: { response: { 200: signedOutSchema } } },
    async request => {
      await endSession(context, bearerToken(request));
      return { signedOut: true };
    },
  );
}
