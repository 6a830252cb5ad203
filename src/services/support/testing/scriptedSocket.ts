import type {
  Message,
  SendEvent,
  ServerEvent,
} from '../../../../contract/cases';
import type { OpenSocket, SocketRequest } from '../../ports/socket';

/**
 * An in-memory stand-in for the server's socket. It acknowledges each message
 * and answers it with the script's next agent reply.
 */
export function createScriptedSocket(agentReplies: string[] = []) {
  const script = [...agentReplies];
  const lastSeqs = new Map<string, number>();
  let current: SocketRequest | undefined;

  const emitText = (text: string) => current?.onMessage(text);
  const emit = (event: ServerEvent) => emitText(JSON.stringify(event));

  function store(draft: Omit<Message, 'seq' | 'sentAt'>): Message {
    const seq = (lastSeqs.get(draft.caseId) ?? 0) + 1;
    lastSeqs.set(draft.caseId, seq);
    return { ...draft, seq, sentAt: new Date().toISOString() };
  }

  function answer({ caseId, clientId, body }: SendEvent) {
    const message = store({ id: clientId, caseId, from: 'customer', body });
    emit({ type: 'ack', clientId, message });
    const reply = script.shift();
    if (reply !== undefined) {
      const id = `reply-${message.seq}`;
      emit({
        type: 'message',
        ...store({ id, caseId, from: 'agent', body: reply }),
      });
    }
  }

  const openSocket: OpenSocket = request => {
    current = request;
    const whileOpen = (act: () => void) =>
      queueMicrotask(() => current === request && act());
    whileOpen(() => {
      request.onOpen();
      emit({ type: 'catch_up' });
    });
    return {
      send: text => whileOpen(() => answer(JSON.parse(text))),
      close() {
        if (current === request) {
          current = undefined;
        }
      },
    };
  };

  return { openSocket, emitText };
}
