import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findFaintText, findLayoutFaults, scaleText } from './measurements';

export const SMALL_PHONE = { width: 320, height: 568 };

export async function runAxe(page: Page, rulesOff: string[] = []) {
  const { violations } = await new AxeBuilder({ page })
    // Otherwise each run opens a second tab.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(rulesOff)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `axe ${id}: ${element.slice(0, 160)} ${failureSummary}`;
    }),
  );
}

const repaint = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

async function picture(page: Page, name: string) {
  const folder = process.env.SHOTS_DIR;
  if (folder) {
    await page.screenshot({ path: path.join(folder, `${name}.png`) });
  }
}

/** What is wrong with the screen as it stands, in both themes and text sizes. */
export async function findBarriers(page: Page, name: string) {
  const barriers: string[] = [];
  const note = (setting: string, found: string[]) =>
    barriers.push(...found.map(each => `${setting}: ${each}`));

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await repaint(page);
    // A phone scrolls any scroll view for a screen reader, focusable or not.
    note(colorScheme, await runAxe(page, ['scrollable-region-focusable']));
    note(colorScheme, await page.evaluate(findFaintText));
  }
  note('normal text', await page.evaluate(findLayoutFaults));
  await picture(page, `${name}-normal`);

  // The first pass lets the app rearrange, the second scales what that added.
  await page.evaluate(scaleText, 2);
  await repaint(page);
  await page.evaluate(scaleText, 2);
  note('double text', await page.evaluate(findLayoutFaults));
  await picture(page, `${name}-double`);
  await page.evaluate(scaleText, 1);
  return [...new Set(barriers)];
}

/** Lets the walk go on, so that one run names every barrier. */
export async function audit(page: Page, name: string) {
  expect.soft(await findBarriers(page, name), name).toEqual([]);
}
