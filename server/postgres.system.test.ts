import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { probePath } from '../contract/probe';
import { shippedHelp } from '../contract/help/shipped';
import { FEEDBACK_PER_ADDRESS } from './feedback/routes';
import { startTestServer } from './testing';
import {
  eventually,
  manualClock,
  openTestDatabase,
  sampleFeedback,
  sampleNotice,
} from './testing/helpers';
import { startPostgres } from './testing/postgres';
import { startServerProcess } from './testing/process';

const clock = manualClock(Date.parse(shippedHelp.updatedAt));
let postgres;
let instances = [];
beforeAll(async () => {
  postgres = await startPostgres();
  instances = await Promise.all(
    [1, 2].map(() => startTestServer({ databaseUrl: postgres.url, clock })),
  );
});
afterAll(async () => {
  await Promise.all(instances.map(instance => instance.close()));
  await postgres?.remove();
});

const noticeIds = async ({ request }) =>
  (await request('GET', '/status/outage')).body.notices.map(({ id }) => id);

test("one instance shows the other's notices and help", async () => {
  const [first, second] = instances;
  const updatedAt = new Date(clock.now() + 1000).toISOString();
  await first.desk('PUT', '/desk/outages/shared', sampleNotice());
  await first.desk('PUT', '/desk/help', { ...shippedHelp, updatedAt });
  await eventually(async () => {
    expect(await noticeIds(second)).toContain('shared');
    expect((await second.request('GET', '/help')).body.updatedAt).toBe(
      updatedAt,
    );
  });
});

test('instances share attempt limits', async () => {
  const statuses = [];
  for (let n = 0; n <= FEEDBACK_PER_ADDRESS.attempts; n++) {
    statuses.push(
      (
        await instances[n % 2].request(
          'POST',
          '/feedback',
          sampleFeedback({ id: `f${n}` }),
        )
      ).status,
    );
  }
  expect(statuses.indexOf(429)).toBe(FEEDBACK_PER_ADDRESS.attempts);
});

test('keeps answering while the database is down, and catches up', async () => {
  const [first, second] = instances;
  await first.desk('PUT', '/desk/outages/before', sampleNotice());
  // Written without an event, as if the event had been missed.
  const { db, close } = await openTestDatabase(first.settings);
  const notice = JSON.stringify(sampleNotice({ id: 'missed' }));
  await db.insertInto('outages').values({ id: 'missed', notice }).execute();
  await close();

  await postgres.stop();
  expect(await noticeIds(first)).toContain('before');
  expect(
    (await fetch(first.url + probePath('a'.repeat(16), 'small'))).status,
  ).toBe(200);
  expect((await first.request('GET', '/help')).status).toBe(200);
  expect((await first.request('GET', '/health')).status).toBe(503);
  expect(
    (await first.desk('PUT', '/desk/outages/lost', sampleNotice())).body.code,
  ).toBe('database_unavailable');
  await expect(startTestServer({ databaseUrl: postgres.url })).rejects.toThrow(
    'Cannot connect to DATABASE_URL',
  );

  await postgres.start();
  await eventually(async () =>
    expect(await noticeIds(second)).toContain('missed'),
  );
  expect((await first.request('GET', '/health')).status).toBe(200);
  await first.desk('PUT', '/desk/outages/after', sampleNotice());
  await eventually(async () =>
    expect(await noticeIds(second)).toContain('after'),
  );
});

/** Stands between server and database, like a network that can go silent. */
async function startRelay() {
  const sockets = [];
  let isSilent = false;
  const relay = createServer({ allowHalfOpen: true }, near => {
    const ends = [near];
    if (!isSilent) {
      ends.push(connect(Number(new URL(postgres.url).port), '127.0.0.1'));
      near.pipe(ends[1]).pipe(near);
    }
    sockets.push(...ends.map(end => end.on('error', () => {})));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  return {
    url: Object.assign(new URL(postgres.url), { port }).href,
    goSilent() {
      isSilent = true;
      sockets.forEach(socket => socket.unpipe());
    },
    close() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

test('a silent database holds up neither the outage status nor SIGTERM', async () => {
  const relay = await startRelay();
  const { desk, stop } = await startServerProcess({ DATABASE_URL: relay.url });
  try {
    await desk('PUT', '/desk/outages/silent', sampleNotice());
    relay.goSilent();
    expect((await desk('GET', '/health')).status).toBe(503);
    expect(await noticeIds({ request: desk })).toContain('silent');
    expect(await stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  } finally {
    relay.close();
    await stop('SIGKILL');
  }
});
