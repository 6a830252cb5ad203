import { readDrops } from './drops';

const at = (day, hour, minute = 0) =>
  new Date(2027, 2, day, hour, minute).getTime();
const now = at(10, 20);

function run(time, sessionStart, { line = 'pass', router = null } = {}) {
  const startedAt = new Date(time).toISOString();
  return {
    startedAt,
    finishedAt: startedAt,
    checks: [
      { code: 'router_found', result: 'pass', problemCode: router },
      { code: 'line_sync', result: line, problemCode: null },
    ],
    facts: {
      sessionUptimeSeconds: sessionStart && (time - sessionStart) / 1000,
    },
  };
}

test.each([
  ['a session of a week', [run(now, at(3, 14))], 'steady', /stayed connected/],
  [
    'a nightly reconnect',
    [run(now, at(10, 3))],
    'steady',
    /at night is normal/,
  ],
  [
    'one each night',
    [run(now, at(10, 5, 59)), run(at(9, 20), at(9, 0))],
    'steady',
    /at night/,
  ],
  [
    'one nightly session read twice',
    [run(now, at(10, 3)), run(at(10, 9), at(10, 3) + 9000)],
    'steady',
    /at night/,
  ],
  [
    'two in one night',
    [run(now, at(10, 4)), run(at(10, 2), at(10, 1))],
    'dropped',
    /once/,
  ],
  ['a reconnect at six', [run(now, at(10, 6))], 'dropped', /once/],
  [
    'a drop that only an older run saw',
    [run(now, at(10, 3)), run(at(9, 20), at(9, 15))],
    'dropped',
    /once/,
  ],
  [
    'two drops by day',
    [run(now, at(10, 19)), run(at(10, 12), at(10, 11))],
    'dropped',
    /at least 2 times/,
  ],
  [
    'a failed check',
    [run(now, at(10, 3)), run(at(9, 20), null, { line: 'fail' })],
    'dropped',
    /offline/,
  ],
])('%s', (_name, runs, value, finding) => {
  expect(readDrops({ runs, now })).toEqual({
    value,
    finding: expect.stringMatching(finding),
  });
});

test.each([
  ['no run', []],
  ['no uptime', [run(now, null)]],
  ['a steady reading from hours ago', [run(at(10, 12), at(3, 14))]],
  ['a drop last week', [run(at(2, 12), at(2, 11))]],
  ['someone else’s router', [run(now, at(10, 19), { router: 'other_router' })]],
])('%s settles nothing', (_name, runs) => {
  expect(readDrops({ runs, now })).toEqual({});
});
