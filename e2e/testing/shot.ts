import path from 'node:path';
import type { Page } from '@playwright/test';

const REPAINT_MS = 400;

/** Saves NAME-light.png and NAME-dark.png, when SHOTS_DIR is set. */
export async function shot(page: Page, name: string) {
  const folder = process.env.SHOTS_DIR;
  if (!folder) {
    return;
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(REPAINT_MS);
    await page.screenshot({
      path: path.join(folder, `${name}-${colorScheme}.png`),
    });
  }
}
