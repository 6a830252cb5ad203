import { MAX_PROMOTIONS } from '../../contract/promotions';
import { startTestServer } from '../testing';
import { manualClock, samplePromotion } from '../testing/helpers';

const clock = manualClock(new Date(2030, 2, 31, 23, 59).getTime());
let server;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

const put = (id, changes?) =>
  server.desk('PUT', `/desk/promotions/${id}`, samplePromotion(changes));
const ids = ({ body }) => body.promotions.map(({ id }) => id);
const shown = async () => ids(await server.request('GET', '/promotions'));

test('shows a promotion to the end of its last day, until deleted', async () => {
  expect(await shown()).toEqual([]);
  await put('lasting');
  await put('march', { validUntil: '2030-03-31' });
  await server.restart();
  expect(await shown()).toEqual(['march', 'lasting']);

  clock.advance(60_000);
  expect(await shown()).toEqual(['lasting']);
  expect(ids(await server.desk('GET', '/desk/promotions'))).toHaveLength(2);

  const remove = () => server.desk('DELETE', '/desk/promotions/lasting');
  expect((await remove()).body).toEqual({ deleted: true });
  expect((await remove()).body).toEqual({ deleted: false });
  expect(await shown()).toEqual([]);
});

test.each([
  ['url', 'http://provider.example'],
  ['url', 'intent://provider.example'],
  ['url', 'https://provider.example@other.example'],
  ['url', 'https://provider.example/a b'],
  ['imageUrl', 'data:image/png;base64,AAAA'],
  ['validUntil', '2030-02-30'],
  ['validUntil', '2030-03-31T00:00:00Z'],
  ['id', 'another'],
])('refuses %s %s', async (field, value) => {
  expect((await put('bad', { [field]: value })).body).toMatchObject({
    code: 'invalid',
    field,
  });
});

test('limits their number, and still replaces one', async () => {
  await server.desk('DELETE', '/desk/promotions/march');
  for (let n = 0; n < MAX_PROMOTIONS; n++) {
    await put(`p${n}`);
  }
  expect((await put('more')).body.code).toBe('too_many_promotions');
  expect((await put('p0', { title: 'New' })).status).toBe(200);
  expect(await shown()).toHaveLength(MAX_PROMOTIONS);
});
