import { readSettings } from './settings';

const secrets = {
  DESK_TOKEN: 'a-long-desk-token',
  SECRET_KEY: 'ab'.repeat(32),
};

test('names every missing secret at once', () => {
  expect(() => readSettings({ SECRET_KEY: '' })).toThrow(
    /DESK_TOKEN is missing.*\nSECRET_KEY is missing/,
  );
});

test('stays on loopback and trusts no proxy by default', () => {
  expect(readSettings(secrets)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: undefined,
    databaseUrl: undefined,
  });
});

test('reads a list of proxies', () => {
  expect(
    readSettings({ ...secrets, TRUST_PROXY: '127.0.0.0/8, ::1' }).trustProxy,
  ).toEqual(['127.0.0.0/8', '::1']);
});

test("needs Android's package name and fingerprints together", () => {
  const ANDROID_APP_ID = 'example.helper';
  const fingerprint = Array(32).fill('ab').join(':');
  expect(() => readSettings({ ...secrets, ANDROID_APP_ID })).toThrow(
    'ANDROID_CERT_SHA256 is missing',
  );
  const env = { ...secrets, ANDROID_APP_ID, ANDROID_CERT_SHA256: fingerprint };
  expect(readSettings(env).androidCertificates).toEqual([
    fingerprint.toUpperCase(),
  ]);
});

test.each([
  ['ANDROID_APP_ID', 'two words'],
  ['ANDROID_CERT_SHA256', 'FB:FB'],
  ['IOS_APP_ID', 'org.provider.app'],
  ['HOST', 'two words'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['PUBLIC_URL', 'help.example'],
  ['DATABASE_URL', 'mysql://user:hunter2@127.0.0.1/db'],
  ['SMTP_URL', 'smtp://user:hunter2@['],
  ['MAIL_FROM', 'nobody'],
  ['MAIL_FROM', 'a@example.com\nBcc: b@example.com'],
  ['DESK_TOKEN', 'hunter2'],
  ['SECRET_KEY', 'z'.repeat(64)],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '127.0.0.1/33'],
])('names a bad %s without showing it (%s)', (name, value) => {
  const read = () => readSettings({ ...secrets, [name]: value });
  expect(read).toThrow(`${name} is not valid`);
  expect(read).not.toThrow(value);
});
