import { NativeModules } from 'react-native';
import { PLATFORMS, runOn } from './testing/platform';

const open = jest.fn();
NativeModules.RNShare = { open, getConstants: () => ({}) };
const { share } = require('./share');

describe.each(PLATFORMS)('on %s', os => {
  runOn(os);

  test.each([true, false])('resolves when success is %s', async success => {
    open.mockResolvedValue({ success, message: '' });
    await expect(share('Guest; key')).resolves.toBeUndefined();
    expect(open.mock.lastCall[0]).toMatchObject({ message: 'Guest; key' });
  });

  test('rejects when the sheet fails', async () => {
    open.mockRejectedValue(new Error('activityError'));
    await expect(share('text')).rejects.toThrow('activityError');
  });
});
