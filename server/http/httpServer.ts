import {
  createServer,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';

/**
 * A public GET that is answered ahead of Fastify, with no hook, log or
 * database, because every customer calls it at once during an outage.
 */
export type DirectRoute = (response: ServerResponse, query: string) => void;

const SHUTDOWN_GRACE_MS = 10_000;

export function createHttpServer(
  directRoutes: Record<string, DirectRoute>,
  otherwise: RequestListener,
) {
  const routes = new Map(Object.entries(directRoutes));
  const limits = {
    headersTimeout: 15_000,
    requestTimeout: 60_000,
    connectionsCheckingInterval: 5000,
    // Longer than the minute for which proxies usually keep a connection.
    keepAliveTimeout: 72_000,
  };
  return createServer(limits, (request, response) => {
    const { method, url = '' } = request;
    const mark = url.indexOf('?');
    const route = routes.get(mark < 0 ? url : url.slice(0, mark));
    if (route && (method === 'GET' || method === 'HEAD')) {
      route(response, mark < 0 ? '' : url.slice(mark + 1));
    } else {
      otherwise(request, response);
    }
  });
}

/** Closes each connection once its request is answered, and all in the end. */
export function drain(server: Server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50).unref();
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  ).unref();
  server.once('close', () => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}
