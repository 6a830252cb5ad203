import { outageStatusSchema } from '../../contract/outage';
import { PROBE_NONCE, PROBE_PATH } from '../../contract/probe';
import { OUTAGE_STATUS_PATH } from '../outages/statusBoard';
import { toJsonSchema } from './describe';

const publicGet = (summary: string, content: object, parameters: object[]) => ({
  get: {
    summary,
    description: 'Answered from memory, also while the database is down.',
    tags: ['public'],
    security: [],
    parameters,
    responses: { 200: { description: summary, content } },
  },
});

/** The two routes that are answered ahead of Fastify, which cannot list them. */
export const directPaths = () => ({
  [OUTAGE_STATUS_PATH]: publicGet(
    'The outages that have started',
    { 'application/json': { schema: toJsonSchema(outageStatusSchema) } },
    [],
  ),
  [PROBE_PATH]: publicGet(
    'Text that holds the nonce',
    { 'text/plain': { schema: { type: 'string' } } },
    [
      {
        in: 'query',
        name: 'nonce',
        required: true,
        schema: { type: 'string', pattern: PROBE_NONCE.source },
      },
      {
        in: 'query',
        name: 'size',
        schema: { type: 'string', enum: ['small', 'large'] },
      },
    ],
  ),
});
