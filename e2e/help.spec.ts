import { expect, shot, test } from './testing';

const button = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const openHelp = page => page.getByRole('tab', { name: 'Help' }).click();

async function tap(page, ...names) {
  for (const name of names) {
    await button(page, name).click();
  }
}

async function openTopic(page, title) {
  await openHelp(page);
  await page.getByLabel('Search help').fill(title);
  await tap(page, title);
}

async function checkConnection(page) {
  await tap(page, 'Check connection');
  await expect(button(page, 'Check again')).toBeVisible();
}

test.describe('on a first launch with no network', () => {
  test.use({ homeOptions: { phone: { airplaneMode: true } } });

  test('help works, and feedback reaches the server later', async ({
    page,
    home,
    server,
  }) => {
    await openHelp(page);
    await shot(page, 'help');
    await page.getByRole('radio', { name: 'Phone' }).click();
    await expect(text(page, 'This copy came with the app')).toBeVisible();
    await expect(button(page, 'No internet at all')).toBeHidden();

    await tap(page, 'No dial tone');
    await expect(
      text(page, 'Emergency calls and care alarms need power'),
    ).toBeVisible();
    await tap(page, /^Yes/, /^Yes/, 'Into the wall');
    await expect(
      page.getByRole('img', { name: /socket marked FON 1/ }),
    ).toBeVisible();
    await shot(page, 'help-instruction');
    await tap(page, /^No$/);
    await expect(text(page, 'Support can take it from here')).toBeVisible();
    await shot(page, 'help-feedback');

    const received = async () =>
      (await server.desk('GET', '/desk/feedback')).body.feedback;
    const mine = expect.objectContaining({
      instructionId: 'plug_in_phone',
      helped: false,
    });
    await page.reload();
    await openHelp(page);
    expect(await received()).not.toContainEqual(mine);
    home.phone.update({ airplaneMode: false });
    await expect.poll(received).toContainEqual(mine);
    await page.getByRole('radio', { name: 'Phone' }).click();
    await expect(text(page, 'Last updated')).toBeVisible();
  });
});

test('search forgives spelling, and says what to do when nothing matches', async ({
  page,
}) => {
  await openHelp(page);
  await page.getByLabel('Search help').fill('WLAN pässword');
  await expect(button(page, 'Find or change the WiFi password')).toBeVisible();
  await expect(button(page, 'No internet at all')).toBeHidden();
  await page.getByLabel('Search help').fill('zebra');
  await expect(text(page, 'No topic found')).toBeVisible();
  await shot(page, 'help-no-match');
  await tap(page, 'Show all topics');
  await expect(button(page, 'No internet at all')).toBeVisible();
});

test('questions that the check answered are skipped, and can be reopened', async ({
  page,
  home,
}) => {
  await home.setFaults(['line_down']);
  await checkConnection(page);
  await openTopic(page, 'No internet at all');
  await expect(text(page, 'Check the DSL cable')).toBeVisible();
  await expect(text(page, 'We skipped 4 questions')).toBeVisible();
  await shot(page, 'help-skipped');

  await page.getByRole('link', { name: 'Show what was skipped' }).click();
  await shot(page, 'help-skipped-open');
  await page.getByRole('link', { name: 'Answer this myself' }).last().click();
  await tap(page, 'By a round cable');
  await expect(text(page, 'Check the round TV cable')).toBeVisible();
  await tap(page, /^Back$/);
  await expect(
    text(page, 'How is your router connected to the wall?'),
  ).toBeVisible();
});

test('a check started from a question answers it, and a fix leads on', async ({
  page,
  home,
}) => {
  await home.setFaults(['no_session']);
  await openTopic(page, 'No internet at all');
  await shot(page, 'help-question');
  await tap(page, 'Let the app check');
  await expect(button(page, 'Fix automatically')).toBeVisible();
  await tap(page, /^Back$/);
  await shot(page, 'help-fix');
  await tap(page, 'Reconnect the router');
  await expect(button(page, 'Reconnect now')).toBeVisible();
  await tap(page, 'Not now', 'No, not yet', 'Skip this step', 'Tell Support');
  await expect(text(page, /Restart the router.*Not tried/)).toBeVisible();
});

