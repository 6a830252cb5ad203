import { TEST_SETTINGS } from '../testing';
import { manualClock, openTestDatabase } from '../testing/helpers';
import { createTestStorage } from '../testing/storage';
import { createLimiter } from './limiter';

const limit = { name: 'code', attempts: 3, windowMs: 10_000 };
const clock = manualClock();
let storage, database, limiter;
const newLimiter = () =>
  createLimiter(database.db, clock, TEST_SETTINGS.secretKey);

beforeAll(async () => {
  storage = await createTestStorage();
  database = await openTestDatabase(storage);
  limiter = newLimiter();
});
afterAll(async () => {
  await database.close();
  await storage.remove();
});

async function allowedOf(count, key, which = limit) {
  const limiters = [limiter, newLimiter()];
  const results = await Promise.allSettled(
    Array.from({ length: count }, (_, n) => limiters[n % 2].take(which, key)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test('allows exactly the limit of simultaneous attempts, per key and name', async () => {
  expect(await allowedOf(50, 'a')).toBe(3);
  expect(await allowedOf(5, 'b')).toBe(3);
  expect(await allowedOf(5, 'a', { ...limit, name: 'other' })).toBe(3);
});

test('refused attempts do not prolong the wait', async () => {
  await allowedOf(3, 'waiting');
  clock.advance(9999);
  await expect(limiter.take(limit, 'waiting')).rejects.toMatchObject({
    status: 429,
    headers: { 'Retry-After': '1' },
  });
  clock.advance(1);
  expect(await allowedOf(1, 'waiting')).toBe(1);
  expect(await allowedOf(5, 'waiting')).toBe(2);
});

test('giving back frees one attempt, however many were refused', async () => {
  await allowedOf(6, 'back');
  await limiter.giveBack(limit, 'back');
  expect(await allowedOf(5, 'back')).toBe(1);
});

test('keeps no key readable, and no row past its window', async () => {
  clock.advance(60_000);
  await limiter.take(limit, 'someone@example.org');
  const rows = await database.db.selectFrom('attempts').selectAll().execute();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain('someone');
});
