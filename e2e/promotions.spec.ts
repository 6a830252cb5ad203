import {
  DAY_MS,
  dayIn,
  promotion,
  publish,
} from '../src/services/promotions/testing/publish';
import { expect, shot, test } from './testing';
import { button, heading, openTab, tap } from './testing/app';

const FIBRE = promotion('fibre', {
  title: 'Fibre 500 at the price of 250',
  validUntil: dayIn(3),
});
const MESH = promotion('mesh', {
  title: 'WiFi in every room: a <b>repeater</b> free of charge for a year',
  imageUrl: 'https://www.provider.example/missing.png',
});

async function openPromotions(page) {
  await openTab(page, 'More');
  await tap(page, /Promotions/);
}

// The worker's server goes on to other files.
test.afterEach(({ server }) => publish(server));

test('Home shows one promotion, which opens inside the app', async ({
  page,
  server,
}) => {
  await publish(server, FIBRE, MESH);
  await page.reload();
  await expect(button(page, /Valid until/)).toHaveCount(1);
  await shot(page, 'home-promotion');
  await tap(page, /Fibre 500/);
  await expect(
    page.frameLocator('iframe').getByRole('heading', { name: 'Fibre' }),
  ).toBeVisible();
  await shot(page, 'promotion-details');

  await tap(page, 'See all promotions');
  await expect(heading(page, MESH.title)).toBeVisible();
  await expect(button(page, /Fibre 500.*Twice the speed/)).toBeVisible();
  await shot(page, 'promotions');
  await tap(page, 'Back');
  await expect(button(page, 'Check connection')).toBeVisible();
});

test('offline, the saved copy shows with its date, less what has expired', async ({
  page,
  server,
  home,
}) => {
  await publish(server, FIBRE, MESH);
  await page.reload();
  await expect(button(page, /Fibre 500/)).toBeVisible();

  home.phone.update({ airplaneMode: true });
  await page.clock.setSystemTime(Date.now() + 5 * DAY_MS);
  await page.reload();
  await openPromotions(page);
  await expect(page.getByText(/Saved copy from \d+ \w+/)).toBeVisible();
  await expect(button(page, /Valid until/)).toHaveCount(1);
  await shot(page, 'promotions-offline');

  await tap(page, /WiFi in every room/);
  await expect(heading(page, 'The details could not be loaded')).toBeVisible();
  await shot(page, 'promotion-details-offline');
  home.phone.update({ airplaneMode: false });
  await tap(page, 'Try again');
  await expect(page.locator('iframe')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText(/Saved copy/)).toHaveCount(0);
});

test('a failure is not mistaken for having no promotions', async ({
  page,
  home,
}) => {
  await expect(button(page, /Valid until/)).toHaveCount(0);
  await home.setFaults(['server_html']);
  await openPromotions(page);
  await expect(
    heading(page, 'The promotions could not be loaded'),
  ).toBeVisible();
  await shot(page, 'promotions-failed');
  await home.setFaults([]);
  await tap(page, 'Try again');
  await expect(heading(page, 'No promotions right now')).toBeVisible();
  await shot(page, 'promotions-empty');
});
