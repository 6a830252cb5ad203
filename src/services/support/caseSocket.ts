import {
  CASES_SOCKET_PATH,
  HEARTBEAT_MS,
  type Message,
  type SendEvent,
  type ServerEvent,
  serverEventSchemas,
} from '../../../contract/cases';
import { ApiError } from '../api/api';
import type { Device } from '../ports';
import { REQUEST_TIMEOUT_MS } from '../ports/http';

interface Options {
  device: Pick<Device, 'openSocket' | 'clock'>;
  serverUrl: string;
  token: string;
  onEvent(event: ServerEvent): void;
}

export type CaseSocket = ReturnType<typeof openCaseSocket>;

/** As HTTP would answer them, so that `retryable` holds for both ways. */
const PASSING_REFUSALS: Record<string, number | undefined> = {
  too_many_attempts: 429,
  database_unavailable: 503,
  server_error: 500,
};

function errorFor(refusal: Extract<ServerEvent, { type: 'refused' }>) {
  const status = PASSING_REFUSALS[refusal.code] ?? 400;
  return new ApiError(
    status >= 500 ? 'server_error' : 'refused',
    status,
    refusal,
  );
}

/** Null for a newer server's event, and for anything malformed. */
function readEvent(text: string): ServerEvent | null {
  try {
    const event: ServerEvent = JSON.parse(text);
    return serverEventSchemas[event.type].validateSync(event, { strict: true });
  } catch {
    return null;
  }
}

/** One connection. It closes itself when an answer or heartbeat is overdue. */
export function openCaseSocket({ device, serverUrl, token, onEvent }: Options) {
  let ready = false;
  let deadline = new AbortController();
  let awaited: {
    clientId: string;
    resolve(message: Message): void;
    reject(error: ApiError): void;
  } | null = null;
  let reportClosed: () => void;
  const closed = new Promise<void>(resolve => {
    reportClosed = resolve;
  });

  const socket = device.openSocket({
    url: serverUrl.replace(/^http/, 'ws') + CASES_SOCKET_PATH,
    headers: { Authorization: `Bearer ${token}` },
    onOpen() {},
    onMessage(text) {
      const event = readEvent(text);
      if (event) {
        ready = true;
        settleAwaited(event);
        if (!awaited) {
          closeUnlessHeardIn(2 * HEARTBEAT_MS);
        }
        onEvent(event);
      }
    },
    onClose: close,
  });
  closeUnlessHeardIn(2 * REQUEST_TIMEOUT_MS);

  function settleAwaited(event: ServerEvent) {
    if (awaited && 'clientId' in event && event.clientId === awaited.clientId) {
      if (event.type === 'ack') {
        awaited.resolve(event.message);
      } else {
        awaited.reject(errorFor(event));
      }
      awaited = null;
    }
  }

  function closeUnlessHeardIn(ms: number) {
    deadline.abort();
    deadline = new AbortController();
    const { signal } = deadline;
    void device.clock.sleep(ms, signal).then(() => signal.aborted || close());
  }

  function close() {
    ready = false;
    deadline.abort();
    socket.close();
    awaited?.reject(new ApiError('unreachable'));
    awaited = null;
    reportClosed();
  }

  return {
    closed,
    close,
    isReady: () => ready,
    /** One at a time, and only while ready. Resolves with the server's copy. */
    send: (event: SendEvent) =>
      new Promise<Message>((resolve, reject) => {
        awaited = { clientId: event.clientId, resolve, reject };
        closeUnlessHeardIn(REQUEST_TIMEOUT_MS);
        socket.send(JSON.stringify(event));
      }),
  };
}
