import {
  atHome,
  expectFailure,
  launchAltered,
  withOutput,
} from './testing/home';

async function lineOf(state, alterations = {}) {
  const { home } = await atHome(state);
  const { access } = await launchAltered(home, alterations);
  return (await access.find()).getLineStatus();
}
const session = (status, lastError) => ({ session: { status, lastError } });
const dslInactive = {
  'X_AVM-DE_GetDSLInfo': withOutput('NewLinkStatus', 'Down'),
  'X_AVM-DE_GetDSLDiagnoseInfo': withOutput('NewX_AVM-DE_DSLActive', '0'),
};

describe.each([
  ['dsl', 'dsl'],
  ['cable', 'cable'],
  ['fibre', 'fibre'],
  ['modem', 'modem'],
  ['igd_only', 'unknown'],
])('a %s router', (kind, reported) => {
  test.each([
    ['up', { link: 'up', session: 'connected' }],
    [
      'down',
      {
        link: 'down',
        session: 'disconnected',
        downKbps: null,
        noiseMarginDb: null,
      },
    ],
    ['initializing', { link: 'syncing', sessionUptimeSeconds: null }],
  ])('with its line %s', async (link, expected) => {
    expect(await lineOf({ kind, link })).toMatchObject({
      kind: reported,
      ...expected,
    });
  });
});

test.each([
  [
    { noiseMarginDb: 2.5 },
    { noiseMarginDb: 2.5, downKbps: 100_000, upKbps: 40_000 },
  ],
  [{ link: 'down', cableBreakMetres: 120 }, { cableBreak: { metres: 120 } }],
  [
    session('Disconnected', 'ERROR_AUTHENTICATION_FAILURE'),
    { link: 'up', session: 'disconnected', lastError: 'login_rejected' },
  ],
  [
    session('Disconnected', 'ERROR_ACCOUNT_DISABLED'),
    { lastError: 'account_blocked' },
  ],
  [
    session('Authenticating', 'ERROR_NONE'),
    { session: 'connecting', lastError: null },
  ],
  [{ igdEnabled: false }, { kind: 'dsl', link: 'up', session: 'unknown' }],
  [
    { igdEnabled: false, link: 'down' },
    { kind: 'dsl', link: 'down' },
  ],
  [{ tr064Enabled: false }, { kind: 'dsl', link: 'up', session: 'connected' }],
  [{ oldFirmware: true }, { kind: 'dsl', link: 'up', session: 'connected' }],
])('%j is read as %j', async (state, expected) => {
  expect(await lineOf(state)).toMatchObject(expected);
});

test('all reads leave before the first reply, and none logs in', async () => {
  const { home, access, sent } = await atHome(
    {},
    { roundTrip: { lanMs: 400 } },
  );
  await (await access.find()).getLineStatus();
  const reads = home.requests.filter(({ method }) => method === 'POST');
  expect(reads).toHaveLength(5);
  expect(Math.max(...reads.map(read => read.startedAt))).toBeLessThan(
    Math.min(...reads.map(read => read.endedAt)),
  );
  expect(JSON.stringify(sent)).not.toContain('UserID');
});

test('an unused DSL socket is no line fault', async () => {
  expect(await lineOf({}, dslInactive)).toMatchObject({
    kind: 'modem',
    link: 'up',
  });
  await expectFailure(
    lineOf({ igdEnabled: false }, dslInactive),
    'unsupported',
  );
  await expectFailure(
    lineOf(
      { igdEnabled: false },
      { ...dslInactive, 'X_AVM-DE_GetDSLDiagnoseInfo': 'hang' },
    ),
    'timeout',
  );
});

test.each([
  'GetCommonLinkProperties',
  'GetStatusInfo',
  'GetAddonInfos',
  'X_AVM-DE_GetDSLInfo',
  'X_AVM-DE_GetDSLDiagnoseInfo',
])('a hanging %s loses no other answer', async action => {
  for (const link of ['up', 'down']) {
    expect(await lineOf({ link }, { [action]: 'hang' })).toMatchObject({
      kind: 'dsl',
      link,
    });
  }
});

test.each(['Unavailable', '', 'constructor'])(
  'the link state "%s" is unreadable',
  async word => {
    const GetCommonLinkProperties = withOutput('NewPhysicalLinkStatus', word);
    await expect(
      lineOf({ kind: 'cable' }, { GetCommonLinkProperties }),
    ).rejects.toMatchObject({
      kind: expect.stringMatching(/bad_reply|unsupported/),
    });
  },
);

test('an unknown session state is not a fault', async () => {
  const GetStatusInfo = withOutput('NewConnectionStatus', 'Dozing');
  expect(await lineOf({}, { GetStatusInfo })).toMatchObject({
    link: 'up',
    session: 'unknown',
  });
});

test('a cable router without IGD keeps its status to itself', async () => {
  await expectFailure(
    lineOf({ kind: 'cable', igdEnabled: false }),
    'unsupported',
  );
});

test('a cancelled read says so', async () => {
  const { access } = await atHome();
  await expectFailure(
    (await access.find()).getLineStatus(AbortSignal.abort()),
    'cancelled',
  );
});
