import type { FastifyInstance } from 'fastify';
import type { Desk } from '../../simulator/notices';
import { DESK_CASES_PATH } from '../protocol';

const CASE = '/:caseNumber(^C-\\d+$)';
const ROUTES = [
  ['GET', ''],
  ['GET', CASE],
  ['GET', `${CASE}/messages`],
  ['POST', `${CASE}/messages`],
  ['PUT', `${CASE}/status`],
] as const;

/** Passes the desk panel's calls to the server, so the page needs no token. */
export function addDeskRoutes(app: FastifyInstance, desk: Desk) {
  for (const [method, path] of ROUTES) {
    app.route({
      method,
      url: DESK_CASES_PATH + path,
      async handler({ url, body }, reply) {
        const route = url.replace(DESK_CASES_PATH, '/desk/cases');
        const answer = await desk(method, route, body as object | undefined);
        return reply.code(answer.status).send(answer.body);
      },
    });
  }
}
