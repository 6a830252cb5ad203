import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { control } from './control';
import { descriptionPath, documentAt } from './descriptions';
import { Login } from './login';
import { Machine } from './machine';
import { htmlReply, spoil, xmlReply, type Reply } from './replies';
import { servicesOf } from './services';
import { openPorts, readBody } from './sockets';
import { isRunning } from './state';
import type {
  RouterCall,
  RouterOptions,
  RouterRequest,
  SimulatedRouter,
} from './types';

export * from './state';
export type * from './types';

const MAX_CALLS = 1000;
const TICK_MS = 20;

const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value));

export async function startRouter(
  options: RouterOptions = {},
): Promise<SimulatedRouter> {
  const machine = new Machine(options);
  const { state } = machine;
  const login = new Login(state);
  const calls: RouterCall[] = [];
  const unansweredWhileOff = new Set<ServerResponse>();

  machine.onChange(({ type }) => {
    if (type === 'restarted') {
      login.forgetNonces();
      unansweredWhileOff.forEach(response => response.destroy());
    }
  });

  function route({ method, headers, url, body, tls }: RouterRequest): Reply {
    const context = { machine, state, tlsPort, arg: () => '' };
    const document = method === 'GET' && documentAt(url, context);
    if (document) {
      return spoil(xmlReply(200, document), state.faults.description);
    }
    const service = servicesOf(state).find(each => each.controlUrl === url);
    if (method !== 'POST' || !service) {
      return htmlReply(404, '404 Not Found');
    }
    const misbehaviour = state.faults.soap;
    const { reply, call } = control(
      { service, headers, body, tls },
      context,
      login,
    );
    if (calls.push(call) > MAX_CALLS) {
      calls.shift();
    }
    return spoil(reply, misbehaviour);
  }

  async function answer(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<Reply> {
    const body = await readBody(request);
    if (body === null) {
      return htmlReply(413, '413 Request Too Large');
    }
    if (state.faults.replyDelayMs > 0) {
      await sleep(state.faults.replyDelayMs, null, { ref: false });
    }
    machine.settle();
    if (!isRunning(state)) {
      unansweredWhileOff.add(response);
      response.on('close', () => unansweredWhileOff.delete(response));
      return 'hang';
    }
    const { method = '', headers, url = '' } = request;
    const tls = request.socket.localPort === tlsPort;
    return route({ method, headers, url, body, tls });
  }

  const { port, tlsPort, close } = await openPorts((request, response) => {
    answer(request, response).then(
      reply => {
        if (reply === 'drop') {
          response.destroy();
        } else if (reply !== 'hang') {
          response.writeHead(reply.status, {
            ...reply.headers,
            'Content-Length': Buffer.byteLength(reply.body),
            Connection: 'close',
          });
          response.end(reply.body);
        }
      },
      (error: Error) => {
        // A client may leave mid-request. Anything else is a bug, and must show.
        if (request.complete) {
          process.emitWarning(error);
        }
        response.destroy();
      },
    );
  });
  const ticker = setInterval(() => machine.settle(), TICK_MS).unref();

  return {
    port,
    tlsPort,
    get descriptionUrl() {
      const path = descriptionPath(state, state.tr064Enabled ? 'tr064' : 'igd');
      return `http://127.0.0.1:${port}${path}`;
    },
    get state() {
      machine.settle();
      return copy(state);
    },
    get calls() {
      return copy(calls);
    },
    replyTo(request) {
      machine.settle();
      return isRunning(state) ? route(request) : 'hang';
    },
    update: patch => machine.update(patch),
    onChange: listener => machine.onChange(listener),
    pressButton: () =>
      machine.change(() => {
        const { request } = state.secondFactor;
        if (request?.state === 'waitingforauth') {
          request.state = 'authenticated';
        }
      }),
    powerCycle: () => machine.change(() => machine.shutDown(machine.now())),
    factoryReset: () => machine.factoryReset(),
    close() {
      clearInterval(ticker);
      return close();
    },
  };
}
