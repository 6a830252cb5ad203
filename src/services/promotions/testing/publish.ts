import type { TestServer } from '../../../../server/testing';

export const DAY_MS = 24 * 3600_000;

export const dayIn = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toLocaleDateString('sv');

export const promotion = (id: string, changes = {}) => ({
  id,
  title: `Offer ${id}`,
  body: 'Twice the speed at your present price, for the first six months.',
  imageUrl: `https://www.provider.example/pictures/${id}.png`,
  validUntil: dayIn(30),
  url: `https://www.provider.example/offers/${id}`,
  ...changes,
});

/** Leaves the server with exactly these promotions. */
export async function publish(
  { desk }: TestServer,
  ...promotions: ReturnType<typeof promotion>[]
) {
  const { body } = await desk('GET', '/desk/promotions');
  for (const { id } of body.promotions) {
    await desk('DELETE', `/desk/promotions/${id}`);
  }
  for (const { id, ...fields } of promotions) {
    const { status } = await desk('PUT', `/desk/promotions/${id}`, fields);
    if (status >= 300) {
      throw new Error(`The desk refused promotion ${id}: ${status}`);
    }
  }
}
