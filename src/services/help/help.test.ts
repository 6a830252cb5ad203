import { shippedHelp } from '../../../contract/help/shipped';
import { startTestServer } from '../../../server/testing';
import { createSimulatedDevice } from '../../../simulator/device';
import { startHome } from '../../../simulator/home';
import { createFakeClock } from '../../../testing/fakeClock';
import { provider } from '../../config/provider';
import { createServices } from '..';
import { createApi } from '../api/api';
import { openStorage } from '../storage/storage';
import { FACTS } from './facts';
import { createGuide, justSkipped, notesForSupport, returnTo } from './guide';
import { createHelp } from './help';

let server, home, clock;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  clock = createFakeClock();
  home = await startHome({
    serverUrl: server.url,
    provider,
    desk: server.desk,
    clock,
  });
});
afterEach(() => home.close());

const startApp = (memory?) =>
  createServices(createSimulatedDevice(home, { memory }), provider);
const later = (help, seconds) => ({
  ...help,
  updatedAt: new Date(
    Date.parse(shippedHelp.updatedAt) + seconds * 1000,
  ).toISOString(),
});

describe('guided help', () => {
  const guide = createGuide(shippedHelp.nodes);
  async function checkWith(faults) {
    await home.setFaults(faults);
    const { analysis } = await startApp();
    await analysis.run();
    return { runs: analysis.history.get(), now: clock.now() };
  }

  test('names only facts that exist', () => {
    const named = shippedHelp.nodes.flatMap(node => node.fact ?? []);
    expect(new Set(named)).toEqual(new Set(FACTS.keys()));
  });

  test.each([
    [[], 'no_internet-others'],
    [['outage', 'line_down'], 'no_internet-outage'],
    [['local_outage'], 'no_internet-start'],
    [['status_unreachable'], 'no_internet-start'],
    [['no_wifi'], 'no_internet-join'],
    [['router_not_found'], 'no_internet-wifi'],
    [['line_unreadable'], 'no_internet-light'],
    [['line_down'], 'no_internet-dsl'],
    [['line_syncing'], 'no_internet-syncing'],
    [['cable_break'], 'no_internet-break'],
    [['modem_line_cut'], 'no_internet-behind_modem'],
    [['login_rejected'], 'no_internet-login'],
    [['account_blocked'], 'no_internet-blocked'],
    [['no_route'], 'no_internet-no_route'],
    [['no_session'], 'no_internet-reconnect'],
    [['dns_failed'], 'some_sites_fail-start'],
  ])(
    'after a check with %j, "No internet" opens at %s',
    async (faults, nodeId) => {
      expect(
        guide.start('no_internet-start', await checkWith(faults)).node.id,
      ).toBe(nodeId);
    },
  );

  test('a check older than 15 minutes answers nothing', async () => {
    const { runs, now } = await checkWith(['line_down']);
    const walk = guide.start('no_internet-start', {
      runs,
      now: now + 15 * 60_000 + 1,
    });
    expect(walk.steps).toEqual([]);
  });

  test('a reopened question stays open, and Support hears who answered what', async () => {
    const evidence = await checkWith(['line_down']);
    const skipped = guide.start('no_internet-start', evidence);
    const reopened = returnTo(skipped, justSkipped(skipped).at(-1));
    expect(guide.skipKnown(reopened, evidence).node.id).toBe(
      'no_internet-socket',
    );

    const walk = guide.answer(reopened, reopened.node.answers[1], evidence);
    expect(walk.node.instructionId).toBe('line_down_cable');
    expect(notesForSupport(walk).slice(-2)).toEqual([
      expect.stringMatching(/It is off or red \(from the check\)$/),
      expect.stringMatching(/round cable to a TV socket$/),
    ]);
  });
});

describe('content', () => {
  test('is there on a first launch with no network', async () => {
    await home.setFaults(['provider_down']);
    const { help } = await startApp();
    expect(await help.refresh()).toBe(false);
    expect(help.content.get()).toEqual({ ...shippedHelp, fetchedAt: null });
  });

  test('is replaced by a newer copy, which survives a restart and bad replies', async () => {
    const app = await startApp();
    expect(await app.help.refresh()).toBe(true);
    expect(app.help.content.get().topics).toBe(shippedHelp.topics);

    const [first, ...rest] = shippedHelp.topics;
    const newer = later(
      { ...shippedHelp, topics: [{ ...first, title: 'Newer' }, ...rest] },
      1,
    );
    expect((await server.desk('PUT', '/desk/help', newer)).status).toBe(200);
    await app.help.refresh();

    const { help } = await startApp(app.device.memory);
    for (const fault of ['server_html', 'server_wrong_shape', 'server_hangs']) {
      await home.setFaults([fault]);
      expect(await help.refresh()).toBe(false);
    }
    expect(help.content.get()).toEqual({
      ...newer,
      fetchedAt: app.help.content.get().fetchedAt,
    });
  });

  test('stays the same object until the server changes it, and is never taken unchecked', async () => {
    let published = later(shippedHelp, 1);
    const device = createSimulatedDevice(home);
    const api = createApi(
      async () => ({ status: 200, body: JSON.stringify(published) }),
      '',
    );
    const help = createHelp({
      api,
      device,
      storage: await openStorage(device),
    });
    await help.refresh();
    const first = help.content.get();

    await clock.sleep(60_000);
    expect(await help.refresh()).toBe(true);
    expect(help.content.get().topics).toBe(first.topics);
    expect(help.content.get().fetchedAt).not.toBe(first.fetchedAt);

    const [topic, ...rest] = shippedHelp.topics;
    const retitle = title => {
      published = { ...published, topics: [{ ...topic, title }, ...rest] };
      return help.refresh();
    };
    expect(await retitle(7)).toBe(false);
    expect(help.content.get().topics).toBe(first.topics);
    // A restored database can serve other help under a date that was used.
    expect(await retitle('Corrected')).toBe(true);
    expect(help.content.get().topics[0].title).toBe('Corrected');
  });

  test.each([
    ['older than this release', later(shippedHelp, -1)],
    [
      'without an instruction that this release needs',
      later({ ...shippedHelp, instructions: [] }, 1),
    ],
  ])('ignores a cached copy %s', async (_name, content) => {
    const saved = JSON.stringify({
      format: 1,
      data: { content, fetchedAt: content.updatedAt },
    });
    const { help } = await startApp({
      storage: new Map([['help', saved]]),
      keychain: new Map(),
    });
    expect(help.content.get().updatedAt).toBe(shippedHelp.updatedAt);
  });
});

test('feedback waits through a restart, then arrives once, past one that is refused', async () => {
  const received = async () =>
    (await server.desk('GET', '/desk/feedback')).body.feedback;
  await home.setFaults(['provider_down']);
  const app = await startApp();
  await app.help.giveFeedback('line_down', false);
  await app.help.giveFeedback('line_down', true);
  await app.help.flush();
  expect(await received()).toEqual([]);

  await home.setFaults([]);
  const { help } = await startApp(app.device.memory);
  await Promise.all([help.flush(), help.flush()]);
  expect(await received()).toMatchObject([
    { instructionId: 'line_down', helped: true },
  ]);

  await help.giveFeedback('not an id', true);
  await help.giveFeedback('outage', false);
  await help.flush();
  expect(await received()).toHaveLength(2);
});
