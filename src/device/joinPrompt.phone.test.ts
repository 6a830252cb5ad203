import { NativeModules } from 'react-native';
import { runOn } from './testing/platform';

const connect = jest.fn();
const show = jest.fn();
NativeModules.WifiManager = { connectToProtectedSSID: connect };
NativeModules.WifiSavePrompt = { show };
const { promptToJoin } = require('./joinPrompt');

const network = {
  ssid: 'Home',
  key: 'secret123',
  security: 'wpa',
  hidden: true,
};

beforeEach(() => jest.resetAllMocks());

describe('on Android', () => {
  runOn('android');

  test('the save prompt is used, never the app-only connection', async () => {
    show.mockResolvedValue('declined');
    expect(await promptToJoin(network)).toBe('declined');
    expect(show).toHaveBeenCalledWith('Home', 'secret123', 'wpa', true);
    expect(connect).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  runOn('ios');

  test('an accepted prompt is reported', async () => {
    connect.mockResolvedValue(null);
    expect(await promptToJoin(network)).toBe('accepted');
    expect(connect).toHaveBeenCalledWith('Home', 'secret123', false, true);
  });

  test.each([
    ['userDenied', 'declined'],
    ['unableToConnect', 'failed'],
  ])('%s becomes %s', async (code, answer) => {
    connect.mockRejectedValue({ code });
    expect(await promptToJoin(network)).toBe(answer);
  });
});
