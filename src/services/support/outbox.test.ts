import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';
import { startTestServer } from '../../../server/testing';
import { createSimulatedDevice } from '../../../simulator/device';
import { startTestHome } from '../../../testing/testHome';
import { provider } from '../../config/provider';
import { createServices } from '..';
import { eventually, openPlainCase, shownBy } from './testing/customer';
import { unreliablePhone } from './testing/unreliablePhone';

let server, home, customers;
let skippedMs = 0;
let runs = 0;
const seen = { kills: 0, frames: 0, repeats: 0 };

beforeAll(async () => {
  server = await startTestServer({
    clock: { now: () => Date.now() + skippedMs },
  });
  home = await startTestHome(server);
  customers = [await server.addCustomer(), await server.addCustomer()];
});
afterAll(() => home.close().finally(() => server.close()));

const stepOf = (name, max = 0) =>
  fc.record({ name: fc.constant(name), n: fc.nat(max) });
const steps = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: stepOf('write', 3) },
    { weight: 2, arbitrary: stepOf('open') },
    { weight: 3, arbitrary: stepOf('wait', 60) },
    { weight: 3, arbitrary: stepOf('killSoon', 10) },
    { weight: 2, arbitrary: stepOf('loseAnswers', 2) },
    stepOf('loseRequests', 2),
    stepOf('dropSocket'),
    stepOf('airplane', 1),
    stepOf('switchAccount'),
  ),
  { minLength: 15, maxLength: 30 },
);

/** Signs in with the two standing sessions, so that no mail limit is met. */
const withStandingSessions = phone => ({
  ...phone,
  async send(request) {
    if (!request.url.includes('/auth/')) {
      return phone.send(request);
    }
    const { token } = customers[JSON.parse(request.body).code] ?? {};
    const body = JSON.stringify({ token, signedOut: true });
    return { failure: null, status: 200, headers: {}, body };
  },
});

async function play(script) {
  skippedMs += 2 * 3_600_000; // Past the limits that the last run has used.
  const run = `run ${++runs}`;
  const phone = withStandingSessions(createSimulatedDevice(home));
  const mishaps = { killIn: null, lostAnswers: 0, lostRequests: 0, wire: [] };
  /** For each account, what was written. `saved` is false if a kill cut in. */
  const written = [[], []];
  let who = 0;
  let texts = 0;
  let life, app, stop;

  async function launch() {
    stop?.();
    life = unreliablePhone(phone, mishaps);
    app = await createServices(life.device, provider);
    stop = app.support.keepConnected();
  }

  async function signInAs(next) {
    mishaps.killIn = null;
    home.phone.update({ airplaneMode: false });
    await app.account.signOut();
    who = next;
    await app.account.verifyCode(customers[who].contract.email, String(who));
  }

  async function note(list, save) {
    const entry = { text: `${run}, by ${who}, text ${++texts}`, replies: [] };
    list.push(entry);
    await Promise.race([
      life.killed,
      save(entry.text).then(id => Object.assign(entry, { id, saved: true })),
    ]);
  }

  const actions = {
    open: () => note(written[who], text => openPlainCase(app, text)),
    write(n) {
      const open = written[who].filter(({ saved }) => saved);
      const to = open[n % open.length];
      return to
        ? note(to.replies, text => app.support.sendMessage(to.id, text))
        : actions.open();
    },
    wait: delay,
    killSoon: n => (mishaps.killIn = n),
    loseAnswers: n => (mishaps.lostAnswers = n + 1),
    loseRequests: n => (mishaps.lostRequests = n + 1),
    dropSocket: () => life.dropSockets(),
    airplane: n => home.phone.update({ airplaneMode: n === 1 }),
    switchAccount: () => signInAs(1 - who),
  };

  try {
    await launch();
    await signInAs(0);
    for (const { name, n } of script) {
      await actions[name](n);
      if (life.isDead()) {
        seen.kills += 1;
        await launch();
      }
    }
    for (const account of [0, 1]) {
      await signInAs(account);
      const { id } = app.account.current.get();
      await eventually(() =>
        expect(
          app.support.outbox.get().filter(item => item.accountId === id),
        ).toEqual([]),
      );
      await expectDelivered(app, customers[account], run, written[account]);
    }
    const sent = mishaps.wire.map(({ text }) => /text \d+/.exec(text)[0]);
    seen.repeats += sent.length - new Set(sent).size;
    for (const { authorization, text } of mishaps.wire) {
      seen.frames += Number(text.includes('"type":"send"'));
      const author = customers[/by (\d)/.exec(text)[1]];
      expect(authorization).toBe(`Bearer ${author.token}`);
    }
  } finally {
    stop?.();
    life.kill();
  }
}

/** A save that a kill interrupted may or may not have happened. */
const expectedOf = (entries, found) =>
  entries.filter(({ saved, text }) => saved || found.includes(text));

async function expectDelivered(app, { request }, run, written) {
  const cases = (await request('GET', '/cases')).body.cases
    .filter(({ description }) => description.startsWith(`${run},`))
    .reverse();
  const descriptions = cases.map(({ description }) => description);
  const expected = expectedOf(written, descriptions);
  expect(descriptions).toEqual(expected.map(({ text }) => text));

  for (const [index, { id }] of cases.entries()) {
    const { messages } = (await request('GET', `/cases/${id}/messages`)).body;
    const bodies = messages.map(({ body }) => body);
    expect(bodies).toEqual(
      expectedOf(expected[index].replies, bodies).map(({ text }) => text),
    );
    await app.support.openThread(id);
    expect(shownBy(app).thread(id)).toMatchObject(
      bodies.map(body => ({ body, pending: false })),
    );
  }
}

test('under kills, lost acks and reconnects, nothing is lost, doubled, reordered or sent as another account’s', async () => {
  await fc.assert(fc.asyncProperty(steps, play), {
    seed: 20270106,
    numRuns: 30,
    endOnFailure: true,
  });
  expect(Object.values(seen)).not.toContain(0);
}, 240_000);
