import { createNetworkLab } from './testing/networkLab';

let lab;
beforeAll(() => (lab = createNetworkLab()).start());
afterEach(() => lab.repair());
afterAll(() => lab.close());

test('healthy', async () => {
  const { checks } = await lab.check();
  // A busy machine may add a warning for slowness, but never a failure.
  expect(checks.map(({ result }) => result)).toEqual(Array(6).fill('pass'));
});

test.each([
  ['line down', 'line_down', () => lab.pullLine()],
  [
    'DNS dead',
    'dns_failed',
    () => lab.drop('provider', 'input', 'th dport 53'),
  ],
  ['DNS hijacked', 'dns_hijacked', () => lab.hijackNames()],
  [
    'all packets lost',
    'no_route',
    () => lab.drop('provider', 'input', 'iifname eth0'),
  ],
  [
    'large packets lost',
    'large_transfers_stall',
    () => lab.drop('router', 'forward', 'meta length > 1200'),
  ],
  [
    'large packets lost on the way out',
    'large_transfers_stall',
    () => lab.drop('router', 'forward', 'iifname lan0 meta length > 1200'),
  ],
  [
    'router silent',
    'router_not_found',
    () => lab.drop('router', 'input', 'tcp dport 5000'),
  ],
])('%s gives %s', async (_, cause, breakIt) => {
  await breakIt();
  expect(await lab.check()).toMatchObject({ overall: 'fault', cause });
});
