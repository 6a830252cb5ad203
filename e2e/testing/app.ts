import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: Name) =>
  page.getByRole('heading', { name, exact: true });

/** The tick or cross of a check or step, such as "Line: failed". */
export const mark = (page: Page, name: Name) =>
  page.getByRole('img', { name, exact: true });

export const tap = (page: Page, name: Name) => button(page, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

/** From Home to the finished summary. */
export async function checkConnection(page: Page) {
  await tap(page, 'Check connection');
  await expect(button(page, 'Check again')).toBeVisible();
}
