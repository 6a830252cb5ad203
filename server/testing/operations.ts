import { OPENAPI_PATH } from '../openapi/routes';
import { jsonClient } from './client';

/** Every route of a running server, named as in `GET /cases/:id`. */
export async function listOperations(url: string) {
  const { body } = await jsonClient(url)('GET', OPENAPI_PATH);
  const paths: Record<string, object> = body.paths;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      operation,
    })),
  );
}
