import {
  analysisSavedSchema,
  caseSchema,
  messageSchema,
} from '../../../contract/cases';
import type { AccountService } from '../account/account';
import { ApiError } from '../api/api';
import type { Device } from '../ports';
import type { Cache } from './cache';
import { type CaseSocket, openCaseSocket } from './caseSocket';
import type { Outbox, OutboxItem } from './outbox';
import type { Reader } from './reader';
import { untilItWorks } from './retry';
import { hasArrived } from './view';

interface Parts {
  device: Device;
  serverUrl: string;
  account: Pick<AccountService, 'call' | 'readToken'>;
  cache: Cache;
  reader: Reader;
  outbox: Outbox;
}

export type Session = ReturnType<typeof startSession>;

/** The socket, sending and catching up, for one account and no other. */
export function startSession(accountId: string, parts: Parts) {
  const { device, serverUrl, account, cache, reader, outbox } = parts;
  const ended = new AbortController();
  let socket: CaseSocket | undefined;

  async function sendCase({ newCase, analysis }: OutboxItem) {
    if (analysis) {
      await account.call({
        accountId,
        path: '/analyses',
        body: analysis,
        reply: analysisSavedSchema,
      });
    }
    const opened = await account.call({
      accountId,
      path: '/cases',
      body: newCase,
      reply: caseSchema,
    });
    cache.putCases(accountId, [opened]);
  }

  async function sendMessage(
    { id: clientId, caseId }: OutboxItem,
    body: string,
  ) {
    const message = socket?.isReady()
      ? await socket.send({ type: 'send', caseId, clientId, body })
      : await account.call({
          accountId,
          path: `/cases/${caseId}/messages`,
          body: { clientId, body },
          reply: messageSchema,
        });
    if (!reader.takeMessage(accountId, message)) {
      catchUp();
    }
  }

  const flush = () =>
    outbox.flush(accountId, {
      deliver: item =>
        item.body === null ? sendCase(item) : sendMessage(item, item.body),
      hasArrived: item => hasArrived(cache.read(accountId), item),
    });

  const send = untilItWorks(device, ended.signal, flush);

  const catchUp = untilItWorks(device, ended.signal, async () => {
    await reader.catchUp(accountId);
    send();
  });

  const connect = untilItWorks(device, ended.signal, async forgetFailures => {
    const token = await account.readToken(accountId);
    if (token !== null && !ended.signal.aborted) {
      socket = openCaseSocket({
        device,
        serverUrl,
        token,
        onEvent(event) {
          // Not on opening, or a server that closes at once would get no rest.
          if (event.type === 'heartbeat') {
            forgetFailures();
          }
          if (!reader.takeEvent(accountId, event)) {
            catchUp();
          }
        },
      });
      await socket.closed;
    }
    if (!ended.signal.aborted) {
      // Brings replies where sockets are blocked, and notices a sign-out.
      reader.catchUp(accountId).catch(() => undefined);
    }
    throw new ApiError('unreachable');
  });

  return {
    accountId,
    flush,
    send,
    /** Does not wait to learn that the old socket died with its network. */
    connectNow() {
      socket?.close();
      connect();
      send();
    },
    end() {
      ended.abort();
      socket?.close();
    },
  };
}
