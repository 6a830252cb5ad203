import { expect, type FrameLocator, type Page } from '@playwright/test';
import type { TestServer } from '../../server/testing';
import { button, openTab, tap } from './app';

interface Contract {
  email: string;
  customer_number: string;
}

/** Also for after a test has emptied the phone. */
export async function passWelcome(app: Page | FrameLocator) {
  await app.getByRole('button', { name: 'Continue without account' }).click();
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export async function askForCode(page: Page, email: string) {
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send code');
  await expect(field(page, 'Six-digit code')).toBeVisible();
}

export async function enterCode(page: Page, code: string) {
  await field(page, 'Six-digit code').fill(code);
  await tap(page, 'Sign in');
}

export async function enterCustomerNumber(page: Page, number: string) {
  await field(page, 'Customer number').fill(number);
  await tap(page, 'Link customer number');
}

/** From the e-mail field, wherever it was opened, until sign-in has closed. */
export async function completeSignIn(
  page: Page,
  server: TestServer,
  { email, customer_number }: Contract,
) {
  await askForCode(page, email);
  await enterCode(page, server.mailedCode(email));
  // An account that was linked before is not asked again.
  const asksForNumber = button(page, 'Link customer number');
  const tabs = page.getByRole('tab', { name: 'Home' });
  await expect(asksForNumber.or(tabs)).toBeVisible();
  if (await asksForNumber.isVisible()) {
    await enterCustomerNumber(page, customer_number);
  }
  await expect(tabs).toBeVisible();
}

export async function openSignIn(page: Page) {
  await openTab(page, 'More');
  await tap(page, /Sign in/);
}

/** Signs a guest in and links the contract, by way of More. Ends on Home. */
export async function signIn(
  page: Page,
  server: TestServer,
  contract: Contract,
) {
  await openSignIn(page);
  await completeSignIn(page, server, contract);
  await openTab(page, 'Home');
}
