import { activationReplySchema, landlineSchema } from '../../contract/landline';
import { startTestServer } from '../testing';
import { NO_PHONE } from '../testing/customers';
import { manualClock } from '../testing/helpers';
import { WRONG_CODES_PER_CONTRACT } from './activate';

const DAY_MS = 24 * 3_600_000;
const NOON = new Date(2030, 5, 10, 12).getTime();
const WRONG = { activationCode: 'ZZZZZZZZZZZZ' };
const clock = manualClock(NOON);
let server;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterEach(() => clock.advance(NOON - clock.now()));
afterAll(() => server.close());

function landlineOf({ request, contract }) {
  async function call(schema, ...args) {
    const { status, headers, body } = await request(...args);
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    return schema.validateSync(body, { strict: true });
  }
  const post = (path, body) =>
    call(activationReplySchema, 'POST', path, {
      routerSerial: 'AB12-CD34',
      ...body,
    });
  return {
    contract,
    request,
    activate: changes =>
      post('/landline/activate', {
        activationCode: contract.activation_code,
        ...changes,
      }),
    resume: changes => post('/landline/resume', changes),
    read: () => call(landlineSchema, 'GET', '/landline'),
  };
}

const customer = async (...rows) =>
  landlineOf(await server.addCustomer(...rows));
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const failed = (errorCode, more = {}) => ({
  status: 'failed',
  phoneNumber: null,
  error: expect.stringMatching(/\w.+\.$/),
  errorCode,
  today: expect.any(String),
  ...more,
});

test("relays the settings of each of the contract's numbers", async () => {
  const { activate, read, contract } = await customer(
    {
      phone_number: '0302319002',
      sip_password: 'Pass.word_1',
      country_code: '49',
      area_code: '30',
    },
    {
      phone_number: '0302319001',
      sip_user: 'second',
      sip_proxy: 'proxy.example.com',
    },
  );
  expect(await read()).toEqual({
    status: 'none',
    phoneNumber: null,
    today: '2030-06-10',
  });
  const shared = {
    registrar: 'sip.example.com',
    password: 'Pass.word_1',
    countryCode: '49',
    areaCode: '30',
  };
  const line = {
    status: 'active',
    phoneNumber: '0302319002',
    today: '2030-06-10',
    routerSerial: 'AB12-CD34',
    settings: [
      { ...shared, number: '0302319002', user: contract.sip_user, proxy: '' },
      {
        ...shared,
        number: '0302319001',
        user: 'second',
        proxy: 'proxy.example.com',
      },
    ],
  };
  const activationCode = contract.activation_code
    .toLowerCase()
    .replace(/..../g, '$&-\u200b ');
  expect(await activate({ activationCode })).toEqual({
    ...line,
    error: null,
    errorCode: null,
  });
  expect(await read()).toEqual(line);
});

test('repeats its answer after expiry, wrong codes and a new import', async () => {
  const { activate, resume, contract } = await customer({
    expires_on: '2030-06-10',
  });
  const first = await activate();
  expect(first.status).toBe('active');
  expect(await activate({ routerSerial: ' ab:12.cd 34' })).toEqual(first);
  await server.addContract(contract);
  clock.advance(DAY_MS);
  await times(WRONG_CODES_PER_CONTRACT.attempts, () => activate(WRONG));
  expect((await activate(WRONG)).errorCode).toBe('too_many_attempts');
  expect(await activate()).toEqual({ ...first, today: '2030-06-11' });
  expect(await resume()).toEqual({ ...first, today: '2030-06-11' });
});

test("another customer's code looks unknown, and stays usable", async () => {
  const [own, other] = [await customer(), await customer()];
  const unknown = await own.activate(WRONG);
  expect(unknown).toEqual(failed('unknown_code'));
  expect(
    await own.activate({ activationCode: other.contract.activation_code }),
  ).toEqual(unknown);
  expect((await other.activate()).status).toBe('active');
});

test('only the right code learns that it has expired', async () => {
  const { activate, resume } = await customer({ expires_on: '2030-06-09' });
  expect(await activate()).toEqual(failed('expired'));
  expect(await activate(WRONG)).toEqual(failed('unknown_code'));
  expect(await resume()).toEqual(failed('code_required'));
});

test('refuses an internet-only contract', async () => {
  expect(await (await customer(NO_PHONE)).activate()).toEqual(
    failed('no_phone_service'),
  );
});

