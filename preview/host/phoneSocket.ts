import { once } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import type { Home } from '../../simulator/home';
import type { Socket } from '../../src/services/ports/socket';
import type {
  CallName,
  FromTwin,
  NewsOf,
  PhoneCalls,
  ToTwin,
} from '../protocol';

const INVALID_MESSAGE = 1008;

type Handler<Argument, Answer, News> = (
  argument: Argument,
  signal: AbortSignal,
  caller: { answerEarly(answer: Answer): void; report(news: News): void },
) => Promise<Answer | undefined>;

const cancelled = async (signal: AbortSignal) =>
  signal.aborted || once(signal, 'abort');

function handlersFor(home: Home): {
  [Name in CallName]: Handler<
    PhoneCalls[Name][0],
    PhoneCalls[Name][1],
    NewsOf<Name>
  >;
} {
  const { phone } = home;
  const { send, network, permissions, system } = phone.ports;
  const sockets = new Map<number, Socket>();
  return {
    send: (request, signal) => send({ ...request, signal }),
    openSocket: ({ key, ...request }, signal, { report }) =>
      new Promise<number | undefined>(onClose => {
        const onOpen = () => report(null);
        sockets.set(
          key,
          phone.ports.openSocket({
            ...request,
            onOpen,
            onMessage: report,
            onClose,
          }),
        );
        signal.addEventListener('abort', () => onClose(undefined));
      }).finally(() => {
        sockets.get(key)?.close();
        sockets.delete(key);
      }),
    sendOnSocket: async ({ key, text }) => sockets.get(key)?.send(text),
    download: (url, signal, { report }) =>
      phone.ports.download({ url, signal, onProgress: report }),
    share: phone.ports.share,
    readNetwork: network.read,
    readWifiName: network.readWifiName,
    async bindToWifi(_none, signal, { answerEarly }) {
      await network.whileBoundToWifi(() => {
        answerEarly(true);
        return cancelled(signal);
      });
      return false;
    },
    async findRouter(_none, signal, { answerEarly }) {
      network.browseRouters(answerEarly, signal);
      await cancelled(signal);
      return undefined;
    },
    isGranted: permissions.isGranted,
    requestPermission: permissions.request,
    promptToJoin: phone.ports.promptToJoin,
    requestCamera: phone.ports.camera.requestAccess,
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
    const handle = handlers.get(message.name) as Handler<
      unknown,
      unknown,
      unknown
    >;
    const call = new AbortController();
    const answer = (value: unknown) => tell({ id, answer: value });
    running.set(id, call);
    answer(
      await handle(message.argument, call.signal, {
        answerEarly: answer,
        report: news => tell({ id, news }),
      }),
    );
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
