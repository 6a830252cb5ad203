import { once } from 'node:events';
import { setTimeout as realDelay } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { REQUEST_TIMEOUT_MS } from '../../src/services/ports/http';
import {
  type Socket,
  SOCKET_LOST,
  type SocketRequest,
} from '../../src/services/ports/socket';
import type { Route } from './route';
import type { Wire } from './wire';

const SWITCHED_PROTOCOLS = 101;
const REPLY_PATIENCE_MS = 2000;
const FOLLOW_UP_MS = 25;

const pathOf = (way: Route) =>
  typeof way === 'string' ? way : `${way.to} over ${way.carrier}`;

/** A real WebSocket, which is lost whenever its way to the server changes. */
export function openSocket(wire: Wire, request: SocketRequest): Socket {
  const url = request.url.replace(/^ws/, 'http');
  const way = wire.route(url, 'any');
  const logEnd = wire.log({ url, via: 'any' });
  const life = new AbortController();
  const ended = AbortSignal.any([life.signal, wire.closing]);
  let socket: WebSocket | undefined;
  let closedByApp = false;

  function lose(code = SOCKET_LOST) {
    if (!ended.aborted) {
      life.abort();
      logEnd('unreachable');
      // Never from inside the change that caused it.
      queueMicrotask(() => closedByApp || request.onClose(code));
    }
  }

  const stopWatching = wire.onChange(() => {
    if (pathOf(wire.route(url, 'any')) !== pathOf(way)) {
      lose();
    }
  });
  ended.addEventListener('abort', () => {
    stopWatching();
    if (closedByApp) {
      socket?.close();
    } else {
      socket?.terminate();
    }
  });

  /** Keeps a clock that skips time from running ahead of the server's answer. */
  function awaitAnswer(from: WebSocket) {
    const answered = new Promise<void>(resolve => {
      const timer = setTimeout(finish, REPLY_PATIENCE_MS).unref();
      from.on('message', finish).on('close', finish);
      function finish() {
        clearTimeout(timer);
        from.off('message', finish).off('close', finish);
        resolve();
      }
    });
    void wire.busyWith(answered.then(() => realDelay(FOLLOW_UP_MS)));
  }

  async function connect() {
    if (way === 'silent') {
      await wire.clock.sleep(REQUEST_TIMEOUT_MS, ended);
    }
    if (typeof way === 'string' || way.to !== 'server') {
      return lose();
    }
    const delayMs = way.lookUpMs + wire.delayOf(way);
    await (delayMs > 0 && wire.clock.sleep(delayMs, ended));
    if (ended.aborted) {
      return;
    }
    socket = new WebSocket(wire.loopbackUrl(url, way), {
      headers: request.headers,
    })
      .on('error', () => lose())
      .on('close', lose)
      .on('open', () => {
        logEnd(SWITCHED_PROTOCOLS);
        request.onOpen();
      })
      .on('message', (data, isBinary) => {
        if (!isBinary && !ended.aborted) {
          request.onMessage(String(data));
        }
      });
    await wire.busyWith(
      once(socket, 'open').then(() => realDelay(FOLLOW_UP_MS)),
    );
  }
  connect().catch(() => lose());

  return {
    send(text) {
      if (socket?.readyState === WebSocket.OPEN) {
        awaitAnswer(socket.setMaxListeners(0));
        socket.send(text);
      }
    },
    close() {
      closedByApp = true;
      logEnd('cancelled');
      life.abort();
    },
  };
}
