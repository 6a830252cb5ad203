import { CASES_PER_ACCOUNT } from '../server/cases/opening';
import { expect, shot, test } from './testing';
import { completeSignIn, field, signIn } from './testing/account';
import { button, checkConnection, heading, openTab, tap } from './testing/app';
import { activate, text } from './testing/landline';
import { tapTwice } from './testing/tapTwice';

const PENDING = 'Pending: not sent yet';
let replies = 0;

const attachToggle = page =>
  page.getByRole('switch', { name: 'Attach latest analysis' });
const chosenTopic = page => page.getByRole('radio', { checked: true });

async function signInAnew({ page, server }) {
  await signIn(page, server, await server.addContract());
}

async function startCase(page, description) {
  await openTab(page, 'Support');
  await tap(page, 'New case');
  await page.getByRole('radio', { name: 'Internet' }).click();
  await field(page, 'Description').fill(description);
}

/** Waits for the case number, and gives the agent's side of that case. */
async function deskFor({ page, server }) {
  const title = await heading(page, /^Case \S+$/).textContent();
  const path = `/desk/cases/${title.slice('Case '.length)}`;
  const call = async (method, tail = '', body?) =>
    (await server.desk(method, path + tail, body)).body;
  return {
    read: () => call('GET'),
    bodies: async () =>
      (await call('GET', '/messages')).messages.map(({ body }) => body),
    say: body => call('POST', '/messages', { id: `r${++replies}`, body }),
    setStatus: status => call('PUT', '/status', { status }),
  };
}

async function openCase(world, description = 'No internet since noon.') {
  await signInAnew(world);
  await startCase(world.page, description);
  await tap(world.page, 'Send case');
  return deskFor(world);
}

async function reply(page, words) {
  await field(page, 'Your reply').fill(words);
  await tap(page, 'Send');
  await expect(field(page, 'Your reply')).toHaveValue('');
}

test('acceptance 3: a new case attaches the recent analysis and shows its number', async ({
  page,
  server,
}) => {
  await signInAnew({ page, server });
  await checkConnection(page);
  await openTab(page, 'Support');
  await expect(text(page, 'No cases yet')).toBeVisible();
  await shot(page, 'support-empty');
  await tap(page, 'New case');
  await expect(attachToggle(page)).toBeChecked();
  await field(page, 'Description').fill('Slow');
  await field(page, 'Callback number (optional)').fill('12');
  await tap(page, 'Send case');
  await expect(page.getByRole('alert')).toHaveText([
    /topic/,
    /at least 10/,
    /area code/,
  ]);
  await shot(page, 'support-invalid');

  await tap(page, 'Back');
  await tap(page, 'New case');
  await expect(field(page, 'Description')).toHaveValue('Slow');
  await page.getByRole('radio', { name: 'WiFi' }).click();
  await field(page, 'Description').fill('Slow every evening.');
  await field(page, 'Callback number (optional)').fill('030 23125 111');
  await tap(page, 'Send case');
  const stored = await (await deskFor({ page, server })).read();
  expect(stored).toMatchObject({
    topic: 'WiFi',
    description: 'Slow every evening.',
    callbackPhone: '+493023125111',
    analysisId: expect.any(String),
    analysis: { id: stored.analysisId, overall: 'ok' },
    attachment: { phoneModel: expect.any(String) },
  });
  await shot(page, 'support-opened');
  await tap(page, 'Back');
  await expect(text(page, `Case ${stored.caseNumber}`)).toBeVisible();
  await tap(page, 'New case');
  await expect(field(page, 'Description')).toHaveValue('');
});

test('acceptance 4: an agent’s reply appears without a refresh', async ({
  page,
  server,
}) => {
  const desk = await openCase({ page, server });
  await desk.say('Which lights are on at your router?');
  await expect(text(page, 'Which lights are on')).toBeVisible();
  await desk.setStatus('waiting_customer');
  await expect(
    page.getByRole('status').getByText('Waiting for you'),
  ).toBeVisible();
  await reply(page, 'Power is on, DSL blinks.');
  await expect.poll(desk.bodies).toContain('Power is on, DSL blinks.');
  await shot(page, 'support-thread');

  await field(page, 'Your reply').fill('Half a thought');
  await tap(page, 'Back');
  await shot(page, 'support-list');
  await tap(page, /No internet since noon/);
  await expect(field(page, 'Your reply')).toHaveValue('Half a thought');
  await tap(page, 'Close case');
  await tap(page, 'Yes, close it');
  await expect(text(page, 'This case is closed')).toBeVisible();
  await expect(text(page, /Half a thought/)).toBeVisible();
  expect((await desk.read()).status).toBe('closed');
  await shot(page, 'support-closed');
  await tap(page, 'Open a new case');
  await expect(chosenTopic(page)).toContainText('Internet');
});

