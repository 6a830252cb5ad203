import type { Page } from '@playwright/test';
import { button } from './app';

/** Both taps arrive before the app can draw the button as busy. */
export const tapTwice = (page: Page, name: string) =>
  button(page, name).evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
