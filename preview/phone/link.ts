import {
  type CallName,
  type FromTwin,
  type NewsOf,
  PHONE_SOCKET_PATH,
  type PhoneCalls,
  type PhoneEvent,
  type ToTwin,
} from '../protocol';

const socket = new WebSocket(`ws://${location.host}${PHONE_SOCKET_PATH}`);
const waiting = new Map<number, (answer?: unknown) => void>();
const following = new Map<number, (news: unknown) => void>();
const events = new EventTarget();
let lastId = 0;

const settled = new Promise(resolve => {
  socket.addEventListener('open', resolve);
  socket.addEventListener('close', resolve);
});
socket.addEventListener('close', () => waiting.forEach(finish => finish()));
socket.addEventListener('message', ({ data }) => {
  const message: ToTwin = JSON.parse(data);
  if ('event' in message) {
    events.dispatchEvent(new Event(message.event));
  } else if ('news' in message) {
    following.get(message.id)?.(message.news);
  } else {
    waiting.get(message.id)?.(message.answer);
  }
});

const tell = (message: FromTwin) => socket.send(JSON.stringify(message));

/** Undefined when cancelled, or when the simulator has gone. */
export async function askPhone<Name extends CallName>(
  name: Name,
  argument: PhoneCalls[Name][0],
  signal?: AbortSignal,
  onNews?: (news: NewsOf<Name>) => void,
): Promise<PhoneCalls[Name][1] | undefined> {
  await settled;
  if (signal?.aborted || socket.readyState !== WebSocket.OPEN) {
    return undefined;
  }
  const id = ++lastId;
  return new Promise(resolve => {
    const finish = (answer?: unknown) => {
      waiting.delete(id);
      following.delete(id);
      resolve(answer as PhoneCalls[Name][1] | undefined);
    };
    waiting.set(id, finish);
    following.set(id, news => onNews?.(news as NewsOf<Name>));
    signal?.addEventListener('abort', () => {
      tell({ id, name: 'cancel' });
      finish();
    });
    tell({ id, name, argument });
  });
}

export function onPhoneEvent(event: PhoneEvent, listener: () => void) {
  const notify = () => listener();
  events.addEventListener(event, notify);
  return () => events.removeEventListener(event, notify);
}
