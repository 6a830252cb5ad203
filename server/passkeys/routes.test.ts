import { PASSKEYS_PER_ACCOUNT } from '../../contract/passkeys';
import { REPEAT_MS } from '../signIn/sessions';
import { startTestServer } from '../testing';
import { softwareAuthenticator } from '../testing/authenticator';
import { jsonClient } from '../testing/client';
import { manualClock } from '../testing/helpers';
import { CHALLENGE_MS } from './challenges';
import { relyingParty } from './relyingParty';

const ORIGIN = 'https://help.provider.example';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({
    clock,
    publicUrl: ORIGIN,
    androidAppId: 'example.helper',
    androidCertificates: [FINGERPRINT],
    iosAppId: 'ABCDE12345.example.helper',
  });
});
afterAll(() => server.close());

const creation = async ({ request }) =>
  (await request('POST', '/account/passkeys/options')).body;
const add = ({ request }, credential) =>
  request('POST', '/account/passkeys', { name: 'Phone', credential });
const list = async ({ request }) =>
  (await request('GET', '/account/passkeys')).body.passkeys;
const challenge = async () =>
  (await server.request('POST', '/auth/passkey/options')).body;
const signIn = (credential, attemptId?) =>
  server.request('POST', '/auth/passkey', { credential, attemptId });

async function withPasskey(origin = ORIGIN) {
  const customer = await server.addCustomer();
  const key = softwareAuthenticator(origin);
  const created = key.create(await creation(customer));
  const { body: passkey } = await add(customer, created);
  const prove = async (quirks?) => key.get(await challenge(), quirks);
  return { ...customer, key, created, passkey, prove };
}

test.each([ORIGIN, ANDROID])('adds one and signs in from %s', async origin => {
  const owner = await withPasskey(origin);
  expect((await add(owner, owner.created)).body).toEqual(owner.passkey);
  expect((await creation(owner)).excludeCredentials).toEqual([
    { type: 'public-key', id: owner.created.id },
  ]);
  const { body } = await signIn(await owner.prove());
  const request = jsonClient(server.url, {
    Authorization: `Bearer ${body.token}`,
  });
  expect((await request('GET', '/account')).body.customerNumber).toBe(
    owner.contract.customer_number,
  );
  expect(await list(owner)).toEqual([
    { ...owner.passkey, lastUsedAt: new Date(clock.now()).toISOString() },
  ]);
});

test('a challenge works once, but for a prompt repeat of the attempt', async () => {
  const { prove } = await withPasskey();
  const credential = await prove();
  const attempt = 'a'.repeat(32);
  const [first, second] = await Promise.all(
    [1, 2].map(() => signIn(credential, attempt)),
  );
  expect([second.status, second.body]).toEqual([200, first.body]);
  for (const other of [undefined, 'b'.repeat(32)]) {
    expect((await signIn(credential, other)).body.code).toBe(
      'challenge_expired',
    );
  }
  clock.advance(REPEAT_MS);
  expect((await signIn(credential, attempt)).status).toBe(400);
});

test('a challenge expires, and serves only its purpose and account', async () => {
  const [owner, other] = [await withPasskey(), await withPasskey()];
  const late = await owner.prove();
  clock.advance(CHALLENGE_MS);
  const replies = [await signIn(late)];
  const options = await creation(owner);
  replies.push(
    await signIn(owner.key.get({ ...options, rpId: options.rp.id })),
    await add(other, softwareAuthenticator(ORIGIN).create(options)),
  );
  expect(replies.map(({ body }) => body.code)).toEqual(
    Array(3).fill('challenge_expired'),
  );
});

test('refuses every flawed proof', async () => {
  const { key, prove, created } = await withPasskey();
  const other = await withPasskey();
  const renamed = await prove();
  renamed.response.userHandle = (await other.prove()).response.userHandle;
  for (const credential of [
    await prove({ origin: 'https://other.example' }),
    await prove({ origin: 'http://localhost:8080' }),
    await prove({ origin: 'android:apk-key-hash:AAAA' }),
    await prove({ userVerified: false }),
    key.get({ ...(await challenge()), rpId: 'other.example' }),
    { ...(await other.prove()), id: created.id },
    renamed,
  ]) {
    expect((await signIn(credential)).body.code).toBe('passkey_refused');
  }
});

test('refuses a counter that does not rise, once there is one', async () => {
  const { prove } = await withPasskey();
  const statuses = [];
  for (const counter of [0, 0, 5, 5, 0, 2 ** 32 - 1]) {
    statuses.push((await signIn(await prove({ counter }))).status);
  }
  expect(statuses).toEqual([200, 200, 200, 400, 400, 200]);
});

test("adds neither a flawed passkey nor another account's", async () => {
  const { key } = await withPasskey();
  const customer = await server.addCustomer();
  const options = await creation(customer);
  const fresh = softwareAuthenticator(ORIGIN);
  for (const credential of [
    key.create(options),
    fresh.create(options, { userVerified: false }),
    fresh.create(options, { certificates: [new Uint8Array(8)] }),
    { ...fresh.create(options), id: 'AAAA' },
  ]) {
    expect((await add(customer, credential)).body.code).toBe('passkey_refused');
  }
  expect(await list(customer)).toEqual([]);
});

test('only its owner removes a passkey', async () => {
  const [owner, other] = [await withPasskey(), await server.addCustomer()];
  const path = `/account/passkeys/${owner.passkey.id}`;
  expect((await other.request('DELETE', path)).body.deleted).toBe(false);
  expect((await owner.request('DELETE', path)).body.deleted).toBe(true);
  expect((await signIn(await owner.prove())).body.code).toBe('unknown_passkey');
});

test('limits the passkeys of an account', async () => {
  const customer = await server.addCustomer();
  const create = async () =>
    softwareAuthenticator(ORIGIN).create(await creation(customer));
  const early = await create();
  for (let n = 0; n < PASSKEYS_PER_ACCOUNT; n++) {
    await add(customer, await create());
  }
  expect((await creation(customer)).code).toBe('too_many_passkeys');
  expect((await add(customer, early)).body.code).toBe('too_many_passkeys');
});

test('names the apps in the well-known files', async () => {
  const read = async name =>
    (await server.request('GET', `/.well-known/${name}`)).body;
  expect(await read('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'example.helper',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.example.helper'] },
  });
});

test('localhost takes any port, and no address means no passkeys', () => {
  const { accepts } = relyingParty({ publicUrl: 'http://localhost' });
  expect(accepts('http://localhost:43210')).toBe(true);
  expect(accepts('http://localhost.other.example')).toBe(false);
  expect(() => relyingParty({})).toThrow('passkeys_unavailable');
});
