import fc from 'fast-check';
import { CHECK_CODES, LINE_KINDS } from '../../../contract/analysis';
import { shippedHelp } from '../../../contract/help/shipped';
import { judge } from './judge';
import { describeProblem } from './problems';

/** Mostly healthy, or nearly every sample would fail at the first check. */
const mostly = (healthy, ...others) =>
  fc.oneof(
    { weight: 3, arbitrary: fc.constant(healthy) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );
const recordOr = (fields, ...others) =>
  fc.oneof(
    { weight: 6, arbitrary: fc.record(fields) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );
const timed = value =>
  fc.record({ value, durationMs: mostly(40, 40, 40, 1001, 2500, 4500, 5000) });
const probe = (...more) =>
  timed(mostly('echoed', 'foreign', 'busy', 'failed', 'timeout', ...more));
const notice = (service, ...postcodes) => ({
  service,
  postcodes,
  text: '',
  expectedEndAt: null,
});

const observations = fc.record({
  postcode: fc.constantFrom(null, '10115', '80331'),
  phone: timed(
    fc.record({
      wifi: recordOr(
        {
          address: mostly('10.0.0.5', '169.254.3.4', '10.0.0.6'),
          signalDbm: mostly(-50, null, -70, -71),
        },
        null,
      ),
      missingPermission: mostly(null, null, 'location', 'localNetwork'),
      onConfirmedHomeWifi: fc.boolean(),
    }),
  ),
  router: timed(
    recordOr(
      {
        model: fc.constant('Box'),
        firmware: fc.constant('1'),
        configurable: fc.boolean(),
        isOther: mostly(false, true),
      },
      'not_found',
      'probably_denied',
    ),
  ),
  line: timed(
    recordOr(
      {
        kind: fc.constantFrom(...LINE_KINDS),
        link: mostly('up', 'down', 'syncing'),
        session: mostly('connected', 'connecting', 'disconnected', 'unknown'),
        lastError: fc.constantFrom(null, 'login_rejected', 'account_blocked'),
        noiseMarginDb: mostly(8, null, 3, 2.9),
        cableBreak: fc.constantFrom(null, { metres: null }, { metres: 12 }),
      },
      'unreadable',
    ),
  ),
  estimatedSignalDbm: mostly(null, -55, -80),
  byAddress: probe(),
  large: probe(),
  byName: probe('not_run'),
  status: timed(
    recordOr(
      {
        at: fc.constant(0),
        outage: mostly(false, true, false),
        notices: mostly(
          [],
          [notice('phone')],
          [notice('internet')],
          [notice('internet', '10115')],
        ),
      },
      'unreachable',
    ),
  ),
});

const always = (arbitrary, property) =>
  fc.assert(fc.property(arbitrary, property), { seed: 7, numRuns: 5000 });

test('it is OK only when everything was seen to work', () => {
  let okRuns = 0;
  always(observations, seen => {
    const { overall, checks, cause } = judge(seen);
    expect(checks.map(check => check.code)).toEqual(CHECK_CODES);
    const clean = checks.every(c => c.result === 'pass' && !c.problemCode);
    expect(overall === 'ok').toBe(clean);
    const proven =
      clean &&
      seen.line.value.link === 'up' &&
      seen.byName.value === 'echoed' &&
      seen.byName.durationMs <= 1000 &&
      seen.large.value === 'echoed' &&
      (seen.phone.value.wifi.signalDbm ?? seen.estimatedSignalDbm ?? 0) >=
        -70 &&
      seen.status.value.outage === false &&
      cause === null;
    expect(clean && !proven).toBe(false);
    okRuns += Number(clean);
  });
  expect(okRuns).toBeGreaterThan(20);
});

test('there is an outage exactly when the provider says so, and it leads', () => {
  always(observations, seen => {
    const { outage, notices = [] } = seen.status.value;
    const declared =
      outage === true ||
      notices.some(
        ({ service, postcodes }) =>
          service === 'internet' &&
          (postcodes.length === 0 || postcodes.includes(seen.postcode)),
      );
    const { checks, cause } = judge(seen);
    expect(checks[5].problemCode === 'outage').toBe(declared);
    expect(cause === 'outage').toBe(declared);
  });
});

test('every failure has a problem, and every problem an instruction', () => {
  const instructions = shippedHelp.instructions.map(({ id }) => id);
  always(observations, seen => {
    const run = judge(seen);
    const unexplained = run.checks.filter(({ result, problemCode }) =>
      problemCode
        ? !instructions.includes(
            describeProblem(problemCode, run).instructionId,
          )
        : result === 'fail',
    );
    expect(unexplained).toEqual([]);
  });
});

test('a check that has been shown is never taken back', () => {
  const late = fc.subarray(['line', 'byAddress', 'large', 'byName', 'status']);
  always(fc.tuple(observations, late), ([seen, missing]) => {
    // The line is read only from a router that was allowed and found.
    fc.pre(
      judge(seen).checks[1].result === 'pass' || !missing.includes('line'),
    );
    const early = Object.fromEntries(
      Object.entries(seen).filter(([key]) => !missing.includes(key)),
    );
    const shown = judge(early).checks;
    expect(judge(seen).checks.slice(0, shown.length)).toEqual(shown);
  });
});
