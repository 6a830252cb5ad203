import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { generate } from 'selfsigned';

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
