import { startWorld } from '../../../testing/world';
import { createServices } from '..';
import { provider } from '../../config/provider';
import { describeProblem } from '../analysis/problems';

let world;
beforeAll(async () => (world = await startWorld()));
afterAll(() => world.close());

async function loggedIn(faults, options) {
  const home = await world.reset(options);
  const { services } = await world.launchApp();
  const client = await services.router.find();
  await services.router.logIn(client, home.router.state.login.password);
  await home.setFaults(faults);
  await services.analysis.run();
  const steps = new Set();
  const onProgress = ({ step }) => steps.add(step);
  const apply = fixId => services.fixes.apply(fixId, { client, onProgress });
  return { home, services, client, apply, steps };
}

function advice({ analysis, fixes }) {
  const [run] = analysis.history.get();
  return describeProblem(run.cause, run, fixes.failed());
}

test('a reconnect cures a missing session', async () => {
  const { services, apply } = await loggedIn(['no_session']);
  expect(advice(services).autoFixId).toBe('reconnect');
  expect(await apply('reconnect')).toMatchObject({ outcome: 'worked' });
});

test('a restart waits for the router and its line before checking', async () => {
  const timings = { shutdownMs: 5000, restartMs: 130_000, syncMs: 70_000 };
  const { apply, steps } = await loggedIn(['dns_failed'], {
    router: { timings },
  });
  expect(await apply('restart_router')).toMatchObject({
    outcome: 'worked',
    hitch: null,
  });
  expect([...steps]).toEqual(['order', 'restart', 'line', 'check']);
});

test('a restart whose reply is lost is still confirmed', async () => {
  const { home, apply } = await loggedIn(['dns_failed']);
  home.router.update({ faults: { loseWriteReplies: true } });
  expect(await apply('restart_router')).toMatchObject({ outcome: 'worked' });
});

test.each([
  ['not_restarted', { faults: { ignoreReboot: true } }],
  ['router_not_back', { timings: { restartMs: 3_600_000 } }],
])('a restart gives up after 4 minutes: %s', async (hitch, router) => {
  const { home, apply } = await loggedIn(['dns_failed'], { router });
  const start = home.clock.now();
  expect(await apply('restart_router')).toMatchObject({
    outcome: 'failed',
    hitch,
  });
  expect(home.clock.now() - start).toBeGreaterThanOrEqual(240_000);
});

test('one reconnect, one restart, then Support, across app restarts', async () => {
  const { apply } = await loggedIn(['no_session'], { stubborn: true });
  expect((await apply('reconnect')).outcome).toBe('failed');
  expect(advice((await world.launchApp()).services).autoFixId).toBe(
    'restart_router',
  );
  expect((await apply('restart_router')).outcome).toBe('failed');
  expect(advice((await world.launchApp()).services)).toMatchObject({
    autoFixId: null,
    needsSupport: true,
  });
});

test('a failed fix is offered again once the connection has worked', async () => {
  const { home, services, apply } = await loggedIn(['no_session'], {
    stubborn: true,
  });
  await apply('reconnect');
  await home.setFaults([]);
  home.clock.advance(60_000);
  await services.analysis.run();
  await home.setFaults(['no_session']);
  await services.analysis.run();
  expect(advice(services).autoFixId).toBe('reconnect');
});

test('a fix that left one problem standing is still offered for another', async () => {
  const { home, services, apply } = await loggedIn(['weak_signal']);
  await apply('restart_router');
  await home.setFaults(['weak_signal', 'dns_failed']);
  await services.analysis.run();
  expect(services.fixes.failed()).toEqual([]);
  expect(advice(services).autoFixId).toBe('restart_router');
});

test('a cure counts although another fault remains', async () => {
  const { apply } = await loggedIn(['dns_failed', 'status_unreachable']);
  expect((await apply('restart_router')).outcome).toBe('partly');
});

test('an order that the phone sends twice keeps the password', async () => {
  await loggedIn(['no_session']);
  const { device } = await world.launchApp();
  const send = async request => {
    if (/ClientAuth.*ForceTermination/s.test(request.body)) {
      await device.send(request);
    }
    return device.send(request);
  };
  const { router, fixes } = await createServices({ ...device, send }, provider);
  const client = await router.find();
  const result = await fixes.apply('reconnect', { client, onProgress() {} });
  expect(result.outcome).toBe('worked');
  expect(await router.hasPassword(client)).toBe(true);
});

test('a fix that was cancelled beforehand sends no order', async () => {
  const { home, services, client } = await loggedIn([]);
  const signal = AbortSignal.abort();
  await services.fixes.apply('restart_router', {
    client,
    signal,
    onProgress() {},
  });
  expect(home.router.calls.map(call => call.action)).not.toContain('Reboot');
});

test('an outage suppresses the fixes', async () => {
  const { services } = await loggedIn(['no_session', 'outage']);
  const [run] = services.analysis.history.get();
  expect(describeProblem('no_session', run).autoFixId).toBeNull();
});

test('a fix needs the password, and changes nothing without it', async () => {
  const home = await world.reset();
  const { services } = await world.launchApp();
  const client = await services.router.find();
  await expect(
    services.fixes.apply('restart_router', { client, onProgress() {} }),
  ).rejects.toMatchObject({ kind: 'password_needed' });
  expect(home.router.calls.map(call => call.action)).not.toContain('Reboot');
});

describe('restarting the WiFi', () => {
  function watchRadios(home) {
    const toggles = [];
    home.router.onChange(({ type, instance, enabled }) => {
      if (type === 'radio_toggled') {
        toggles.push([instance, enabled]);
      }
    });
    return toggles;
  }

  test('leaves the phone’s own radio on', async () => {
    const { home, apply } = await loggedIn([]);
    const toggles = watchRadios(home);
    expect((await apply('restart_wifi')).hitch).toBeNull();
    expect(toggles).toEqual([
      [1, false],
      [1, true],
    ]);
  });

  test('touches nothing when the router cannot name the phone’s radio', async () => {
    const { home, services, client } = await loggedIn([]);
    const toggles = watchRadios(home);
    const result = await services.fixes.apply('restart_wifi', {
      client: { ...client, getPhoneLink: async () => null },
      onProgress() {},
    });
    expect([result.hitch, toggles]).toEqual(['radio_in_use', []]);
  });

  test('switches the radio back on at the next start after an app kill', async () => {
    const { home, services, client } = await loggedIn([]);
    await new Promise(killed => {
      const setWifi = (...args) =>
        client.setWifi(...args).then(() => new Promise(() => killed()));
      void services.fixes.apply('restart_wifi', {
        client: { ...client, setWifi },
        onProgress() {},
      });
    });
    expect(home.router.state.wifi.ghz2.enabled).toBe(false);
    await (await world.launchApp()).services.fixes.resume();
    expect(home.router.state.wifi.ghz2.enabled).toBe(true);
  });
});
