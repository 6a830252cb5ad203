import websocket from '@fastify/websocket';
import { CASES_SOCKET_PATH, MAX_FRAME_BYTES } from '../../contract/cases';
import type { Context } from '../context';
import type { App } from '../http/createApp';
import { Refused } from '../http/refusals';
import { createHub } from './hub';

/** Add it last: the plugin lets every later route accept an upgrade. */
export async function caseSocketRoutes(app: App, context: Context) {
  const hub = createHub(context);
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // `ws` has already begun to close the socket, with the fitting code.
    errorHandler() {},
    async preClose() {
      // Refuses the upgrades that are still being checked.
      app.websocketServer.close();
      hub.close();
    },
  });

  app.route({
    method: 'GET',
    url: CASES_SOCKET_PATH,
    // Its headers mean nothing to a socket, which would hold them in memory.
    helmet: false,
    config: {
      openapi: {
        description:
          'A WebSocket for live case messages. Its frames are JSON: the schemas named `frame.*`.',
        response: { 101: { type: 'null', description: 'The socket is open' } },
      },
    },
    wsHandler: (socket, { session }) => hub.join(socket, session),
    handler() {
      throw new Refused(
        426,
        { code: 'upgrade_required', message: 'Connect with a WebSocket.' },
        { Upgrade: 'websocket' },
      );
    },
  });
}
