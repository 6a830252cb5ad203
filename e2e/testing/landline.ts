import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/testing';
import type { Home } from '../../simulator/home';
import { instantTimings } from '../../simulator/router/state';
import { expect } from '.';
import { field, signIn } from './account';
import { button, heading, openTab, tap } from './app';

interface World {
  page: Page;
  server: TestServer;
  home: Home;
}

export const QUICK_HOME = { router: { timings: instantTimings } };
export const NEVER_REGISTERS = { ...QUICK_HOME, register: async () => false };

export const codeField = (page: Page) => field(page, 'Activation code');

export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

export const sees = (page: Page, title: string | RegExp) =>
  expect(heading(page, title)).toBeVisible();

export const numbersIn = (home: Home) =>
  home.router.state.phone.accounts.map(account => account.number);

export async function openPhoneHelp(page: Page) {
  await openTab(page, 'Help');
  await page.getByRole('radio', { name: 'Phone' }).click();
}

export async function openLandline(page: Page) {
  await openPhoneHelp(page);
  await tap(page, 'Set up or restore');
}

export async function enterRouterPassword(page: Page, home: Home) {
  await page
    .getByLabel('Router password', { exact: true })
    .fill(home.router.state.login.password);
  await tap(page, 'Continue');
}

/** A new customer, signed in and looking at the empty code field. */
export async function reachCode(
  { page, server, home }: World,
  ...rows: Parameters<TestServer['addContract']>
) {
  const contract = await server.addContract(...rows);
  await signIn(page, server, contract);
  await openLandline(page);
  await enterRouterPassword(page, home);
  await expect(codeField(page)).toBeVisible();
  return contract;
}

export async function sendCode(page: Page, code: string) {
  await codeField(page).fill(code);
  await tap(page, 'Activate landline');
}

export async function activate(...args: Parameters<typeof reachCode>) {
  const contract = await reachCode(...args);
  await sendCode(args[0].page, contract.activation_code);
  return contract;
}

export async function passTestCall(page: Page) {
  await tap(page, 'My phone is connected');
  await tap(page, 'My mobile rang');
  await tap(page, 'My landline rang');
  await sees(page, 'Your landline is ready');
  await expect(button(page, 'Skip for now')).toBeHidden();
}

/** Needs `page.clock.install()`. Skips through every wait on the way. */
export const waitOut = (page: Page, title: string) =>
  expect(async () => {
    if (await page.getByRole('progressbar', { name: /left$/ }).isVisible()) {
      await page.clock.fastForward(61_000);
    }
    await expect(heading(page, title)).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
