import { array, object, string } from 'yup';
import { analysisRunSchema } from '../../contract/analysis';
import {
  caseListSchema,
  caseSchema,
  caseStatusField,
  messageBodyField,
  messagePageSchema,
  messageSchema,
} from '../../contract/cases';
import { idField } from '../../contract/fields';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { invalid } from '../http/refusals';
import { wholeNumberText } from '../http/schemas';
import { listCases, listChangedCases } from './lists';
import { addMessage, listMessages, pageQuerySchema } from './messages';
import { findAnalysis } from './opening';
import { caseNumberField, describeCase, parseCaseNumber } from './replies';
import { getCase, setStatus } from './store';

const config = { access: 'desk' } as const;
const params = object({ caseNumber: caseNumberField().required() });

const deskCaseSchema = caseSchema.shape({
  customerNumber: string().required(),
});

const numbered = (request: { params: { caseNumber: string } }) => ({
  number: parseCaseNumber(request.params.caseNumber),
});

export function deskCaseRoutes(app: App, context: Context) {
  const { db } = context;

  app.get(
    '/desk/cases',
    {
      config,
      schema: {
        querystring: object({
          status: caseStatusField(),
          before: caseNumberField(),
          changedAfter: wholeNumberText(Number.MAX_SAFE_INTEGER),
        }),
        response: {
          200: caseListSchema.shape({
            cases: array(deskCaseSchema).required(),
          }),
        },
      },
    },
    async ({ query: { status, before, changedAfter } }) => {
      if (before && changedAfter) {
        throw invalid('Use either "changedAfter" or "before".', 'before');
      }
      return changedAfter
        ? listChangedCases(db, { status }, changedAfter)
        : listCases(db, { status }, before);
    },
  );

  app.get(
    '/desk/cases/:caseNumber',
    {
      config,
      schema: {
        params,
        response: {
          200: deskCaseSchema.shape({
            analysis: analysisRunSchema.nullable().defined(),
          }),
        },
      },
    },
    async request => {
      const row = await getCase(db, numbered(request));
      const { accountId, analysisId } = row;
      const analysis =
        analysisId && (await findAnalysis(db, accountId, analysisId));
      return { ...describeCase(row), analysis: analysis || null };
    },
  );

  app.put(
    '/desk/cases/:caseNumber/status',
    {
      config,
      schema: {
        params,
        body: object({ status: caseStatusField().required() }),
        response: { 200: deskCaseSchema },
      },
    },
    async request =>
      describeCase(
        await setStatus(context, numbered(request), request.body.status),
      ),
  );

  app.get(
    '/desk/cases/:caseNumber/messages',
    {
      config,
      schema: {
        params,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    request => listMessages(db, numbered(request), request.query),
  );

  app.post(
    '/desk/cases/:caseNumber/messages',
    {
      config,
      schema: {
        params,
        body: object({ id: idField().required(), body: messageBodyField() }),
        response: { 200: messageSchema },
      },
    },
    request =>
      addMessage(context, numbered(request), {
        ...request.body,
        sender: 'agent',
      }),
  );
}
