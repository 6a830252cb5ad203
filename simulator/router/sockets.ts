import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { generate } from 'selfsigned';

const MAX_REQUEST_BYTES = 65_536;

let certificate: ReturnType<typeof generate> | undefined;

/** Like a real router's: self-signed, and for a name, never for the address. */
function ownCertificate(): ReturnType<typeof generate> {
  certificate ??= generate([{ name: 'commonName', value: 'router.example' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [{ type: 2, value: 'router.example' }],
      },
    ],
  });
  return certificate;
}

/** Null past the limit. The rest is drained, so that the refusal reaches the client. */
export async function readBody(
  request: http.IncomingMessage,
): Promise<string | null> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of request) {
    size += chunk.length;
    if (size <= MAX_REQUEST_BYTES) {
      chunks.push(chunk);
    }
  }
  return size > MAX_REQUEST_BYTES ? null : Buffer.concat(chunks).toString();
}

export async function openPorts(listener: http.RequestListener) {
  const { private: key, cert } = await ownCertificate();
  const plain = http.createServer(listener);
  const secure = https.createServer({ key, cert }, listener);
  const sockets = new Set<Socket>();

  async function listen(server: http.Server): Promise<number> {
    server.on('connection', socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return (server.address() as AddressInfo).port;
  }

  return {
    port: await listen(plain),
    tlsPort: await listen(secure),
    async close(): Promise<void> {
      const closed = [plain, secure].map(
        server => new Promise(resolve => server.close(resolve)),
      );
      sockets.forEach(socket => socket.destroy());
      await Promise.all(closed);
    },
  };
}
