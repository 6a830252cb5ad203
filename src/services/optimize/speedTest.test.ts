import { testSpeed } from './speedTest';

const STEP_MS = 50;

/** Plays a link in made-up time, for shapes that real sockets cannot repeat. */
function testOn(
  mbpsAt,
  { endsAt = 4700, end = { failure: 'cancelled' } } = {},
) {
  let time = 0;
  async function download({ onProgress, signal }) {
    for (let bytes = 0; time < endsAt && !signal.aborted;) {
      time += STEP_MS;
      bytes += (mbpsAt(time) * 1000 * STEP_MS) / 8;
      if (mbpsAt(time) > 0) {
        onProgress(bytes);
      }
      await new Promise(setImmediate);
    }
    return end;
  }
  const device = { download, clock: { elapsed: () => time } };
  return testSpeed(device, 'https://api.test', new AbortController().signal);
}

const whole = (status, endsAt) => ({ endsAt, end: { failure: null, status } });

test('leaves out the connection set-up and the slow start', async () => {
  const ramp = time => Math.min(100, Math.max(0, (time - 900) / 8));
  expect(await testOn(ramp)).toBe(100);
});

test('measures a link that delivers the whole download early', async () => {
  expect(await testOn(() => 2500, whole(200, 1600))).toBe(2500);
});

test('does not round a trickle down to nothing', async () => {
  expect(await testOn(() => 0.032)).toBe(0.032);
});

// prettier-ignore
test.each([
  ['no byte arrives', () => 0, {}, 'unreachable'],
  ['the first byte is too late', time => (time > 4200 ? 50 : 0), {}, 'cut_off'],
  ['the link goes still', time => (time < 2000 ? 50 : 0), {}, 'cut_off'],
  ['the app was suspended', time => (time > 1300 && time < 3000 ? 0 : 50), {}, 'cut_off'],
  ['the link breaks', () => 50, { endsAt: 2500, end: { failure: 'unreachable' } }, 'cut_off'],
  ['a large page arrives', () => 20, whole(200, 2000), 'intercepted'],
  ['a portal redirects', () => 0, whole(302, 50), 'intercepted'],
  ['a portal asks for a login', () => 1, whole(511, 50), 'intercepted'],
  ['the server is busy', () => 1, whole(503, 50), 'server_busy'],
  ['tests are too frequent', () => 1, whole(429, 50), 'server_busy'],
])('gives no speed when %s', async (_name, link, ending, kind) => {
  await expect(testOn(link, ending)).rejects.toMatchObject({ kind });
});
