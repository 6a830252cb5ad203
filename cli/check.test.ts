import { startRouter } from '../simulator/router';
import { startTestServer } from '../server/testing';
import { spawnCommand } from '../server/testing/process';

const runCli = args => spawnCommand(args).ended;

let server, router;
beforeAll(async () => {
  [server, router] = await Promise.all([startTestServer(), startRouter({})]);
});
afterAll(() => Promise.all([server.close(), router.close()]));

const check = (...more) =>
  runCli([
    'check',
    ...['--router', router.descriptionUrl],
    ...['--server', `${server.url}/`],
    ...['--server-address', server.url],
    ...more,
  ]);

test('--json prints the run with its cause and durations', async () => {
  router.update({ link: 'down' });
  const run = JSON.parse((await check('--json')).stdout);
  expect(run).toMatchObject({ overall: 'fault', cause: 'line_down' });
  expect(run.checks.map(({ result }) => result).join()).toBe(
    'pass,pass,fail,skipped,skipped,pass',
  );
  expect(run.checks[1].durationMs).toBeGreaterThan(0);
  expect((await check()).stdout).toMatch(/Fault: .* \(line_down\)/);
});

test.each([
  [['check'], '--router needs'],
  [['check', '--router', 'http://127.0.0.1:1/x.xml'], '--server needs'],
])('%j has no default address', async (args, message) => {
  const { code, stderr } = await runCli(args);
  expect([code, stderr]).toEqual([2, expect.stringContaining(message)]);
});
