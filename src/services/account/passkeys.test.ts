import { intercepting, withProvider } from '../landline/testing/customer';

const { launch, moveIn, relaunch, server, signIn } = withProvider();

async function signedIn() {
  const contract = await server().addContract();
  const app = await launch(await moveIn());
  await signIn(app, contract);
  return { ...app, contract, passkeys: app.account.passkeys };
}

async function signedOutWithPasskey() {
  const app = await signedIn();
  expect(await app.passkeys.add()).toBe('done');
  await app.account.signOut();
  return app;
}

test('a passkey brings the linked account back, with no new offer', async () => {
  const { account, analysis, passkeys, contract } =
    await signedOutWithPasskey();
  expect(await passkeys.signIn()).toBe('done');
  expect(account.current.get().customerNumber).toBe(contract.customer_number);
  expect(analysis.postcode.get()).toBe(contract.postcode);
  expect(passkeys.offered.get()).toBe(false);
  expect(await passkeys.list()).toHaveLength(1);
});

test('the offer outlasts a cancelled prompt, but not the session', async () => {
  const { account, passkeys, home } = await signedIn();
  home.phone.update({ passkeyPrompt: 'cancelled' });
  expect(await passkeys.add()).toBe('cancelled');
  expect(await passkeys.list()).toEqual([]);
  expect(passkeys.offered.get()).toBe(true);
  await account.signOut();
  expect(passkeys.offered.get()).toBe(false);
});

test('a phone without passkeys is offered none', async () => {
  const app = await launch(await moveIn());
  app.home.phone.update({ passkeyPrompt: 'unsupported' });
  await signIn(app, await server().addContract());
  expect(app.account.passkeys.offered.get()).toBe(false);
});

test('a removed passkey is refused, and nobody is signed in', async () => {
  const { account, passkeys } = await signedIn();
  await passkeys.add();
  const [{ id }] = await passkeys.list();
  await passkeys.remove(id);
  await account.signOut();
  await expect(passkeys.signIn()).rejects.toMatchObject({
    refusal: { code: 'unknown_passkey' },
  });
  expect(account.current.get()).toBeNull();
});

test('adding and signing in work when the phone sends each request twice', async () => {
  const { account } = await relaunch(
    await signedIn(),
    intercepting((_request, pass) => pass().then(pass)),
  );
  expect(await account.passkeys.add()).toBe('done');
  await account.signOut();
  expect(await account.passkeys.signIn()).toBe('done');
  expect(await account.passkeys.list()).toHaveLength(1);
});
