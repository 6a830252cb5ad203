import swagger, { type FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { sendEventSchema, serverEventSchemas } from '../../contract/cases';
import { refusalSchema } from '../../contract/errors';
import { version } from '../../package.json';
import type { App } from '../http/createApp';
import { describeRoute, toJsonSchema } from './describe';
import { directPaths } from './directPaths';

type Document = FastifyDynamicSwaggerOptions['openapi'];

export const OPENAPI_PATH = '/openapi.json';

const bearer = (description: string) => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

const frameSchemas = () =>
  Object.entries({ send: sendEventSchema, ...serverEventSchemas }).map(
    ([type, schema]) => [`frame.${type}`, toJsonSchema(schema)],
  );

/** Add it first: the document holds the routes that are added later. */
export async function openApiRoutes(app: App) {
  app.addSchema({ $id: 'refusal', ...toJsonSchema(refusalSchema) });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Connection Helper', version },
      paths: directPaths(),
      components: {
        schemas: Object.fromEntries(frameSchemas()),
        securitySchemes: {
          customer: bearer('The token from signing in'),
          desk: bearer('DESK_TOKEN'),
        },
      },
    } as Document,
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform: ({ url, route }) => ({ url, schema: describeRoute(route) }),
  });

  app.get(OPENAPI_PATH, { config: { access: 'public' } }, async () =>
    app.swagger(),
  );
}
