import { object } from 'yup';
import {
  type Account,
  accountSchema,
  customerNumberField,
  emailField,
  linkRequestSchema,
  normalizeCustomerNumber,
  normalizeEmail,
} from '../../contract/account';
import type { Context } from '../context';
import type { ContractRow } from '../contracts/tables';
import type { App } from '../http/createApp';
import { deletedSchema } from '../http/schemas';
import type { Session } from '../signIn/sessions';
import { correctEmail, linkContract, unlinkContract } from './links';
import { findLinkedContract } from './store';

const describeAccount = (
  session: Session,
  contract?: ContractRow,
): Account => ({
  id: session.accountId,
  email: session.email,
  customerNumber: contract?.customerNumber ?? null,
  postcode: contract?.postcode ?? null,
  signedInAt: session.signedInAt.toISOString(),
});

export function accountRoutes(app: App, context: Context) {
  const { db } = context;
  const response = { 200: accountSchema };

  app.get('/account', { schema: { response } }, async ({ session }) =>
    describeAccount(session, await findLinkedContract(db, session.accountId)),
  );

  app.post(
    '/account/customer-number',
    { schema: { body: linkRequestSchema, response } },
    async ({ session, body }) => {
      const id = normalizeCustomerNumber(body.customerNumber);
      return describeAccount(session, await linkContract(context, session, id));
    },
  );

  const config = { access: 'desk' } as const;
  const contractParams = object({ customerNumber: customerNumberField() });

  app.put(
    '/desk/contracts/:customerNumber/email',
    {
      config,
      schema: {
        params: contractParams,
        body: object({ email: emailField() }),
        response: { 200: contractParams.shape({ email: emailField() }) },
      },
    },
    ({ params, body }) =>
      correctEmail(
        db,
        normalizeCustomerNumber(params.customerNumber),
        normalizeEmail(body.email),
      ),
  );

  app.delete(
    '/desk/contracts/:customerNumber/link',
    {
      config,
      schema: {
        params: contractParams,
        response: { 200: deletedSchema },
      },
    },
    async ({ params }) => ({
      deleted: await unlinkContract(
        db,
        normalizeCustomerNumber(params.customerNumber),
      ),
    }),
  );
}
