import { probePath, probeReply } from '../../contract/probe';
import { startTestServer } from '../testing';
import { rawConnection } from '../testing/helpers';

const nonce = '0123456789abcdef';
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(['small', 'large'])(
  'echoes the nonce in a %s reply that nothing may cache',
  async size => {
    const response = await fetch(server.url + probePath(nonce, size));
    expect(await response.text()).toBe(probeReply(nonce, size));
    expect(response.headers.get('Cache-Control')).toContain('no-store');
    expect(server.logs).toEqual([]);
  },
);

test('takes a padding header and any host name, and closes when asked', async () => {
  const { socket, reply } = rawConnection(server.url);
  socket.write(
    `GET ${probePath(nonce, 'small')} HTTP/1.1\r\nHost: x1.probe.example\r\nX-Padding: ${'.'.repeat(2048)}\r\nConnection: close\r\n\r\n`,
  );
  expect(await reply).toContain(
    `Connection: close\r\n\r\n${probeReply(nonce, 'small')}`,
  );
});

test.each([
  ['', 'nonce'],
  ['?nonce=abc', 'nonce'],
  ['?nonce=%zz', 'nonce'],
  [`?nonce=${nonce}%0A`, 'nonce'],
  [`?nonce=${nonce}<script>`, 'nonce'],
  [`?nonce=${nonce.repeat(5)}`, 'nonce'],
  [`?xnonce=${nonce}`, 'nonce'],
  [`?nonce=${nonce}&size=huge`, 'size'],
])('refuses "%s"', async (query, field) => {
  expect(await server.request('GET', `/probe${query}`)).toMatchObject({
    status: 400,
    body: { code: 'invalid', field },
  });
});
