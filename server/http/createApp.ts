import helmet from '@fastify/helmet';
import fastify, { type FastifyError, type FastifyReply } from 'fastify';
import type { YupTypeProvider } from 'fastify-type-provider-yup';
import type { AnySchema } from 'yup';
import type { Context } from '../context';
import { accessGuard } from './access';
import { createHttpServer, type DirectRoute, drain } from './httpServer';
import {
  JSON_TYPE,
  notFound,
  refuseConnection,
  Refused,
  serverFault,
  unreadableRequest,
} from './refusals';
import { checkInput, declaredPart } from './schemas';

/** Bytes. A route may set its own `bodyLimit`. */
const BODY_LIMIT = 65_536;

export type App = ReturnType<typeof createFastify>;
type AppContext = Pick<Context, 'settings' | 'log' | 'db' | 'clock'>;

/** Fastify with the rules that hold for every route, and no route yet. */
export async function createApp(
  context: AppContext,
  directRoutes: Record<string, DirectRoute>,
): Promise<App> {
  const app = createFastify(context, directRoutes);
  await app.register(helmet);
  app.removeContentTypeParser('text/plain');

  app.setValidatorCompiler<AnySchema>(({ schema }) => input => {
    try {
      return { value: checkInput(schema, input) };
    } catch (error) {
      if (error instanceof Refused) {
        return { error };
      }
      throw error;
    }
  });
  app.setSerializerCompiler<AnySchema>(
    ({ schema }) =>
      reply =>
        JSON.stringify(declaredPart(schema, reply)),
  );

  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound()));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refused = asRefusal(error);
    if (!refused) {
      context.log.error({ error, route: request.routeOptions.url }, 'failed');
    }
    refuse(reply, refused ?? serverFault());
  });

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.decorateRequest('session');
  app.addHook('onRequest', accessGuard(context));
  app.addHook('onResponse', async (request, reply) => {
    // The route's pattern and never the URL, which holds what the caller typed.
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    context.log.info(line, 'request');
  });
  app.addHook('preClose', async () => drain(app.server));
  return app;
}

function createFastify(
  { settings }: AppContext,
  directRoutes: Record<string, DirectRoute>,
) {
  return fastify({
    serverFactory: handler => createHttpServer(directRoutes, handler),
    bodyLimit: BODY_LIMIT,
    trustProxy: settings.trustProxy ?? false,
    return503OnClosing: false,
    clientErrorHandler: refuseConnection,
    frameworkErrors: (error, _request, reply) =>
      refuse(reply, asRefusal(error) ?? serverFault()),
  }).withTypeProvider<YupTypeProvider>();
}

function asRefusal(error: FastifyError) {
  if (error instanceof Refused) {
    return error;
  }
  const { statusCode = 500 } = error;
  return statusCode < 500 ? unreadableRequest(statusCode) : undefined;
}

function refuse(reply: FastifyReply, { status, headers, body }: Refused) {
  const { raw } = reply.request;
  if (raw.headers.upgrade) {
    // Node has handed this connection over, so none of its timeouts apply.
    reply.raw.once('finish', () => raw.socket.destroySoon());
  }
  reply
    .code(status)
    .headers(headers)
    .type(JSON_TYPE)
    .send(JSON.stringify(body));
}
