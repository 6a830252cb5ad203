import { PROBLEM_CODES } from '../contract/problems';
import { shippedHelp } from '../contract/help/shipped';
import problems from '../src/i18n/en/problems.json';
import { expect, shot, test } from './testing';
import {
  button,
  checkConnection,
  heading,
  mark,
  openTab,
  tap,
} from './testing/app';

const instructionTitle = id =>
  shippedHelp.instructions.find(instruction => instruction.id === id).title;

test('acceptance 1: a fresh guest sees six checks live, then a summary', async ({
  page,
  home,
}) => {
  await expect(page.getByText('Not checked yet')).toBeVisible();
  await shot(page, 'home-empty');
  await home.setFaults(['status_slow']);
  await tap(page, 'Check connection');
  await expect(mark(page, 'Website names (DNS): passed')).toBeVisible();
  await expect(mark(page, 'Outages: running')).toBeVisible();
  await shot(page, 'analysis-running');
  await home.setFaults([]);
  await tap(page, 'Check again');
  await expect(heading(page, 'Your connection is working')).toBeVisible({
    timeout: 20_000,
  });
  await expect(page.getByRole('img', { name: /: passed$/ })).toHaveCount(6);
  await expect(page.getByText(/No outage reported as of \d/)).toBeVisible();
  await shot(page, 'analysis-ok');
  await tap(page, 'Back');
  await expect(page.getByText('Checked just now')).toBeVisible();
  await shot(page, 'home-ok');
});

test('acceptance 2: a pulled line fails its check and links to its instruction', async ({
  page,
  home,
}) => {
  await home.setFaults(['line_down']);
  await checkConnection(page);
  await expect(mark(page, 'Line: failed')).toBeVisible();
  await expect(mark(page, 'Internet: skipped')).toBeVisible();
  await expect(mark(page, 'Website names (DNS): skipped')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Fault');
  await shot(page, 'analysis-line-down');
  await page.getByRole('link', { name: 'What to do' }).click();
  await expect(heading(page, instructionTitle('line_down'))).toBeVisible();
  await home.setFaults([]);
  await tap(page, 'Check again');
  await expect(heading(page, 'Your connection is working')).toBeVisible();
});

for (const code of PROBLEM_CODES) {
  test(`${code} is named and leads to its instruction`, async ({
    page,
    home,
  }) => {
    await checkConnection(page);
    await home.setFaults([code]);
    await tap(page, 'Check again');
    await expect(heading(page, problems[code].title)).toBeVisible();
    await shot(page, `problem-${code}`);
    await tap(page, 'Show me what to do');
    await expect(heading(page, instructionTitle(code))).toBeVisible();
  });
}

test('an outage in some areas asks for the postcode once', async ({
  page,
  home,
}) => {
  await home.setFaults(['local_outage']);
  await checkConnection(page);
  await shot(page, 'analysis-postcode');
  await page.getByLabel('Postcode').fill('10151');
  await tap(page, 'Check my area');
  await page.getByRole('link', { name: 'Not 10151? Change postcode' }).click();
  await page.getByLabel('Postcode').fill('10 115 ');
  await tap(page, 'Check my area');
  await expect(heading(page, problems.outage.title)).toBeVisible();
  await page.reload();
  await checkConnection(page);
  await expect(heading(page, problems.outage.title)).toBeVisible();
});

test('a new router can be adopted', async ({ page, home }) => {
  await checkConnection(page);
  await home.setFaults(['other_router']);
  await tap(page, 'Check again');
  await tap(page, 'This is my new router');
  await expect(heading(page, 'Your connection is working')).toBeVisible();
});

test('leaving the screen cancels the run', async ({ page, home }) => {
  await home.setFaults(['no_route']);
  await tap(page, 'Check connection');
  await expect(mark(page, 'Internet: running')).toBeVisible();
  await openTab(page, 'More');
  await expect
    .poll(() =>
      home.requests
        .filter(({ url }) => url.includes('/probe?'))
        .map(r => r.outcome),
    )
    .toEqual(['cancelled', 'cancelled', 'cancelled']);
});

test.describe('fixes', () => {
  test('a restart takes a dead DNS from fault to green', async ({
    page,
    home,
  }) => {
    await home.setFaults(['dns_failed']);
    await checkConnection(page);
    await tap(page, 'Fix automatically');
    await expect(
      page.getByText(/about 2 minutes\. Landline calls drop too/),
    ).toBeVisible();
    await shot(page, 'fix-confirm');
    await tap(page, 'Restart router now');
    const password = page.getByLabel('Router password', { exact: true });
    await password.fill('wrong');
    await tap(page, 'Continue');
    await expect(
      page.getByText('That password is wrong. 2 tries left.'),
    ).toBeVisible();
    await shot(page, 'fix-password');
    await password.fill(home.router.state.login.password);
    await tap(page, 'Continue');
    await expect(
      mark(page, 'Waiting for the router to restart: running'),
    ).toBeVisible();
    await shot(page, 'fix-progress');
    await expect(page.getByText('That worked.')).toBeVisible({
      timeout: 60_000,
    });
    await shot(page, 'fix-worked');
    await tap(page, 'Done');
    await expect(heading(page, 'Your connection is working')).toBeVisible();
  });

  test('a failed fix gives way to Support', async ({ page, home }) => {
    await home.setFaults(['large_transfers_stall']);
    await checkConnection(page);
    await tap(page, 'Fix automatically');
    await tap(page, 'Reconnect now');
    await page
      .getByLabel('Router password', { exact: true })
      .fill(home.router.state.login.password);
    await tap(page, 'Continue');
    await expect(page.getByText('That did not help.')).toBeVisible();
    await expect(button(page, 'Fix automatically')).toHaveCount(0);
    await shot(page, 'fix-failed');
    await tap(page, 'Send to support');
    const tried = page.getByText(/Reconnect to the internet\./);
    await expect(tried.filter({ visible: true })).toBeVisible();
    await expect(button(page, /^Call /)).toBeVisible();
    await shot(page, 'support-hotline');
  });

  test('without the password the power plug is the way', async ({
    page,
    home,
  }) => {
    await home.setFaults(['no_session']);
    await checkConnection(page);
    await tap(page, 'Fix automatically');
    await tap(page, 'Reconnect now');
    await tap(page, 'I don’t know the password');
    await shot(page, 'fix-no-password');
    await tap(page, 'Restart it at the power plug');
    await expect(
      heading(page, instructionTitle('power_plug_restart')),
    ).toBeVisible();
  });
});