test('a fix that has just failed is not offered again', async ({
  page,
  home,
}) => {
  home.setSwitches({ stubborn: true });
  await home.setFaults(['no_session']);
  await checkConnection(page);
  await tap(page, 'Fix automatically', 'Reconnect now');
  await page
    .getByLabel('Router password', { exact: true })
    .fill(home.router.state.login.password);
  await tap(page, 'Continue');
  // The reconnect waits 30 s for a session.
  await expect(text(page, 'That did not help.')).toBeVisible({
    timeout: 60_000,
  });
  // This tab was built at launch, long before the fix.
  await page.getByRole('tab', { name: 'Support' }).click();
  await expect(text(page, 'Tried without success: Reconnect')).toBeVisible();

  await page.reload();
  await checkConnection(page);
  await openTopic(page, 'No internet at all');
  await expect(text(page, 'has already been tried')).toBeVisible();
  await expect(button(page, 'Reconnect the router')).toBeHidden();
  await shot(page, 'help-fix-failed');
  await tap(page, 'Continue', 'Skip this step', 'Tell Support');
  await expect(text(page, /Reconnect the router.*Tried earlier/)).toBeVisible();
});

test('a missing band is found and switched back on', async ({ page, home }) => {
  await home.setFaults(['band_off']);
  const { wifi, login } = home.router.state;
  const band = wifi.ghz2.enabled ? 'ghz5' : 'ghz2';
  await openTopic(page, 'Some devices lost the WiFi');
  await tap(page, 'No, or I am not sure', 'Check the WiFi bands');
  await page
    .getByLabel('Router password', { exact: true })
    .fill(login.password);
  await tap(page, 'Continue');
  await expect(text(page, 'Switched off')).toBeVisible();
  await shot(page, 'help-band-off');
  await tap(page, /^Switch on/);
  await expect(text(page, 'Every band is on')).toBeVisible();
  expect(home.router.state.wifi[band].enabled).toBe(true);
  await tap(page, 'Yes, it works');
  await shot(page, 'help-band-on');
});

async function connectedSinceYesterdayAt(page, home, hour) {
  const since = await page.evaluate(
    at => new Date().setHours(at - 24, 30, 0, 0),
    hour,
  );
  home.router.update({ session: { since } });
  await checkConnection(page);
  await openTopic(page, 'The connection keeps dropping');
}

test('a drop by day is found and passed to Support', async ({ page, home }) => {
  await connectedSinceYesterdayAt(page, home, 15);
  await expect(
    text(page, 'Your router reconnected at least once'),
  ).toBeVisible();
  await shot(page, 'help-drops');
  await tap(page, 'No, it happened by itself', /^Yes/, 'Tell Support');
  await expect(
    text(page, /Your router reconnected at least once.*15:(29|30)/),
  ).toBeVisible();
  await shot(page, 'help-to-support');
});

test('the nightly reconnect is no drop', async ({ page, home }) => {
  await connectedSinceYesterdayAt(page, home, 3);
  await expect(text(page, 'One reconnect at night is normal')).toBeVisible();
  await expect(text(page, 'Have you had a drop at a time when')).toBeVisible();
});

test('when other devices work, help leads to VPN and private DNS', async ({
  page,
  home,
}) => {
  await home.setFaults(['phone_dns']);
  await checkConnection(page);
  await openTopic(page, 'Only this phone has no internet');
  await tap(page, 'Yes, other devices work', 'Yes, or I am not sure');
  await expect(text(page, 'Switch off VPN and private DNS')).toBeVisible();
});

test('offline neighbours lead to Support though no outage is declared', async ({
  page,
  home,
}) => {
  await home.setFaults(['line_down']);
  await checkConnection(page);
  await openTopic(page, 'My neighbours are offline too');
  await tap(page, /^No\b/);
  await expect(
    text(page, 'There may be an outage that we do not know of yet'),
  ).toBeVisible();
  await shot(page, 'help-neighbours');
  await tap(page, 'Tell Support');
  await expect(text(page, 'Is there a power cut in your street')).toBeVisible();
});

test('an instruction that helped leads back to a green check', async ({
  page,
  home,
}) => {
  await home.setFaults(['line_down']);
  await checkConnection(page);
  await tap(page, 'Show me what to do');
  await expect(
    page.getByRole('img', { name: /socket marked DSL/ }),
  ).toBeVisible();
  await shot(page, 'instruction');
  await home.setFaults([]);
  await tap(page, /^Yes$/);
  await expect(text(page, 'Thank you')).toBeVisible();
  await tap(page, 'Check again');
  await expect(text(page, 'Your connection is working')).toBeVisible();
});
