import { rateSignal } from '../src/services/signal';
import { expect, shot, test } from './testing';
import { button, checkConnection, heading, openTab, tap } from './testing/app';
import { tapTwice } from './testing/tapTwice';

const chartRow = (page, name) => page.getByRole('img', { name });
const link = (page, name) => page.getByRole('link', { name });
const inDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function startSession(page, name = 'Ground floor') {
  await tap(page, 'Optimize WiFi');
  await tap(page, 'New session');
  await page.getByLabel('Session name').fill(name);
  await tapTwice(page, 'Create session');
  await expect(heading(page, name)).toBeVisible();
}

async function addRoom(page, name) {
  await page.getByLabel('Room name').fill(name);
  await tap(page, 'Add room');
  await expect(heading(page, name)).toBeVisible();
}

async function measureRoom(page, home, name, signalDbm) {
  home.phone.update({ signalDbm });
  await addRoom(page, name);
  await tap(page, 'Measure');
  await expect(button(page, 'Measuring…')).toBeVisible();
  await expect(button(page, 'Measuring…')).toBeHidden();
}

const savedData = page => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 9: rooms at −55 and −75 dBm are good and poor, charted, and the second gets advice', async ({
  page,
  home,
}) => {
  await startSession(page);
  await shot(page, 'optimize-no-rooms');
  await measureRoom(page, home, 'Living room', -55);
  await expect(page.getByText('Good', { exact: true })).toBeVisible();
  await expect(page.getByText(/repeater/)).toHaveCount(0);
  await measureRoom(page, home, 'Bedroom', -75);
  await expect(page.getByText('Poor', { exact: true })).toBeVisible();
  await expect(
    chartRow(page, /^Living room: Good\. Signal: -55 dBm\. Download: \d/),
  ).toBeVisible();
  await expect(
    chartRow(page, /^Bedroom: Poor\. Signal: -75 dBm\. Download: \d/),
  ).toBeVisible();
  await expect(page.getByText(/^Add a repeater about halfway/)).toHaveCount(1);
  await link(page, 'How to switch a band on').scrollIntoViewIfNeeded();
  await shot(page, 'optimize-advice');
  await heading(page, 'Ground floor').scrollIntoViewIfNeeded();
  await shot(page, 'optimize-chart');
  await link(page, 'Where to put the router or a repeater').click();
  await expect(heading(page, 'Get a stronger WiFi signal')).toBeVisible();
});

test('acceptance 11: a deleted session and its rooms are gone after a restart', async ({
  page,
  home,
}) => {
  await startSession(page);
  await measureRoom(page, home, 'Cellar', -75);
  await page.reload();
  await tap(page, 'Optimize WiFi');
  await expect(page.getByText('1 room, 1 needs attention')).toBeVisible();
  expect(await savedData(page)).toContain('Cellar');
  await shot(page, 'optimize-sessions');
  await tap(page, /Ground floor/);
  await tap(page, 'Delete session');
  await tap(page, 'Cancel');
  await expect(heading(page, 'Cellar')).toBeVisible();
  await tap(page, 'Delete session');
  await shot(page, 'optimize-delete');
  await inDialog(page, 'Delete').click();
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  await page.reload();
  await tap(page, 'Optimize WiFi');
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  expect(await savedData(page)).not.toMatch(/Cellar|Ground floor/);
  await shot(page, 'optimize-empty');
});

test('a weak signal in the analysis leads to Optimize WiFi', async ({
  page,
  home,
}) => {
  await home.setFaults(['weak_signal']);
  await checkConnection(page);
  await tap(page, 'Show me what to do');
  await tap(page, 'Measure the WiFi in each room');
  await expect(heading(page, 'Find the weak spots')).toBeVisible();
});

test('a failed or abandoned measurement gives no result, and can be retried', async ({
  page,
  home,
}) => {
  await startSession(page);
  await addRoom(page, 'Kitchen');
  await home.setFaults(['no_wifi']);
  await tap(page, 'Measure');
  await expect(page.getByRole('alert')).toContainText('not on WiFi');
  await shot(page, 'optimize-offline');
  await home.setFaults(['line_down']);
  await tap(page, 'Try again');
  await expect(link(page, 'Check the connection')).toBeVisible();
  await shot(page, 'optimize-error');
  await home.setFaults(['no_route']);
  await tap(page, 'Try again');
  await openTab(page, 'Help');
  await openTab(page, 'Home');
  await expect(page.getByText(/The measurement was stopped/)).toBeVisible();
  await expect(chartRow(page, 'Kitchen: Not measured yet')).toBeVisible();
  await home.setFaults([]);
  await tap(page, 'Try again');
  await expect(button(page, 'Measure again')).toBeVisible();
  await tap(page, 'Remove Kitchen');
  await inDialog(page, 'Remove').click();
  await expect(heading(page, 'No rooms yet')).toBeVisible();
});

