import { startTestServer } from '../testing';
import { manualClock, sampleFeedback } from '../testing/helpers';
import { FEEDBACK_PER_ADDRESS } from './routes';

const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ clock, trustProxy: ['127.0.0.1'] });
});
afterAll(() => server.close());

const send = (changes, from = '192.0.2.1') =>
  server.request('POST', '/feedback', sampleFeedback(changes), {
    'X-Forwarded-For': from,
  });

async function stored() {
  const all = [];
  for (let query = ''; query !== null;) {
    const { body } = await server.desk('GET', `/desk/feedback${query}`);
    all.push(...body.feedback);
    query = body.next && `?before=${body.next}`;
  }
  return all;
}

test('stores the first answer for an id, once', async () => {
  const replies = await Promise.all(
    [1, 2, 3].map(() => send({ id: 'once', position: 7 })),
  );
  await send({ id: 'once', helped: false });
  expect(replies.map(({ body }) => body)).toEqual(
    Array(3).fill({ id: 'once' }),
  );
  expect((await stored()).filter(({ id }) => id === 'once')).toEqual([
    sampleFeedback({
      id: 'once',
      receivedAt: new Date(clock.now()).toISOString(),
    }),
  ]);
});

test('limits one address for a minute, but not repeats or others', async () => {
  const busy = '192.0.2.2';
  const ids = Array.from(
    { length: FEEDBACK_PER_ADDRESS.attempts },
    (_, n) => `many-${n}`,
  );
  for (const id of ids) {
    await send({ id }, busy);
  }
  const paged = (await stored())
    .map(({ id }) => id)
    .filter(id => id.startsWith('many'));
  expect(paged.reverse()).toEqual(ids);

  const refused = await send({ id: 'late' }, busy);
  expect(refused).toMatchObject({
    status: 429,
    body: { code: 'too_many_attempts' },
  });
  expect(refused.headers.get('Retry-After')).toBe('60');
  expect((await send({ id: ids[0] }, busy)).status).toBe(200);
  expect((await send({ id: 'neighbour' })).status).toBe(200);
  clock.advance(60_000);
  expect((await send({ id: 'late' }, busy)).status).toBe(200);
});

test.each([
  { id: '' },
  { id: 'a\0' },
  { instructionId: "'; drop table feedback" },
  { helped: 'true' },
  { at: 0 },
  { at: '0000-01-01T00:00:00Z' },
  { at: '9999-12-31T23:59:59-10:00' },
])('refuses %j', async changes => {
  expect(await send(changes)).toMatchObject({
    status: 400,
    body: { field: Object.keys(changes)[0] },
  });
});

test('the list needs the desk token and a sound cursor', async () => {
  expect((await server.request('GET', '/desk/feedback')).status).toBe(401);
  expect(
    (await server.desk('GET', `/desk/feedback?before=${'9'.repeat(30)}`))
      .status,
  ).toBe(400);
});