test('acceptance 10: a message in airplane mode is pending, and sent after reconnecting', async ({
  page,
  server,
  home,
}) => {
  const desk = await openCase({ page, server });
  home.phone.update({ airplaneMode: true });
  await reply(page, 'Still nothing.');
  await expect(text(page, PENDING)).toBeVisible();

  await page.reload();
  await openTab(page, 'Support');
  await expect(text(page, /^Saved copy from/)).toBeVisible();
  await shot(page, 'support-list-offline');
  await tap(page, /1 message not sent/);
  await expect(text(page, PENDING)).toBeVisible();
  await shot(page, 'support-pending');
  expect(await desk.bodies()).toEqual([]);

  home.phone.update({ airplaneMode: false });
  await expect(text(page, PENDING)).toBeHidden();
  await expect(text(page, 'Still nothing.')).toBeVisible();
  await expect(page.getByText(/^Saved copy from/)).toHaveCount(0);
  expect(await desk.bodies()).toEqual(['Still nothing.']);
});

test('a case written offline shows the hotline and takes messages', async ({
  page,
  server,
  home,
}) => {
  await signInAnew({ page, server });
  home.phone.update({ airplaneMode: true });
  await startCase(page, 'Nothing works at all.');
  await tap(page, 'Send case');
  await expect(
    page.getByRole('status').getByText('Not sent yet'),
  ).toBeVisible();
  await expect(button(page, /^Call /)).toBeVisible();
  await reply(page, 'The phone is dead too.');
  await shot(page, 'support-queued');
  home.phone.update({ airplaneMode: false });
  const desk = await deskFor({ page, server });
  await expect.poll(desk.bodies).toEqual(['The phone is dead too.']);
});

test('a refused message keeps its text until it is removed', async ({
  page,
  server,
  home,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const desk = await openCase({ page, server });
  home.phone.update({ airplaneMode: true });
  await reply(page, 'One more thing.');
  await desk.setStatus('closed');
  home.phone.update({ airplaneMode: false });
  await expect(page.getByRole('alert')).toContainText(
    'Not sent: This case is closed',
  );
  await expect(text(page, 'One more thing.')).toBeVisible();
  await shot(page, 'support-refused');
  await tap(page, 'Remove');
  await tap(page, 'Yes, remove it');
  await expect(text(page, 'One more thing.')).toBeHidden();
});

test('a refused case keeps its text and shows the reason', async ({
  page,
  server,
}) => {
  const { contract, request } = await server.addCustomer();
  for (let count = 0; count < CASES_PER_ACCOUNT.attempts; count += 1) {
    await request('POST', '/cases', {
      id: `earlier-${count}`,
      topic: 'WiFi',
      description: 'An earlier case.',
      callbackPhone: null,
      analysisId: null,
      attachment: null,
    });
  }
  await signIn(page, server, contract);
  await startCase(page, 'One case too many.');
  await tap(page, 'Send case');
  await expect(page.getByRole('alert')).toContainText('could not accept');
  await expect(text(page, 'One case too many.')).toBeVisible();
  await shot(page, 'support-refused-case');
  await tap(page, 'Remove');
  await tap(page, 'Yes, remove it');
  await expect(heading(page, 'Your cases')).toBeVisible();
  await expect(text(page, 'One case too many.')).toBeHidden();
});

test('a list that cannot be loaded says so, and recovers', async ({
  page,
  server,
  home,
}) => {
  await signInAnew({ page, server });
  await home.setFaults(['server_html']);
  await page.evaluate(() => localStorage.removeItem('storage:cases'));
  await page.reload();
  await openTab(page, 'Support');
  await expect(heading(page, 'Your cases could not be loaded')).toBeVisible();
  await shot(page, 'support-error');
  await home.setFaults([]);
  await expect(text(page, 'No cases yet')).toBeVisible();
});

test('a double tap sends a case and a message once', async ({
  page,
  server,
}) => {
  await signInAnew({ page, server });
  await startCase(page, 'Tapped in a hurry.');
  await tapTwice(page, 'Send case');
  const desk = await deskFor({ page, server });
  await field(page, 'Your reply').fill('Once.');
  await tapTwice(page, 'Send');
  await expect(field(page, 'Your reply')).toHaveValue('');
  await reply(page, 'Last.');
  await expect.poll(desk.bodies).toEqual(['Once.', 'Last.']);
  await tap(page, 'Back');
  await expect(button(page, /Tapped in a hurry/)).toHaveCount(1);
});

test('markup stays text', async ({ page, server }) => {
  const markup = who =>
    `<img src=x onerror="${who}()"> <b>{{time}}</b> $t(common.back)`;
  const desk = await openCase({ page, server }, markup('description'));
  await desk.say(markup('agent'));
  await reply(page, markup('customer'));
  for (const who of ['description', 'agent', 'customer']) {
    await expect(text(page, markup(who))).toBeVisible();
  }
  await expect(page.locator('b, img[src=x]')).toHaveCount(0);
});

test('a long thread opens at its end and scrolls back to its start', async ({
  page,
  server,
}) => {
  const desk = await openCase({ page, server }, 'The very beginning.');
  for (let count = 1; count <= 120; count += 1) {
    await desk.say(`Reply ${count}.`);
  }
  await page.reload();
  await openTab(page, 'Support');
  await tap(page, /The very beginning/);
  await expect(text(page, 'Reply 120.')).toBeInViewport();
  await expect(text(page, 'Reply 1.')).toHaveCount(0);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(text(page, 'Case number')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 45_000 });
  await expect(text(page, 'Reply 1.')).toHaveCount(1);
});

