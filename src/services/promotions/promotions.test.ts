import { startWorld } from '../../../testing/world';
import { provider } from '../../config/provider';
import { createServices } from '..';
import { stillValid } from './promotions';
import { DAY_MS, dayIn, promotion, publish } from './testing/publish';

let world;
beforeAll(async () => {
  world = await startWorld();
}, 60_000);
beforeEach(() => world.reset());
afterAll(() => world.close());

const launch = async () => (await world.launchApp()).services.promotions;
const shown = ({ copy }, now = Date.now()) =>
  stillValid(copy.get(), now).map(({ id }) => id);

async function launchWith(...published) {
  await publish(world.server, ...published);
  const promotions = await launch();
  expect(await promotions.refresh()).toBe(true);
  return promotions;
}

test('a refresh adds new promotions and drops withdrawn ones', async () => {
  const promotions = await launchWith(promotion('fibre'));
  expect(shown(promotions)).toEqual(['fibre']);
  await publish(world.server, promotion('tv'));
  await promotions.refresh();
  expect(shown(promotions)).toEqual(['tv']);
});

test('a saved promotion lasts to the end of its last day', async () => {
  const validUntil = dayIn(3);
  const promotions = await launchWith(promotion('fibre', { validUntil }));
  const lastMoment = new Date(`${validUntil}T23:59:59.999`).getTime();
  expect(shown(promotions, lastMoment)).toEqual(['fibre']);
  expect(shown(promotions, lastMoment + 1)).toEqual([]);
});

test.each([
  'provider_down',
  'server_hangs',
  'server_html',
  'server_wrong_shape',
])('with %s, a restarted app keeps the copy and its date', async fault => {
  const before = (await launchWith(promotion('fibre'))).copy.get();
  world.home.clock.advance(DAY_MS);
  await world.home.setFaults([fault]);
  const promotions = await launch();
  expect(await promotions.refresh()).toBe(false);
  expect(promotions.copy.get()).toEqual(before);
  expect(promotions.failure.get()).not.toBeNull();

  await world.home.setFaults([]);
  await promotions.refresh();
  expect(promotions.failure.get()).toBeNull();
  expect(promotions.copy.get().fetchedAt > before.fetchedAt).toBe(true);
});

test.each([
  { url: 'http://www.provider.example/offer' },
  { url: 'tel:0900123456' },
  { imageUrl: 'file:///picture.png' },
])('a reply with %j is not taken', async changes => {
  const { device } = await world.launchApp();
  const body = JSON.stringify({ promotions: [promotion('odd', changes)] });
  const send = async () => ({ failure: null, status: 200, headers: {}, body });
  const { promotions } = await createServices({ ...device, send }, provider);
  await promotions.refresh();
  expect(promotions.copy.get()).toBeNull();
  expect(promotions.failure.get()).toMatchObject({ kind: 'bad_reply' });
});
