import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MAX_REPLY_BYTES } from '../../src/services/ports/http';
import { serveWebsite } from './website';

const send = (type: string, body: string) => (reply: ServerResponse) =>
  reply.writeHead(200, { 'Content-Type': type }).end(body);
const page = (title: string) =>
  send('text/html', `<!doctype html><title>${title}</title><h1>${title}</h1>`);
const json = (body: string) => send('application/json', body);

const answers = {
  portal_redirect: (reply: ServerResponse) =>
    reply.writeHead(302, { Location: 'http://portal.example/login' }).end(),
  portal_page: page('Sign in to use this network'),
  notice_page: page('This address has been blocked'),
  drop: (reply: ServerResponse) => reply.destroy(),
  html: page('Back soon'),
  broken_json: json('{"outage":fal'),
  wrong_shape: json('{"outage":"no","notices":7}'),
  oversized: json(`{"outage":false${' '.repeat(MAX_REPLY_BYTES)}}`),
};

export type Impostor = keyof typeof answers;

/** Serves all that answers in the provider's place, each at `/<its name>`. */
export async function startImpostors() {
  const byPath = new Map(
    Object.entries(answers).map(([name, answer]) => [`/${name}`, answer]),
  );
  const server = createServer((request, reply) => {
    const { url = '' } = request;
    const answer = byPath.get(url) ?? answers.drop;
    request
      .resume()
      .on('end', () =>
        url.startsWith('/website/') ? serveWebsite(url, reply) : answer(reply),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
