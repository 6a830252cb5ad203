import { shippedHelp } from '../contract/help/shipped';
import { expect, test } from './testing';
import { openTab } from './testing/app';

const titles = Array.from({ length: 60 }, (_, at) => `Question ${at}`);
const helpRows = page =>
  page.getByRole('button', { name: /^Question \d+/ }).allInnerTexts();

async function publish(server, moreTitles) {
  const current = (await server.request('GET', '/help')).body;
  const more = moreTitles.map((title, at) => ({
    ...shippedHelp.topics[0],
    id: `question-${at}`,
    title,
  }));
  const { status } = await server.desk('PUT', '/desk/help', {
    ...shippedHelp,
    updatedAt: new Date(Date.parse(current.updatedAt) + 1000).toISOString(),
    topics: [...shippedHelp.topics, ...more],
  });
  expect(status).toBe(200);
}

/** Gives the rows that were drawn on the way. */
async function scrollTo(page, title) {
  await page.mouse.move(160, 400);

  const passed = new Set();
  await expect(async () => {
    const rows = (await helpRows(page)).map(
      row => /Question \d+/.exec(row)?.[0],
    );
    rows.forEach(row => passed.add(row));
    await page.mouse.wheel(0, 400);
    expect(new Set(rows).size).toBe(rows.length);
    expect(passed).toContain(title);
  }).toPass({ intervals: [200], timeout: 30_000 });
  return [...passed];
}

// Later tests share this server.
test.afterEach(({ server }) => publish(server, []));

test('scrolling a long help list passes every match once, in order', async ({
  page,
  server,
}) => {
  await publish(server, titles);
  await page.reload();
  await openTab(page, 'Help');
  await page.getByLabel('Search help').fill('question');
  expect(await scrollTo(page, titles.at(-1))).toEqual(titles);
});

test('above a keyboard, a long help list still draws only what is near', async ({
  page,
  server,
}) => {
  await publish(server, titles);
  await page.setViewportSize({ width: 320, height: 400 });
  await page.reload();
  await openTab(page, 'Help');
  await page.getByLabel('Search help').fill('question');
  await expect.poll(() => helpRows(page)).not.toEqual([]);
  // Further rows would come in batches, 50 ms apart.
  await page.waitForTimeout(1500);
  expect((await helpRows(page)).length).toBeLessThan(15);
});

test('after a search that shortens the rows, the list still scrolls to its end', async ({
  page,
  server,
}) => {
  const tall = Array.from({ length: 6 }, () => 'Riddle '.repeat(16).trim());
  await publish(server, [...tall, ...titles]);
  await page.setViewportSize({ width: 320, height: 844 });
  await page.reload();
  await openTab(page, 'Help');
  const search = page.getByLabel('Search help');
  await search.fill('riddle question');
  await scrollTo(page, 'Question 1');
  await search.fill('question');
  await scrollTo(page, titles.at(-1));
});
