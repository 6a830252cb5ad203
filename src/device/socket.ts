import { type OpenSocket, SOCKET_LOST } from '../services/ports/socket';

export const openSocket: OpenSocket = request => {
  const socket = new WebSocket(request.url, null, {
    headers: request.headers ?? {},
  });
  let wanted = true;
  // Android ignores a close that comes while it is still connecting.
  socket.onopen = () => (wanted ? request.onOpen() : socket.close());
  socket.onmessage = ({ data }) => {
    if (wanted && typeof data === 'string') {
      request.onMessage(data);
    }
  };
  socket.onclose = ({ code }) => {
    if (wanted) {
      request.onClose(code || SOCKET_LOST);
    }
  };
  return {
    send(text) {
      if (wanted && socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    close() {
      wanted = false;
      socket.close();
    },
  };
};
