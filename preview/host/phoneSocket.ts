import { once } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import type { Home } from '../../simulator/home';
import type { CallName, FromTwin, PhoneCalls, ToTwin } from '../protocol';

const INVALID_MESSAGE = 1008;

type Handler<Argument, Answer> = (
  argument: Argument,
  signal: AbortSignal,
  answerEarly: (answer: Answer) => void,
) => Promise<Answer | undefined>;

const cancelled = async (signal: AbortSignal) =>
  signal.aborted || once(signal, 'abort');

function handlersFor(home: Home): {
  [Name in CallName]: Handler<PhoneCalls[Name][0], PhoneCalls[Name][1]>;
} {
  const { phone } = home;
  const { send, network, permissions, system } = phone.ports;
  return {
    send: (request, signal) => send({ ...request, signal }),
    readNetwork: network.read,
    readWifiName: network.readWifiName,
    async bindToWifi(_none, signal, answerEarly) {
      await network.whileBoundToWifi(() => {
        answerEarly(true);
        return cancelled(signal);
      });
      return false;
    },
    async findRouter(_none, signal, answerEarly) {
      network.browseRouters(answerEarly, signal);
      await cancelled(signal);
      return undefined;
    },
    isGranted: permissions.isGranted,
    requestPermission: permissions.request,
    promptToJoin: phone.ports.promptToJoin,
    requestCamera: phone.ports.camera.requestAccess,
    setCamera: async camera => phone.update({ camera }),
    lookAtLabel: async () => phone.label,
    copy: phone.ports.clipboard.copy,
    openAppSettings: system.openAppSettings,
    openWifiSettings: system.openWifiSettings,
    dial: system.dial,
  };
}

/**
 * Serves one page's device twins. They share a socket because a browser keeps
 * only six connections to a host, and many requests may hang at once.
 */
export function servePhone(socket: WebSocket, home: Home) {
  const handlers = new Map(Object.entries(handlersFor(home)));
  const running = new Map<number, AbortController>();
  const tell = (message: ToTwin) => socket.send(JSON.stringify(message));

  async function serve(text: string) {
    const message: FromTwin = JSON.parse(text);
    const { id } = message;
    if (message.name === 'cancel') {
      return running.get(id)?.abort();
    }
    const handle = handlers.get(message.name) as Handler<unknown, unknown>;
    const call = new AbortController();
    const answer = (value: unknown) => tell({ id, answer: value });
    running.set(id, call);
    answer(await handle(message.argument, call.signal, answer));
    running.delete(id);
  }

  const { network, system } = home.phone.ports;
  socket.on('message', data =>
    serve(String(data)).catch(() => socket.close(INVALID_MESSAGE)),
  );
  socket.on(
    'close',
    network.onChange(() => tell({ event: 'network' })),
  );
  socket.on(
    'close',
    system.onForeground(() => tell({ event: 'foreground' })),
  );
  socket.on('close', () => running.forEach(call => call.abort()));
}
