import { NativeModules, Platform } from 'react-native';
import { PLATFORMS, runOn } from './testing/platform';

const native = { create: jest.fn(), get: jest.fn() };
NativeModules.Passkey = native;
const { passkeys } = require('./passkeys');

const REQUEST = { challenge: 'Y2g', rpId: 'help.provider.example' };
const CREATION = { challenge: 'Y2g', user: { id: 'dXNlcg' } };
const SIGNED = { id: 'a2V5', response: { clientDataJSON: 'e30' } };
const setVersion = value =>
  Object.defineProperty(Platform, 'Version', { value, configurable: true });

describe.each(PLATFORMS)('on %s', os => {
  runOn(os);
  beforeEach(() => setVersion(os === 'ios' ? '17.4' : 34));

  test.each([
    ['create', CREATION],
    ['get', REQUEST],
  ])('%s gives a whole WebAuthn credential', async (call, options) => {
    // Android answers in JSON text, iOS with an object.
    native[call].mockResolvedValue(
      os === 'ios' ? SIGNED : JSON.stringify(SIGNED),
    );
    expect(await passkeys[call](options)).toEqual({
      failure: null,
      credential: {
        ...SIGNED,
        rawId: 'a2V5',
        type: 'public-key',
        clientExtensionResults: {},
      },
    });
    expect(JSON.parse(native[call].mock.lastCall[0])).toEqual(options);
  });

  test.each([
    ['UserCancelled', 'cancelled'],
    ['NoCredentials', 'none'],
    ['CredentialAlreadyExists', 'exists'],
    ['NoCreateOption', 'unsupported'],
    ['NotConfigured', 'failed'],
    [undefined, 'failed'],
  ])('the native code %s means %s', async (code, failure) => {
    native.get.mockRejectedValue(Object.assign(new Error('Text'), { code }));
    expect(await passkeys.get(REQUEST)).toEqual({ failure });
  });

  test('an old system has no passkeys', async () => {
    expect(passkeys.isSupported()).toBe(true);
    setVersion(os === 'ios' ? '14.8' : 27);
    expect(passkeys.isSupported()).toBe(false);
    expect(await passkeys.create(CREATION)).toEqual({ failure: 'unsupported' });
  });
});
