import { radios, resetRadios } from './testing/radios';
import { PermissionsAndroid } from 'react-native';
import { permissions } from './permissions';
import { runOn } from './testing/platform';

beforeEach(() => {
  resetRadios();
});

describe('on iOS', () => {
  runOn('ios');

  test.each([
    ['granted', true, true],
    ['denied', true, false],
    ['granted', false, null],
  ])('answering %s (on WiFi: %s) gives %s', async (answer, onWifi, result) => {
    Object.assign(radios, {
      location: 'undecided',
      answerToPrompt: answer,
      onWifi,
    });
    expect(await permissions.isGranted('location')).toBeNull();
    expect(radios.prompts).toBe(0);
    expect(await permissions.request('location')).toBe(result);
    expect(await permissions.isGranted('location')).toBe(result || null);
  });

  test('the local network stays unknown', async () => {
    expect(await permissions.isGranted('localNetwork')).toBeNull();
    expect(await permissions.request('localNetwork')).toBeNull();
  });
});

describe('on Android', () => {
  runOn('android');
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

  test.each([
    ['the precise location', [FINE, COARSE], true],
    ['the rough location', [COARSE], false],
    ['nothing', [], false],
  ])('allowing %s gives %j: %s', async (_, allowed, result) => {
    let granted = [];
    PermissionsAndroid.check = async name => granted.includes(name);
    PermissionsAndroid.requestMultiple = async names => {
      granted = names.includes(COARSE) ? allowed : [];
      return Object.fromEntries(
        names.map(name => [
          name,
          granted.includes(name) ? 'granted' : 'denied',
        ]),
      );
    };
    expect(await permissions.isGranted('location')).toBe(false);
    expect(await permissions.request('location')).toBe(result);
    expect(await permissions.isGranted('location')).toBe(result);
  });

  test('the local network needs no permission', async () => {
    expect(await permissions.isGranted('localNetwork')).toBe(true);
    expect(await permissions.request('localNetwork')).toBe(true);
  });
});