test('an analysis over a day old is not attached unasked', async ({
  page,
  server,
}) => {
  await signInAnew({ page, server });
  await checkConnection(page);
  await page.clock.setFixedTime(Date.now() + 25 * 3600_000);
  await startCase(page, 'It was fine yesterday.');
  await expect(attachToggle(page)).not.toBeChecked();
  await expect(text(page, 'Checked 1 day ago')).toBeVisible();
  await tap(page, 'Send case');
  expect(await (await deskFor({ page, server })).read()).toMatchObject({
    analysis: null,
    attachment: null,
  });
});

test.describe('"Send to support" fills in the case', () => {
  test('from the analysis, also after signing in on the way', async ({
    page,
    server,
    home,
  }) => {
    await home.setFaults(['line_down']);
    await checkConnection(page);
    await tap(page, 'Send to support');
    await expect(button(page, /^Call /)).toBeVisible();
    await shot(page, 'support-guest');
    await tap(page, 'Sign in to open a case');
    await completeSignIn(page, server, await server.addContract());
    await expect(chosenTopic(page)).toContainText('no signal from the line');
    await shot(page, 'support-new');
    await text(page, 'No passwords').scrollIntoViewIfNeeded();
    await shot(page, 'support-attachment');
    await tap(page, 'Send case');
    expect(await (await deskFor({ page, server })).read()).toMatchObject({
      description: expect.stringContaining('no signal from the line'),
      analysis: { cause: 'line_down' },
    });
  });

  test('from guided help, with the answers given', async ({
    page,
    server,
    home,
  }) => {
    await signInAnew({ page, server });
    await home.setFaults(['no_session']);
    await checkConnection(page);
    await openTab(page, 'Help');
    await page.getByLabel('Search help').fill('No internet at all');
    await tap(page, /No internet at all/);
    await tap(page, /Still not working/);
    await expect(heading(page, 'Also sent with this case')).toBeVisible();
    await attachToggle(page).click();
    await expect(text(page, 'model are not sent')).toBeVisible();
    await text(page, 'with or without an analysis').scrollIntoViewIfNeeded();
    await shot(page, 'support-notes');
    await tap(page, 'Send case');
    const stored = await (await deskFor({ page, server })).read();
    expect(stored.topic).toBe('No internet at all');
    expect(stored.attachment.answers).not.toEqual([]);
    expect(stored).toMatchObject({
      analysis: null,
      attachment: { phoneModel: null, fixesTried: [] },
    });
  });

  test('from the landline step, without the code', async ({
    page,
    server,
    home,
  }) => {
    const contract = await activate(
      { page, server, home },
      { expires_on: '2020-01-01' },
    );
    await tap(page, 'Tell Support');
    await tap(page, 'Send case');
    const stored = await (await deskFor({ page, server })).read();
    expect(stored.topic).toBe('Landline activation');
    expect(stored.attachment.answers.join()).toMatch(/expired/);
    expect(JSON.stringify(stored)).not.toContain(contract.activation_code);
  });
});
