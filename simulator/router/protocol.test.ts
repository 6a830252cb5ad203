import { field, md5, startWithClient } from './testing/soapClient';

const DEVICE = 'DeviceInfo:1';
const DSL = 'WANDSLInterfaceConfig:1';
const WIFI = 'WLANConfiguration:1';
const igd = (path = '/igdupnp/control/WANIPConn1') => ({
  type: 'urn:schemas-upnp-org:service:WANIPConnection:1',
  path,
});

test('a digest nonce works with a rising count, never with a repeated one', async () => {
  const { router, post } = await startWithClient();
  const { challenge } = await post(DEVICE, 'GetInfo');
  const [, nonce] = /nonce="([0-9A-F]{16})"/.exec(challenge);
  const { lastUser, password } = router.state.login;
  const uri = '/upnp/control/deviceinfo';
  const statusWith = async nc => {
    const secret = md5(lastUser, 'HTTPS Access', password);
    const response = md5(secret, nonce, nc, 'c', 'auth', md5('POST', uri));
    const Authorization = `Digest username="${lastUser}", realm="HTTPS Access", nonce="${nonce}", uri="${uri}", qop=auth, nc=${nc}, cnonce="c", response="${response}"`;
    const options = { headers: { Authorization } };
    return (await post(DEVICE, 'GetInfo', {}, options)).status;
  };
  expect(await statusWith('00000001')).toBe(200);
  expect(await statusWith('00000002')).toBe(200);
  expect(await statusWith('00000002')).toBe(401);
  router.powerCycle();
  expect(await statusWith('00000003')).toBe(401);
});

test('the header login works once per nonce, and refuses with HTTP 200', async () => {
  const { post, clientAuth } = await startWithClient();
  const header = await clientAuth();
  const first = await post(DEVICE, 'GetInfo', {}, { header });
  expect(field(first.xml, 'Status')).toBe('Authenticated');
  expect(first.xml).toContain('NextChallenge');
  for (const stale of [header, await clientAuth('wrong')]) {
    const reply = await post(DEVICE, 'GetInfo', {}, { header: stale });
    expect(reply).toMatchObject({ status: 200, fault: '503' });
  }
});

test.each([
  ['SetSSID', {}, '402'],
  ['SetSSID', { NewSSID: 'a', NewOther: 'b' }, '402'],
  ['SetSSID', { NewSSID: '' }, '801'],
  ['SetSSID', { NewSSID: 'a'.repeat(33) }, '802'],
  ['SetSSID', { NewSSID: 'Küche' }, '803'],
  ['SetSSID', { NewSSID: '<' }, '502'],
  ['SetEnable', { NewEnable: 'true' }, '600'],
  ['SetSecurityKeys', { NewKeyPassphrase: 'long enough' }, '402'],
  ['constructor', {}, '401'],
])('%s with %j gives fault %s', async (action, args, fault) => {
  const { router, call } = await startWithClient();
  const before = router.state;
  expect(await call(WIFI, action, args)).toMatchObject({ status: 500, fault });
  expect(router.state).toEqual(before);
});

test('a self-closing action is refused, an oversized request too', async () => {
  const { post } = await startWithClient();
  const element = `<u:GetSecurityPort xmlns:u="urn:dslforum-org:service:${DEVICE}"/>`;
  const reply = await post(DEVICE, 'GetSecurityPort', {}, { element });
  expect(reply.fault).toBe('502');
  const large = await post(WIFI, 'SetSSID', { NewSSID: 'a'.repeat(70_000) });
  expect(large.status).toBe(413);
});

test('the line is readable without a password', async () => {
  const { router, post } = await startWithClient({ noiseMarginDb: 2.5 });
  const info = await post(DSL, 'X_AVM-DE_GetDSLInfo');
  expect(info.get('DownstreamNoiseMargin')).toBe('25');
  router.update({ link: 'down', cableBreakMetres: 40 });
  const diagnosis = await post(DSL, 'X_AVM-DE_GetDSLDiagnoseInfo');
  expect(diagnosis.get('X_AVM-DE_CableNokDistance')).toBe('40');
  const session = await post('', 'GetStatusInfo', {}, igd());
  expect(session.get('ConnectionStatus')).toBe('Disconnected');
  expect((await post('', 'ForceTermination', {}, igd())).fault).toBe('606');
  router.update({ faults: { statusActions: true } });
  expect((await post(DSL, 'X_AVM-DE_GetDSLInfo')).fault).toBe('501');
});

test.each(['cable', 'fibre', 'modem'])(
  'a %s router lists the DSL service, which faults',
  async kind => {
    const { get, post } = await startWithClient({ kind });
    expect(await (await get('/tr64desc.xml')).text()).toContain(DSL);
    expect((await post(DSL, 'X_AVM-DE_GetDSLInfo')).fault).toBe('401');
  },
);

test('kind and protocols switch while it runs', async () => {
  const { router, get, post } = await startWithClient();
  const statuses = () =>
    Promise.all(
      ['/tr64desc.xml', '/igddesc.xml', '/rootDesc.xml'].map(
        async path => (await get(path)).status,
      ),
    );
  expect(await statuses()).toEqual([200, 200, 404]);
  router.update({ tr064Enabled: false });
  expect(await statuses()).toEqual([404, 200, 404]);
  expect((await post(DEVICE, 'GetSecurityPort')).fault).toBe('401');
  router.update({ kind: 'igd_only' });
  expect(await statuses()).toEqual([404, 404, 200]);
  expect(router.descriptionUrl).toMatch(/rootDesc.xml$/);
  const session = await post('', 'GetStatusInfo', {}, igd('/ctl/IPConn'));
  expect(session.get('ConnectionStatus')).toBe('Connected');
});

test('descriptions and SOAP misbehave on demand, separately', async () => {
  const { router, get, post } = await startWithClient();
  const ask = (soap, options = {}) => {
    router.update({ faults: { soap } });
    return post(DEVICE, 'GetSecurityPort', {}, options);
  };
  await expect(ask('drop')).rejects.toThrow('fetch failed');
  await expect(
    ask('hang', { signal: AbortSignal.timeout(100) }),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
  expect((await ask('html')).xml).toContain('<html>');
  expect((await ask('broken_xml')).xml).not.toContain('</s:Envelope>');
  expect((await ask('wrong_shape')).xml).not.toContain('Envelope');
  expect((await ask('oversized')).xml.length).toBeGreaterThan(2 ** 20);
  expect(await (await get('/tr64desc.xml')).text()).toMatch(/<\/root>\n$/);
  router.update({ faults: { description: 'html' } });
  expect(await (await get('/tr64desc.xml')).text()).toContain('<html>');
});
