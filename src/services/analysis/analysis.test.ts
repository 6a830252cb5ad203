import { analysisRunSchema } from '../../../contract/analysis';
import { PROBLEM_CODES } from '../../../contract/problems';
import { startWorld } from '../../../testing/world';
import { createServices } from '..';
import { provider } from '../../config/provider';
import { describeProblem } from './problems';

let world;
beforeAll(async () => (world = await startWorld()));
afterAll(() => world.close());

const MARKS = { pass: '+', fail: 'x', skipped: '-' };
const marksOf = run =>
  run.checks
    .map(c => (c.result === 'pass' && c.problemCode ? '!' : MARKS[c.result]))
    .join('');

/** A phone that has seen its home healthy once, and now meets the faults. */
async function appWith(faults, options) {
  const home = await world.reset(options);
  const { services } = await world.launchApp();
  await services.analysis.run();
  await home.setFaults(faults);
  return services;
}
const analyse = async (faults, options) =>
  (await appWith(faults, options)).analysis.run();

// Marks, in the order of the checks: + pass, ! warning, x fail, - skipped.
// prettier-ignore
const ROWS = [
  // faults                            marks     overall       cause
  [[],                                 '++++++', 'ok',         null],
  [['no_wifi'],                        'x----+', 'fault',      'no_wifi'],
  [['wifi_no_address'],                'x----+', 'fault',      'wifi_no_address'],
  [['weak_signal'],                    '!+++++', 'warning',    'weak_signal'],
  [['permission_denied'],              '---+++', 'incomplete', 'permission_denied'],
  [['router_not_found'],               '+x-+++', 'fault',      'router_not_found'],
  [['other_router'],                   '+!++++', 'warning',    'other_router'],
  [['router_slow'],                    '+!!+++', 'warning',    'router_slow'],
  [['line_down'],                      '++x--+', 'fault',      'line_down'],
  [['line_syncing'],                   '++x--+', 'fault',      'line_syncing'],
  [['line_unreadable'],                '++-+++', 'incomplete', 'line_unreadable'],
  [['line_marginal'],                  '++!+++', 'warning',    'line_marginal'],
  [['cable_break'],                    '++x--+', 'fault',      'cable_break'],
  [['no_session'],                     '+++x-+', 'fault',      'no_session'],
  [['login_rejected'],                 '+++x-+', 'fault',      'login_rejected'],
  [['account_blocked'],                '+++x-+', 'fault',      'account_blocked'],
  [['old_login_error'],                '++++++', 'ok',         null],
  [['captive_portal'],                 '+++x-+', 'fault',      'captive_portal'],
  [['portal_page'],                    '+++x-+', 'fault',      'captive_portal'],
  [['no_route'],                       '+++x-+', 'fault',      'no_route'],
  [['provider_down'],                  '+++x-x', 'fault',      'no_route'],
  [['large_transfers_stall'],          '+++x-+', 'fault',      'large_transfers_stall'],
  [['slow_internet'],                  '+++!+!', 'warning',    'slow_internet'],
  [['dns_failed'],                     '++++x+', 'fault',      'dns_failed'],
  [['dns_hijacked'],                   '++++x+', 'fault',      'dns_hijacked'],
  [['dns_slow'],                       '++++!+', 'warning',    'dns_slow'],
  [['outage'],                         '+++++x', 'fault',      'outage'],
  [['local_outage'],                   '+++++-', 'incomplete', null],
  [['phone_outage'],                   '++++++', 'ok',         null],
  [['status_unreachable'],             '+++++x', 'fault',      'status_unreachable'],
  [['status_slow'],                    '+++++!', 'warning',    'status_slow'],
  [['outage', 'no_session'],           '+++x-x', 'fault',      'outage'],
  [['router_not_found', 'no_route'],   '+x-x-+', 'fault',      'no_route'],
  [['line_unreadable', 'line_down'],   '++-x-+', 'fault',      'no_route'],
  [['old_login_error', 'no_route'],    '+++x-+', 'fault',      'no_route'],
];

test.each(ROWS)('%j gives %s', async (faults, marks, overall, cause) => {
  const run = await analyse(faults);
  expect([marksOf(run), run.overall, run.cause]).toEqual([
    marks,
    overall,
    cause,
  ]);
  expect(analysisRunSchema.isValidSync(run, { strict: true })).toBe(true);
});

test('every problem has a row', () => {
  expect(ROWS.map(row => row[3])).toEqual(
    expect.arrayContaining([...PROBLEM_CODES]),
  );
});

describe.each([
  ['android', true],
  ['android', false],
  ['ios', true],
  ['ios', false],
])('on %s, mobile data %s', (platform, mobileData) => {
  test.each([
    'line_down',
    'no_session',
    'no_route',
    'dns_failed',
    'dns_hijacked',
    'permission_denied',
    'weak_signal',
  ])('%s is the cause', async fault => {
    const run = await analyse([fault], { phone: { platform, mobileData } });
    expect(run.cause).toBe(fault);
  });
});

test.each([
  ['dsl', 'line_down'],
  ['cable', 'line_down_cable'],
  ['fibre', 'line_down_fibre'],
  ['modem', 'line_down_modem'],
])(
  'a %s router passes, and has its own instruction when down',
  async (kind, id) => {
    const { analysis } = await appWith(['line_down'], { router: { kind } });
    expect(analysis.history.get()[0].overall).toBe('ok');
    const run = await analysis.run();
    expect(describeProblem(run.cause, run).instructionId).toBe(id);
  },
);

