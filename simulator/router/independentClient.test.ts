import { request } from 'node:https';
import Fritzbox from '@seydx/fritzbox';
import { startWithClient } from './testing/soapClient';

const DEVICE = 'urn:DeviceInfo-com:serviceId:DeviceInfo1';
const GUEST = 'urn:WLANConfiguration-com:serviceId:WLANConfiguration3';
const PHONE = 'urn:X_VoIP-com:serviceId:X_VoIP1';

async function connect(overrides = {}) {
  const { router } = await startWithClient(
    { acceptsSelfClosing: true },
    async () => true,
  );
  const { lastUser, password } = router.state.login;
  const client = new Fritzbox({
    host: '127.0.0.1',
    port: router.port,
    ssl: false,
    igd: true,
    username: lastUser,
    password,
    ...overrides,
  });
  return { router, client };
}

test('an independent client reads over TR-064 and IGD', async () => {
  const { client } = await connect();
  expect(await client.exec(DEVICE, 'GetInfo')).toMatchObject({
    NewModelName: 'Example Box DSL',
    NewUpTime: '259200',
  });
  expect(
    await client.exec('urn:upnp-org:serviceId:WANIPConn1', 'GetStatusInfo'),
  ).toMatchObject({ NewConnectionStatus: 'Connected' });
});

test('it writes a WiFi name and a phone account, and reads them back', async () => {
  const { router, client } = await connect();
  const NewSSID = ' <Tom> & "007" ';
  await client.exec(GUEST, 'SetSSID', { NewSSID });
  expect(await client.exec(GUEST, 'GetSSID')).toEqual({ NewSSID });

  await client.exec(PHONE, 'X_AVM-DE_AddVoIPAccount', {
    NewVoIPAccountIndex: 2,
    NewVoIPRegistrar: 'sip.example',
    NewVoIPNumber: '0301234',
    NewVoIPUsername: 'user1',
    NewVoIPPassword: 'sipSecret',
    NewVoIPOutboundProxy: '',
    NewVoIPSTUNServer: '',
  });
  expect(
    await client.exec(PHONE, 'X_AVM-DE_GetVoIPAccount', {
      NewVoIPAccountIndex: 2,
    }),
  ).toMatchObject({
    NewVoIPNumber: '0301234',
    'NewX_AVM-DE_VoIPStatus': 'registered',
  });
  expect(JSON.stringify(router.calls)).not.toContain('sipSecret');
});

test('it is refused with a wrong password', async () => {
  const { router, client } = await connect({ password: 'wrong' });
  await expect(client.exec(DEVICE, 'GetInfo')).rejects.toMatchObject({
    code: 401,
  });
  expect(router.calls.at(-1).login).toBe('refused');
});

test('the announced TLS port serves with a self-signed certificate', async () => {
  const { router, client } = await connect();
  const port = Number(await client.getSecurityPort());
  const ask = rejectUnauthorized =>
    new Promise((resolve, reject) => {
      const path = '/upnp/control/deviceinfo';
      request(
        { host: '127.0.0.1', port, path, method: 'POST', rejectUnauthorized },
        response => resolve(response.resume().statusCode),
      )
        .on('error', reject)
        .end('');
    });
  await expect(ask(true)).rejects.toThrow(/self.signed/);
  expect(await ask(false)).toBe(500);
  expect(router.calls.at(-1)).toMatchObject({ tls: true, result: 502 });
});
