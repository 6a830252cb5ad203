import { startTestServer } from '../testing';
import { REFUSED_LINKS_PER_ACCOUNT } from './links';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const link = ({ request }, customerNumber) =>
  request('POST', '/account/customer-number', { customerNumber });
const linkedNumber = async ({ request }) =>
  (await request('GET', '/account')).body.customerNumber;
const deskPath = (contract, part) =>
  `/desk/contracts/${contract.customer_number}/${part}`;
const setEmail = (contract, email) =>
  server.desk('PUT', deskPath(contract, 'email'), { email });

test('links the number as typed, once, and gives the postcode', async () => {
  const { email } = await server.addContract({ customer_number: 'K-0042' });
  const second = await server.addContract({ email });
  const owner = await server.signIn(email);
  const replies = await Promise.all([
    link(owner, ' k 00 42'),
    link(owner, 'K-0042'),
  ]);
  for (const { body } of replies) {
    expect(body).toMatchObject({
      email,
      customerNumber: 'K-0042',
      postcode: '01067',
    });
  }
  expect(await link(owner, second.customer_number)).toMatchObject({
    status: 409,
    body: { code: 'already_linked' },
  });
  expect(await linkedNumber(owner)).toBe('K-0042');
});

test("refuses an unknown number and another's number alike", async () => {
  const free = await server.addContract();
  const taken = await server.addCustomer();
  const stranger = await server.signIn('stranger@example.com');
  const unknown = await link(stranger, 'NOBODY');
  expect(unknown).toMatchObject({
    status: 403,
    body: { code: 'link_refused' },
  });
  for (const contract of [free, taken.contract]) {
    const { status, body } = await link(stranger, contract.customer_number);
    expect([status, body]).toEqual([unknown.status, unknown.body]);
  }
  expect(await linkedNumber(stranger)).toBeNull();
});

test('limits simultaneous guesses at a number', async () => {
  const guesser = await server.signIn('guesser@example.com');
  const replies = await Promise.all(
    Array.from({ length: 30 }, (_, n) => link(guesser, `X${n}`)),
  );
  expect(replies.filter(({ status }) => status !== 429)).toHaveLength(
    REFUSED_LINKS_PER_ACCOUNT.attempts,
  );
});

test('the desk undoes a link, and the owner may link again', async () => {
  const owner = await server.addCustomer();
  const undo = () => server.desk('DELETE', deskPath(owner.contract, 'link'));
  expect((await undo()).body).toEqual({ deleted: true });
  expect((await undo()).body).toEqual({ deleted: false });
  expect(await linkedNumber(owner)).toBeNull();
  expect((await link(owner, owner.contract.customer_number)).status).toBe(200);
});

test('importing again, or saving the same e-mail, keeps the link', async () => {
  const owner = await server.addCustomer();
  await server.addContract(owner.contract);
  await setEmail(owner.contract, owner.contract.email.toUpperCase());
  expect(await linkedNumber(owner)).toBe(owner.contract.customer_number);
});

test.each([
  ['desk', setEmail],
  ['import', (contract, email) => server.addContract({ ...contract, email })],
])(
  'a new e-mail by %s hands contract and line to its holder',
  async (way, change) => {
    const former = await server.addCustomer();
    const { customer_number, activation_code } = former.contract;
    await former.request('POST', '/landline/activate', {
      activationCode: activation_code,
      routerSerial: 'A1',
    });
    await change(former.contract, `${way}@example.com`);

    expect(await linkedNumber(former)).toBeNull();
    expect((await former.request('GET', '/landline')).body.status).toBe('none');
    expect((await link(former, customer_number)).status).toBe(403);
    const holder = await server.signIn(`${way}@example.com`);
    expect((await link(holder, customer_number)).status).toBe(200);
    expect((await holder.request('GET', '/landline')).body.status).toBe(
      'active',
    );
  },
);

test('an account whose link has lapsed may link another contract', async () => {
  const owner = await server.addCustomer();
  await server.addContract({ ...owner.contract, email: 'moved@example.com' });
  const next = await server.addContract({ email: owner.contract.email });
  expect((await link(owner, next.customer_number)).status).toBe(200);
});

test('desk routes need the desk token and a known contract', async () => {
  const { contract, request } = await server.addCustomer();
  const body = { email: 'new@example.com' };
  const unknown = { customer_number: 'NOBODY' };
  expect((await request('PUT', deskPath(contract, 'email'), body)).status).toBe(
    401,
  );
  expect((await request('DELETE', deskPath(contract, 'link'))).status).toBe(
    401,
  );
  expect((await setEmail(unknown, body.email)).status).toBe(404);
  expect((await server.desk('DELETE', deskPath(unknown, 'link'))).status).toBe(
    404,
  );
});
