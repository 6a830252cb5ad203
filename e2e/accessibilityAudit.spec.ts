import { expect, test } from './testing';
import { findBarriers, runAxe, SMALL_PHONE } from './testing/accessibility';
import { heading } from './testing/app';

test('the audit finds planted faults', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await heading(page, 'Your connection').evaluate(title =>
    title.insertAdjacentHTML(
      'afterend',
      `<button style="width: 30px; height: 30px"></button>
      <div dir="auto" style="color: #333">Faint in the dark</div>
      <div dir="auto" style="height: 20px; overflow: hidden">Fixed height</div>
      <div dir="auto" style="width: 90px; overflow-wrap: anywhere">Narrow</div>
      <div dir="auto" style="width: 400px">Wide</div>
      <div dir="auto" style="margin-top: -30px">On top</div>`,
    ),
  );
  const barriers = (await findBarriers(page, 'planted')).join('\n');
  expect(barriers).toMatch(/light: axe button-name/);
  expect(barriers).toMatch(/normal text: small target/);
  expect(barriers).toMatch(/dark: contrast .*: Faint in the dark/);
  expect(barriers).not.toMatch(/light: contrast .*: Faint in the dark/);
  expect(barriers).toMatch(/double text: cut off: Fixed height/);
  expect(barriers).not.toMatch(/normal text: cut off: Fixed height/);
  expect(barriers).toMatch(/double text: broken word "Narrow"/);
  expect(barriers).toMatch(/normal text: scrolls sideways/);
  expect(barriers).toMatch(/normal text: overlaps "On top": Wide/);
});

test.describe('the demo’s control page', () => {
  test.use({ startPath: '/', viewport: { width: 1440, height: 940 } });
  test.slow();

  test('has no barrier that axe knows', async ({ page }) => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      for (const tab of await page.getByRole('tab').all()) {
        await tab.click();
        const topic = `${await tab.textContent()}, ${colorScheme}`;
        expect.soft(await runAxe(page), topic).toEqual([]);
      }
    }
  });
});