test('refuses an account that is not linked, even with the right code', async () => {
  const contract = await server.addContract();
  const { activate, read } = landlineOf({
    contract,
    ...(await server.signIn(contract.email)),
  });
  expect(await activate()).toEqual(failed('not_linked'));
  expect((await read()).status).toBe('none');
});

test.each([
  [{ activationCode: 'ABCDEFGH123' }, 'activationCode', 'You entered 11'],
  [{ activationCode: 'ABCDEFGH12ß' }, 'activationCode', 'no "ß"'],
  [{ activationCode: ' - ' }, 'activationCode', 'Enter the'],
  [{ activationCode: undefined }, 'activationCode', 'Enter the'],
  [{ routerSerial: '--' }, 'routerSerial', 'letters or digits'],
])('says what is wrong with %j', async (changes, field, words) => {
  const { request } = await customer();
  const body = { ...WRONG, routerSerial: 'A1', ...changes };
  expect(await request('POST', '/landline/activate', body)).toMatchObject({
    status: 400,
    body: { field, message: expect.stringContaining(words) },
  });
});

test('simultaneous guesses cannot exceed the limit, which also stops the right code', async () => {
  const { attempts, windowMs } = WRONG_CODES_PER_CONTRACT;
  const { activate } = await customer();
  const replies = await times(40, () => activate(WRONG));
  expect(
    replies.filter(({ errorCode }) => errorCode === 'unknown_code'),
  ).toHaveLength(attempts);
  const locked = await activate();
  expect(locked).toEqual(
    failed('too_many_attempts', { retryAfterSeconds: windowMs / 1000 }),
  );
  expect(await activate(WRONG)).toEqual(locked);
  clock.advance(windowMs);
  expect((await activate()).status).toBe('active');
});

test('of 50 simultaneous activations for different routers, one wins', async () => {
  const { activate, read } = await customer();
  const replies = await times(50, (_, n) =>
    activate({ routerSerial: `R${n}` }),
  );
  const { routerSerial } = await read();
  expect(replies.filter(({ status }) => status === 'active')).toMatchObject([
    { routerSerial },
  ]);
  expect(replies.filter(({ status }) => status !== 'active')).toEqual(
    Array(49).fill(failed('in_use_elsewhere', { routerSerial })),
  );
});

test.each(['activate', 'resume'])(
  '%s moves the line only when the owner confirms',
  async way => {
    const line = await customer();
    await line.activate();
    expect(await line[way]({ routerSerial: 'NEW' })).toEqual(
      failed('in_use_elsewhere', { routerSerial: 'AB12-CD34' }),
    );
    const moved = await line[way]({
      routerSerial: 'NEW',
      moveToThisRouter: true,
    });
    expect(moved).toMatchObject({ status: 'active', routerSerial: 'NEW' });
    expect(await line[way]({ routerSerial: 'NEW' })).toEqual(moved);
    expect(await line[way]()).toEqual(
      failed('in_use_elsewhere', { routerSerial: 'NEW' }),
    );
  },
);

test('a number not yet ported relays nothing, and is finished without the letter', async () => {
  const { activate, resume, read, contract } = await customer({
    starts_on: '2030-06-12',
    expires_on: '2030-06-12',
  });
  const pending = {
    status: 'pending',
    phoneNumber: contract.phone_number,
    startsOn: '2030-06-12',
    today: '2030-06-10',
    routerSerial: 'AB12-CD34',
  };
  const reply = { ...pending, error: null, errorCode: null };
  expect(await activate()).toEqual(reply);
  expect(await resume({ moveToThisRouter: true })).toEqual(reply);
  clock.advance(3 * DAY_MS);
  expect(await read()).toEqual({ ...pending, today: '2030-06-13' });
  expect(await resume({ routerSerial: 'OTHER' })).toMatchObject({
    status: 'active',
    startsOn: '2030-06-12',
    routerSerial: 'OTHER',
    settings: [{ password: contract.sip_password }],
  });
});

test('follows a later import: a new password, then no phone at all', async () => {
  const { activate, resume, read, contract } = await customer();
  await activate();
  await server.addContract({ ...contract, sip_password: 'changed' });
  expect((await read()).settings).toMatchObject([{ password: 'changed' }]);
  await server.addContract({ ...contract, ...NO_PHONE });
  expect((await read()).status).toBe('none');
  expect(await resume()).toEqual(failed('no_phone_service'));
});

test('the line starts on its date, not the day after', async () => {
  const { activate } = await customer({ starts_on: '2030-06-10' });
  expect((await activate()).status).toBe('active');
});