test('a status-only router is read, but offered no fix', async () => {
  const run = await analyse(['no_session'], { router: { kind: 'igd_only' } });
  expect(describeProblem(run.cause, run)).toMatchObject({
    code: 'no_session',
    autoFixId: null,
  });
});

test('a line cut behind a modem points to the modem’s lights', async () => {
  const run = await analyse(['modem_line_cut']);
  expect(describeProblem(run.cause, run).instructionId).toBe('modem_lights');
  expect(run.checks[2].detail).toMatch(/cannot be seen/);
});

test('a cable break names the distance and gets no fix', async () => {
  const run = await analyse(['cable_break']);
  expect(run.checks[2].detail).toContain('120 m');
  expect(describeProblem(run.cause, run).autoFixId).toBeNull();
});

test.each(['hangs', 'drops', 'html', 'broken_xml', 'wrong_shape', 'oversized'])(
  'a router that misbehaves (%s) is unreadable, not a line fault',
  async how => {
    expect(marksOf(await analyse([`router_${how}`]))).toBe('++-+++');
  },
);

test.each([
  'hangs',
  'drops',
  'html',
  'broken_json',
  'wrong_shape',
  'oversized',
])(
  'a server that misbehaves (%s) is never OK and never an outage',
  async how => {
    const run = await analyse([`server_${how}`]);
    expect(run.overall).toBe('fault');
    expect(run.checks[5].problemCode).toBe('status_unreachable');
  },
);

test.each([
  ['10115', 'outage'],
  ['80331', null],
])('an outage in 10115, seen from %s', async (postcode, cause) => {
  const { analysis } = await appWith(['local_outage']);
  expect((await analysis.run()).facts.postcodeNeeded).toBe(true);
  await analysis.postcode.set(postcode);
  expect(await analysis.run()).toMatchObject({
    cause,
    overall: cause ? 'fault' : 'ok',
  });
});

test('on a confirmed home WiFi a missing router is skipped, also after a restart', async () => {
  await (await appWith(['router_not_found'])).analysis.confirmHomeWifi();
  const run = await (await world.launchApp()).services.analysis.run();
  expect([marksOf(run), run.overall]).toEqual(['+--+++', 'incomplete']);
});

test('a refused location skips the local checks until the customer does without', async () => {
  const { analysis, permissions } = await appWith([], {
    phone: { location: 'denied' },
  });
  expect(analysis.history.get()[0].overall).toBe('ok');
  await permissions.requestLocation();
  expect(marksOf(await analysis.run())).toBe('---+++');
  await permissions.doWithoutLocation();
  expect((await analysis.run()).overall).toBe('ok');
});

test('a cancelled run blames nothing and is not kept', async () => {
  const { analysis } = await appWith(['no_route']);
  const cancel = new AbortController();
  const run = await analysis.run({
    signal: cancel.signal,
    onProgress: ({ checks }) => checks.length === 3 && cancel.abort(),
  });
  expect(run).toBeNull();
  expect(analysis.history.get()).toHaveLength(1);
});

test('a fault shows before the run ends, and replaces an older OK on cancel', async () => {
  const { analysis } = await appWith(['line_down', 'status_unreachable']);
  const cancel = new AbortController();
  await analysis.run({
    signal: cancel.signal,
    onProgress: ({ cause }) => cause && cancel.abort(),
  });
  expect(analysis.history.get()[0]).toMatchObject({
    cause: 'line_down',
    finishedAt: null,
  });
});

/** The analysis on a phone where some requests get another answer. */
async function analyseWhere(faults, isAffected, answer) {
  await appWith(faults);
  const { device } = await world.launchApp();
  const send = async request =>
    isAffected(request.url) ? answer : device.send(request);
  return (await createServices({ ...device, send }, provider)).analysis.run();
}

test.each([
  ['the large probe', /size=large/, '+++--+'],
  ['the probe by name', /\.probe\./, '++++-+'],
])('a busy server on %s is not blamed on the home', async (_, url, marks) => {
  const busy = { failure: null, status: 503, headers: {}, body: '' };
  expect(marksOf(await analyseWhere([], to => url.test(to), busy))).toBe(marks);
});

test.each([
  [[], null],
  [['large_transfers_stall'], 'large_transfers_stall'],
])('with bare addresses blocked, %j gives %s', async (faults, cause) => {
  const run = await analyseWhere(
    faults,
    url => url.startsWith(provider.probeAddressUrl),
    { failure: 'unreachable' },
  );
  expect(run.cause).toBe(cause);
});

test('a silent server is not blamed on the modem', async () => {
  const run = await analyse(['provider_down'], { router: { kind: 'modem' } });
  expect(describeProblem(run.cause, run).instructionId).toBe('no_route');
});

test('a router that has answered at home is missed again', async () => {
  const { analysis } = await appWith(['router_not_found']);
  await analysis.confirmHomeWifi();
  await world.home.setFaults([]);
  await analysis.run();
  await world.home.setFaults(['router_not_found']);
  expect((await analysis.run()).cause).toBe('router_not_found');
});
