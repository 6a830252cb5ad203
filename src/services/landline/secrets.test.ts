import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withProvider } from './testing/customer';

const { server, arrive, relaunch } = withProvider();

/** Every byte that the embedded database has written, its log included. */
const databaseFiles = () =>
  readdirSync(server().settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name)));

test('no code, password or token is left readable anywhere', async () => {
  let accepts = false;
  const first = await arrive({ register: async () => accepts });
  const { contract, home, memory } = first;
  const everSaved = [...memory.storage.values()];
  const app = await relaunch(first, device => ({
    ...device,
    keyValues: {
      ...device.keyValues,
      write(key, value) {
        everSaved.push(value);
        return device.keyValues.write(key, value);
      },
    },
  }));
  await app.landline.submitCode(contract.activation_code);
  const shown = [app.landline.supportNotes(), JSON.stringify(app.view())];
  await app.landline.readSettings();
  accepts = true;
  home.router.powerCycle();
  await app.landline.resume();
  expect(app.view().status).toBe('active');
  await server().restart();

  const { id } = app.account.current.get();
  const secrets = [
    contract.activation_code,
    contract.sip_password,
    home.router.state.login.password,
    memory.keychain.get(`session.${id}`),
  ];
  const places = {
    logs: [server().logs.join()],
    storage: everSaved,
    urls: home.requests.map(({ url }) => url),
    shown,
    database: databaseFiles(),
  };
  const holding = text =>
    Object.keys(places).filter(name =>
      places[name].some(one => one.includes(text)),
    );
  expect(holding(contract.phone_number)).toEqual(
    expect.arrayContaining(['storage', 'shown', 'database']),
  );
  expect(holding('/landline/activate')).toContain('logs');
  expect(secrets.map(holding)).toEqual([[], [], [], []]);
  expect(
    [...memory.keychain.keys()].filter(name => /landline/.test(name)),
  ).toEqual([]);
});
