import websocket from '@fastify/websocket';
import { CASES_SOCKET_PATH, MAX_FRAME_BYTES } from '../../contract/cases';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { Refused } from '../http/refusals';
import { createHub } from './hub';

/** `ws` has already begun to close the socket, with the fitting code. */
function ignoreError() {}

/** Add it last: the plugin lets every later route accept an upgrade. */
export async function caseSocketRoutes(app: App, context: Context) {
  const hub = createHub(context);
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    async preClose() {
      // Refuses the upgrades that are still being checked.
      app.websocketServer.close();
      hub.close();
    },
  });

  app.route({
    method: 'GET',
    url: CASES_SOCKET_PATH,
    // Its headers mean nothing to a socket.
    helmet: false,
    config: {
      openapi: {
        description:
          'A WebSocket for live case messages. Its frames are JSON: the schemas named `frame.*`.',
        response: { 101: { type: 'null', description: 'The socket is open' } },
      },
    },
    // The unused reply and the plugin's error listener would each keep the whole
    // request in memory for as long as the socket is open.
    async preHandler({ ws, raw }, reply) {
      if (ws) {
        reply.raw.detachSocket(raw.socket);
      }
    },
    wsHandler(socket, { session }) {
      socket.removeAllListeners('error').on('error', ignoreError);
      hub.join(socket, session);
    },
    handler() {
      throw new Refused(
        426,
        { code: 'upgrade_required', message: 'Connect with a WebSocket.' },
        { Upgrade: 'websocket' },
      );
    },
  });
}
