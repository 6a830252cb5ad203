import serveFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyRequest } from 'fastify';
import type { Home } from '../../simulator/home';
import type { Mailbox } from '../../simulator/mailbox';
import { MAX_REPLY_BYTES } from '../../src/services/ports/http';
import { PHONE_SOCKET_PATH } from '../protocol';
import { addControlRoutes } from './controlRoutes';
import { addDeskRoutes } from './deskRoutes';
import { servePhone } from './phoneSocket';

interface PreviewOptions {
  home: Home;
  mailbox: Mailbox;
  /** From `buildPages`. */
  pagesFolder: string;
  port?: number;
}

/** Keeps out other sites that are open in the same browser. */
function isFromOwnPage({ headers: { host = '', origin } }: FastifyRequest) {
  return (
    /^(127\.0\.0\.1|localhost)(:\d+)?$/.test(host) &&
    (origin === undefined || origin === `http://${host}`)
  );
}

export async function startPreview({
  home,
  mailbox,
  pagesFolder,
  port = 0,
}: PreviewOptions) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(websocket, {
    options: { maxPayload: 2 * MAX_REPLY_BYTES },
    // A polite close would wait for pages that no longer answer.
    preClose(done) {
      app.websocketServer.clients.forEach(client => client.terminate());
      app.websocketServer.close(() => done());
    },
  });
  app.addHook('onRequest', async (request, reply) => {
    if (!isFromOwnPage(request)) {
      return reply.code(403).send('The preview answers only its own pages.');
    }
  });
  await app.register(serveFiles, { root: pagesFolder });
  addControlRoutes(app, home, mailbox);
  addDeskRoutes(app, home.desk);
  app.get(PHONE_SOCKET_PATH, { websocket: true }, socket =>
    servePhone(socket, home),
  );
  const address = await app.listen({ host: '127.0.0.1', port });
  // Browsers make passkeys for a name, never for an address.
  const url = address.replace('127.0.0.1', 'localhost');
  return { url, close: () => app.close() };
}
