import { sql } from 'kysely';
import { SOCKET_CLOSE } from '../../contract/cases';
import { startTestServer } from '../testing';
import { openCaseSocket, sampleCase } from '../testing/cases';
import {
  eventually,
  openTestDatabase,
  samplePromotion,
} from '../testing/helpers';
import { startPostgres } from '../testing/postgres';

let postgres, first, second;
beforeAll(async () => {
  postgres = await startPostgres();
  [first, second] = await Promise.all(
    [1, 2].map(() => startTestServer({ databaseUrl: postgres.url })),
  );
});
afterAll(async () => {
  await Promise.all([first?.close(), second?.close()]);
  await postgres?.remove();
});

/** Signed in at the first instance, with a socket at the second. */
async function connected() {
  const customer = await first.addCustomer();
  const { body } = await customer.request('POST', '/cases', sampleCase());
  return {
    ...customer,
    ...(await openCaseSocket(second.url, customer.token)),
    reply: (id, { desk } = first) =>
      desk('POST', `/desk/cases/${body.caseNumber}/messages`, { id, body: id }),
  };
}

test('messages from both instances arrive once and in order', async () => {
  const { reply, send, received, request, closed } = await connected();
  const ids = Array.from({ length: 40 }, (_, n) => `m${n}`);
  ids.forEach(clientId => send({ caseId: 'case-1', clientId, body: 'Hi' }));
  await Promise.all(ids.flatMap(id => [reply(id, first), reply(id, second)]));
  expect((await received(80, 'message')).map(({ seq }) => seq)).toEqual(
    Array.from({ length: 80 }, (_, n) => n + 1),
  );
  await request('POST', '/auth/sign-out');
  expect(await closed).toBe(SOCKET_CLOSE.signedOut);
});

test('a hung query ends in 503 and stops waiting, and the repeat succeeds', async () => {
  const { reply } = await connected();
  const { db, close } = await openTestDatabase(first.settings);
  const hung = await db.transaction().execute(async transaction => {
    await sql`lock table messages`.execute(transaction);
    const refusal = await reply('r');
    await eventually(async () => {
      const waiting = sql`select from pg_locks where not granted`;
      expect((await waiting.execute(transaction)).rows).toEqual([]);
    });
    return refusal;
  });
  await close();
  expect([hung.status, hung.body.code]).toEqual([503, 'database_unavailable']);
  expect((await reply('r')).body.seq).toBe(1);
});

test('an instance that freezes in a transaction loses its locks', async () => {
  const { reply } = await connected();
  const { db, close } = await openTestDatabase(first.settings);
  const frozen = db.transaction().execute(async transaction => {
    await sql`select from cases for update`.execute(transaction);
    await eventually(async () => expect((await reply('r')).status).toBe(200));
  });
  await expect(frozen).rejects.toMatchObject({ status: 503 });
  await close();
  expect((await reply('next')).body.seq).toBe(2);
});

test('after a database restart, sockets catch up or are signed out', async () => {
  const [stays, leaves] = [await connected(), await connected()];
  await first.desk('PUT', '/desk/promotions/p', samplePromotion());
  const promotions = async () =>
    (await second.request('GET', '/promotions')).body.promotions;
  await eventually(async () => expect(await promotions()).toHaveLength(1));
  // Deleted without an event, as if the event had been missed.
  const { id } = (await leaves.request('GET', '/account')).body;
  const { db, close } = await openTestDatabase(first.settings);
  await db.deleteFrom('sessions').where('accountId', '=', id).execute();
  await close();

  await postgres.stop();
  stays.send({ caseId: 'case-1', clientId: 'm', body: 'Hi' });
  expect(await stays.received(1, 'refused')).toMatchObject([
    { clientId: 'm', code: 'database_unavailable' },
  ]);
  expect(await promotions()).toHaveLength(1);

  await postgres.start();
  await stays.received(2, 'catch_up');
  expect(await leaves.closed).toBe(SOCKET_CLOSE.signedOut);
  await stays.reply('r');
  expect(await stays.received(1, 'message')).toMatchObject([{ id: 'r' }]);
});
