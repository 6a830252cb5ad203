import { announce, changeRadios, radios, resetRadios } from './testing/radios';
import { Platform } from 'react-native';
import { network } from './network';
import { PLATFORMS, runOn } from './testing/platform';

beforeEach(() => {
  resetRadios();
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 204 }));
});

describe.each(PLATFORMS)('on %s', os => {
  runOn(os);
  const android = os === 'android';

  test('reads the WiFi link', async () => {
    expect(await network.read()).toEqual({
      wifi: {
        address: '192.168.178.20',
        subnetMask: '255.255.255.0',
        signalDbm: android ? -58 : null,
        frequencyMhz: android ? 5180 : null,
      },
      namesResolveOverMobile: false,
    });
  });

  test('sees a dead WiFi behind mobile data, without an event', async () => {
    await network.read();
    radios.defaultNetwork = 'cellular';
    expect(await network.read()).toMatchObject({
      wifi: { address: '192.168.178.20' },
      namesResolveOverMobile: android,
    });
  });

  test('does not take mobile data for WiFi', async () => {
    changeRadios({ onWifi: false, defaultNetwork: 'cellular' });
    expect(await network.read()).toEqual({
      wifi: null,
      namesResolveOverMobile: false,
    });
    expect(await network.readWifiName()).toBeNull();
  });

  test('reads the exact WiFi name, and never prompts for it', async () => {
    expect(await network.readWifiName()).toBe('The "Attic"');
    radios.location = 'undecided';
    expect(await network.readWifiName()).toBeNull();
    expect(radios.prompts).toBe(0);
  });

  test('reports changes only, so a listener may read the network', async () => {
    await network.read();
    const listener = jest.fn(() => network.read());
    const stop = network.onChange(listener);
    await network.read();
    expect(listener).not.toHaveBeenCalled();
    changeRadios({ defaultNetwork: 'cellular' });
    await jest.advanceTimersByTimeAsync(1000);
    stop();
    changeRadios({ defaultNetwork: 'wifi' });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('never polls a third party', async () => {
    await network.read();
    changeRadios({ defaultNetwork: 'cellular' });
    await jest.advanceTimersByTimeAsync(120_000);
    expect(global.fetch).not.toHaveBeenCalled();
  });

  test('shares one scan, reports IPv4, and stops with its last user', () => {
    const [first, second] = [new AbortController(), new AbortController()];
    const [early, late] = [jest.fn(), jest.fn()];
    network.browseRouters(early, first.signal);
    network.browseRouters(late, second.signal);
    first.abort();
    expect(radios.scan).toBe('_tr064._tcp');

    announce({ name: 'no address', port: 1 });
    announce({ name: 'box', port: 49000, addresses: ['fe80::1', '10.0.0.1'] });
    expect(early).not.toHaveBeenCalled();
    expect(late.mock.calls).toEqual([[{ host: '10.0.0.1', port: 49000 }]]);

    second.abort();
    network.browseRouters(late, second.signal);
    expect(radios.scan).toBeNull();
  });
});

describe('on Android alone', () => {
  runOn('android');
  const isBound = async () => radios.bound;

  test('the signal of a lost link is unknown', async () => {
    radios.signalDbm = -127;
    expect((await network.read()).wifi.signalDbm).toBeNull();
  });

  test('binds during the work and releases, also on failure', async () => {
    expect(await network.whileBoundToWifi(isBound)).toBe(true);
    await expect(
      network.whileBoundToWifi(() => Promise.reject(new Error('broken'))),
    ).rejects.toThrow('broken');
    expect(radios.bound).toBe(false);
  });

  test('gives up without WiFi, and undoes a late binding', async () => {
    radios.onWifi = false;
    const work = jest.fn();
    const result = network.whileBoundToWifi(work);
    await jest.advanceTimersByTimeAsync(500);
    expect(await result).toBeNull();

    changeRadios({ onWifi: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(radios.bound).toBe(false);
    expect(work).not.toHaveBeenCalled();
  });

  test('one piece of work does not release another', async () => {
    const outer = network.whileBoundToWifi(async () => {
      await network.whileBoundToWifi(isBound);
      return radios.bound;
    });
    expect(await outer).toBe(true);
    expect(radios.bound).toBe(false);
  });
});

test('iOS runs the work without a binding', async () => {
  Platform.OS = 'ios';
  expect(await network.whileBoundToWifi(async () => 'done')).toBe('done');
});
