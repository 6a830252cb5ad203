import { object } from 'yup';
import { analysisRunSchema } from '../../contract/analysis';
import {
  analysisSavedSchema,
  caseListSchema,
  caseSchema,
  messagePageSchema,
  messageSchema,
  newCaseSchema,
  newMessageSchema,
} from '../../contract/cases';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { idParams as params } from '../http/schemas';
import type { Session } from '../signIn/sessions';
import { listCases } from './lists';
import { listMessages, pageQuerySchema, sendAsCustomer } from './messages';
import { openCase, saveAnalysis } from './opening';
import { caseNumberField, describeCase } from './replies';
import { getCase, setStatus } from './store';

/** Holds the longest valid case, even with every character escaped. */
const CASE_BODY_LIMIT = 270_000;

const ownCase = (request: { session: Session; params: { id: string } }) => ({
  accountId: request.session.accountId,
  id: request.params.id,
});

export function caseRoutes(app: App, context: Context) {
  const { db } = context;
  const response = { 200: caseSchema };

  app.post(
    '/analyses',
    {
      schema: {
        body: analysisRunSchema,
        response: { 200: analysisSavedSchema },
      },
    },
    async ({ session, body }) => {
      await saveAnalysis(context, session.accountId, body);
      return { id: body.id };
    },
  );

  app.post(
    '/cases',
    { bodyLimit: CASE_BODY_LIMIT, schema: { body: newCaseSchema, response } },
    async ({ session, body }) =>
      describeCase(await openCase(context, session.accountId, body)),
  );

  app.get(
    '/cases',
    {
      schema: {
        querystring: object({ before: caseNumberField() }),
        response: { 200: caseListSchema },
      },
    },
    ({ session: { accountId }, query }) =>
      listCases(db, { accountId }, query.before),
  );

  app.get('/cases/:id', { schema: { params, response } }, async request =>
    describeCase(await getCase(db, ownCase(request))),
  );

  app.post(
    '/cases/:id/close',
    { schema: { params, response } },
    async request =>
      describeCase(await setStatus(context, ownCase(request), 'closed')),
  );

  app.get(
    '/cases/:id/messages',
    {
      schema: {
        params,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    request => listMessages(db, ownCase(request), request.query),
  );

  app.post(
    '/cases/:id/messages',
    {
      schema: {
        params,
        body: newMessageSchema,
        response: { 200: messageSchema },
      },
    },
    request => sendAsCustomer(context, ownCase(request), request.body),
  );
}
