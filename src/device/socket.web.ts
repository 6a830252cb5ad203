import { askPhone } from '../../preview/phone/link';
import { type OpenSocket, SOCKET_LOST } from '../services/ports/socket';

let lastKey = 0;

export const openSocket: OpenSocket = ({ url, headers, ...listeners }) => {
  const key = ++lastKey;
  const closing = new AbortController();
  void askPhone('openSocket', { key, url, headers }, closing.signal, text =>
    text === null ? listeners.onOpen() : listeners.onMessage(text),
  ).then(code => {
    if (!closing.signal.aborted) {
      listeners.onClose(code ?? SOCKET_LOST);
    }
  });
  return {
    send: text => askPhone('sendOnSocket', { key, text }),
    close: () => closing.abort(),
  };
};
