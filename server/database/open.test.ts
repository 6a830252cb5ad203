import { sql } from 'kysely';
import { eventually, openTestDatabase, quietLog } from '../testing/helpers';
import { createTestStorage } from '../testing/storage';
import { createMirror } from './mirror';

let storage, database;
beforeEach(async () => {
  storage = await createTestStorage();
  database = await openTestDatabase(storage);
});
afterEach(async () => {
  await database.close();
  await storage.remove();
});

test("events reach their topic's subscribers, and only on commit", async () => {
  const { db, events } = database;
  const heard = [];
  const recorder = name => ({
    onEvent: id => heard.push(`${name}:${id}`),
    onGap() {},
  });
  events.subscribe('cases', {
    onEvent: () => Promise.reject(new Error()),
    onGap() {},
  });
  events.subscribe('cases', recorder('stayed'));
  events.subscribe('cases', recorder('left'))();
  events.subscribe('other', recorder('other'));

  const rolledBack = db.transaction().execute(async transaction => {
    await events.publish(transaction, 'cases', 'undone');
    throw new Error('undo');
  });
  await expect(rolledBack).rejects.toThrow('undo');
  await db
    .transaction()
    .execute(transaction => events.publish(transaction, 'cases', 'a b'));
  await eventually(() => expect(heard).toEqual(['stayed:a b']));
});

test('a mirror keeps its value through a failed read, and tries again', async () => {
  const load = jest
    .fn()
    .mockResolvedValueOnce('old')
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue('new');
  const mirror = await createMirror(
    { events: database.events, log: quietLog },
    'topic',
    load,
  );
  await mirror.refresh();
  expect(mirror.current).toBe('old');
  await eventually(() => expect(mirror.current).toBe('new'));
});

test('refuses data from a later release', async () => {
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00Z')`.execute(
    database.db,
  );
  await database.close();
  database = { close() {} };
  await expect(openTestDatabase(storage)).rejects.toThrow('later release');
});
