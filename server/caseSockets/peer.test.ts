import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import { MAX_UNSENT_BYTES, Peer } from './peer';

test('drops a reader that has fallen behind', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const reader = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const [[socket]] = await Promise.all([
    once(server, 'connection'),
    once(reader, 'open'),
  ]);
  reader.pause();

  const peer = new Peer(socket, { expiresAt: new Date('2999-01-01') }, Date);
  const event = { type: 'message', body: 'x'.repeat(10_000) };
  let mostUnsent = 0;
  for (let n = 0; n < 10_000 && socket.readyState === socket.OPEN; n++) {
    peer.send(event);
    mostUnsent = Math.max(mostUnsent, socket.bufferedAmount);
    await nextTurn();
  }
  const wasDropped = socket.readyState !== socket.OPEN;
  reader.terminate();
  await new Promise(closed => server.close(closed));
  expect(wasDropped).toBe(true);
  expect(mostUnsent).toBeLessThan(MAX_UNSENT_BYTES + 11_000);
});
