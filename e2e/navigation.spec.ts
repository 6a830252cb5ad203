import { expect, test } from './testing';
import { button, heading, openTab, tap } from './testing/app';

test('tabs that are built in the background leave the router alone', async ({
  page,
  home,
}) => {
  const toRouter = () =>
    home.requests.filter(({ url }) => url.includes(':49000/'));
  await expect(page.getByText('Appearance')).toBeAttached();
  await openTab(page, 'More');
  await openTab(page, 'Help');
  await expect(button(page, /^No internet at all/)).toBeVisible();
  expect(toRouter()).toEqual([]);

  await openTab(page, 'Router');
  await expect.poll(toRouter).not.toEqual([]);
});

test('a covered screen or tab takes no focus, and Back finds its place', async ({
  page,
}) => {
  await openTab(page, 'Help');
  const topic = button(page, /^No dial tone/);
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(topic).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  const place = await topic.boundingBox();
  await topic.click();

  const reached = new Set();
  for (let presses = 0; presses < 20; presses += 1) {
    await page.keyboard.press('Tab');
    reached.add(
      await page.evaluate(
        `document.activeElement.closest('[aria-hidden="true"]') ? 'hidden' : document.activeElement.ariaLabel`,
      ),
    );
  }
  expect(reached).toContain('Back');
  expect(reached).not.toContain('hidden');

  await tap(page, 'Back');
  expect(await topic.boundingBox()).toEqual(place);
  await topic.click();
  await openTab(page, 'Help');
  await expect(heading(page, 'Help')).toBeVisible();
});
