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
  await page.mouse.move(195, 400);

  const passed = new Set();
  await expect(async () => {
    const rows = (await helpRows(page)).map(
      row => /Question \d+/.exec(row)?.[0],
    );
    rows.forEach(row => passed.add(row));
    await page.mouse.wheel(0, 400);
    expect(new Set(rows).size).toBe(rows.length);
    expect(passed).toContain(titles.at(-1));
  }).toPass({ intervals: [200] });
  expect([...passed]).toEqual(titles);
});
