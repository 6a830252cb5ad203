import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { MAX_REPLY_BYTES } from '../src/services/ports/http';
import { sendOverNode } from './nodeHttp';

const answers = {
  '/echo': (request, reply) => request.pipe(reply),
  '/redirect': (_, reply) => reply.writeHead(302, { Location: '/echo' }).end(),
  '/full': (_, reply) => reply.end('.'.repeat(MAX_REPLY_BYTES)),
  '/overfull': (_, reply) => reply.write('.'.repeat(MAX_REPLY_BYTES + 1)),
  '/stall': (_, reply) => reply.write('.'),
  '/cut': (_, reply) => reply.write('.', () => reply.destroy()),
};
const server = createServer((request, reply) =>
  answers[request.url](request, reply),
);
const urlOf = (path, host = '127.0.0.1') =>
  `http://${host}:${server.address().port}${path}`;
const send = (path, options = {}) =>
  sendOverNode({ url: urlOf(path), via: 'any', ...options });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

test.each([
  ['/echo', { method: 'POST', body: 'Grüße' }, { body: 'Grüße' }],
  ['/redirect', {}, { status: 302, headers: { location: '/echo' } }],
  ['/full', {}, { failure: null }],
  ['/overfull', {}, { failure: 'too_large' }],
  ['/stall', { timeoutMs: 100 }, { failure: 'timeout' }],
  ['/stall', { signal: AbortSignal.abort() }, { failure: 'cancelled' }],
  ['/cut', {}, { failure: 'unreachable' }],
  ['/echo', { url: 'nonsense' }, { failure: 'unreachable' }],
  ['/echo', { headers: { A: 'b\r\nc' } }, { failure: 'unreachable' }],
])('%s with %j gives %j', async (path, options, expected) => {
  expect(await send(path, options)).toMatchObject(expected);
});

test('names are looked up by the system', async () => {
  const url = urlOf('/echo', 'localhost');
  expect(await send('', { url })).toMatchObject({ status: 200 });
});

test('a cancelled request lets the process end', async () => {
  const script = `require('./cli/nodeHttp')
    .sendOverNode({ url: process.argv[1], timeoutMs: 600000, signal: AbortSignal.timeout(200) })
    .then(result => console.log(result.failure))`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', '-e', script, urlOf('/stall')],
    { timeout: 50_000 },
  );
  expect(stdout).toBe('cancelled\n');
});