test('names are checked at the field, and a session ends at 30 rooms', async ({
  page,
}) => {
  await startSession(page);
  await tap(page, 'Rename session');
  await page.getByLabel('Session name').fill(' ');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await shot(page, 'optimize-rename');
  await page.getByLabel('Session name').fill('After the move');
  await tap(page, 'Save');
  await expect(heading(page, 'After the move')).toBeVisible();
  await addRoom(page, 'Hall');
  await page.getByLabel('Room name').fill('hall');
  await tap(page, 'Add room');
  await expect(page.getByRole('alert')).toContainText('already has a room');
  await expect(page.getByLabel('Room name')).toHaveValue('hall');
  for (let number = 2; number <= 30; number += 1) {
    await addRoom(page, `Room ${number}`);
  }
  await expect(page.getByText(/at most 30 rooms/)).toBeVisible();
  await expect(button(page, 'Add room')).toBeHidden();
  await expect(chartRow(page, /Not measured yet/)).toHaveCount(30);
});

test('30 measured rooms are charted, and a slow one leads to the channel instruction', async ({
  page,
}) => {
  const createdAt = new Date().toISOString();
  const rooms = Array.from({ length: 30 }, (_, index) => {
    const rssiDbm = -40 - Math.round(index * 1.5);
    const downMbps = index === 1 ? 12 : 300 - index * 10;
    return {
      id: `room${index}`,
      name: `Room ${index + 1}`,
      measurement: {
        rssiDbm,
        downMbps,
        estimated: false,
        band: '5',
        measuredAt: createdAt,
        rating: rateSignal(rssiDbm),
      },
    };
  });
  const data = [{ id: 'house', name: 'Big house', createdAt, rooms }];
  await page.evaluate(
    saved => localStorage.setItem('storage:measurementSessions', saved),
    JSON.stringify({ format: 1, data }),
  );
  await page.setViewportSize({ width: 320, height: 1100 });
  await page.reload();
  await tap(page, 'Optimize WiFi');
  await tap(page, /Big house/);
  await expect(chartRow(page, /^Room \d+: .* dBm/)).toHaveCount(30);
  await shot(page, 'optimize-30-top');
  await chartRow(page, /^Room 30:/).scrollIntoViewIfNeeded();
  await shot(page, 'optimize-30-end');
  await link(page, 'How to change the channel').click();
  await expect(heading(page, 'Change the WiFi channel')).toBeVisible();
  await shot(page, 'optimize-channel');
});

test.describe('on a small iPhone with a slow line', () => {
  test.use({
    homeOptions: { lineMbps: 8, phone: { platform: 'ios' } },
    viewport: { width: 320, height: 640 },
  });

  test('the signal is an estimate or unknown, and equal rooms point to the line', async ({
    page,
    home,
  }) => {
    const longName = 'Gästezimmer'.repeat(5);
    await startSession(page);
    await measureRoom(page, home, 'Hall', -55);
    await expect(page.getByText(/estimate from your router/)).toBeVisible();
    await home.setFaults(['router_not_found']);
    await measureRoom(page, home, longName, -60);
    await expect(page.getByText(/^Rated by speed/)).toBeVisible();
    await heading(page, longName).scrollIntoViewIfNeeded();
    await shot(page, 'optimize-small-room');
    await expect(
      chartRow(page, 'Hall: Good signal, but slow. Signal: about -55 dBm.'),
    ).toBeVisible();
    const row = chartRow(page, `${longName}: Poor. Signal: Not available.`);
    await row.scrollIntoViewIfNeeded();
    await shot(page, 'optimize-small-chart');
    await expect(page.getByText('Every room is equally slow')).toBeVisible();
    await tap(page, 'Check the line');
    await expect(button(page, 'Check again')).toBeVisible();
  });
});
