import {
  CASES_PER_PAGE,
  caseSchema,
  MESSAGES_PER_PAGE,
  NOTE_MAX,
  NOTES_MAX,
} from '../../contract/cases';
import { startTestServer } from '../testing';
import { sampleAnalysis, sampleCase } from '../testing/cases';
import { manualClock } from '../testing/helpers';
import { MESSAGES_PER_ACCOUNT } from './messages';
import { CASES_PER_ACCOUNT } from './opening';

const clock = manualClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

const MESSAGES = '/cases/case-1/messages';
const range = (count, from = 1) =>
  Array.from({ length: count }, (_, n) => from + n);
const seqs = ({ body }) => body.messages.map(({ seq }) => seq);

async function customerWithCase() {
  const customer = await server.addCustomer();
  const { body } = await customer.request('POST', '/cases', sampleCase());
  const desk = `/desk/cases/${body.caseNumber}`;
  return {
    ...customer,
    desk,
    opened: body,
    say: (clientId, text = 'Hello') =>
      customer.request('POST', MESSAGES, { clientId, body: text }),
    reply: (id, text = 'Good day') =>
      server.desk('POST', `${desk}/messages`, { id, body: text }),
    setStatus: status => server.desk('PUT', `${desk}/status`, { status }),
  };
}

test('the desk reads a case with the analysis as first sent', async () => {
  const { request, contract } = await server.addCustomer();
  const sent = sampleCase({
    analysisId: 'analysis-1',
    callbackPhone: '+493023125001',
    description: `<b>"Nothing"</b> loads'); -- 🙁`,
    attachment: { phoneModel: 'P8', answers: ['Red'], fixesTried: ['Restart'] },
  });
  expect((await request('POST', '/cases', sent)).body.code).toBe(
    'unknown_analysis',
  );
  await request('POST', '/analyses', sampleAnalysis());
  const again = sampleAnalysis({ overall: 'ok' });
  expect((await request('POST', '/analyses', again)).status).toBe(200);

  const { body } = await request('POST', '/cases', sent);
  expect(body).toMatchObject({ ...sent, status: 'open', lastSeq: 0 });
  expect(body.caseNumber).toMatch(/^C-\d{6}$/);
  expect(Object.keys(body).sort()).toEqual(
    Object.keys(caseSchema.fields).sort(),
  );
  expect((await request('GET', '/cases/case-1')).body).toEqual(body);
  expect(
    (await server.desk('GET', `/desk/cases/${body.caseNumber}`)).body,
  ).toEqual({
    ...body,
    customerNumber: contract.customer_number,
    analysis: sampleAnalysis(),
  });
});

test('needs a customer number', async () => {
  const { request } = await server.signIn('stranger@example.com');
  const replies = [
    await request('POST', '/cases', sampleCase()),
    await request('POST', '/analyses', sampleAnalysis()),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual([
    'not_linked',
    'not_linked',
  ]);
});

test('names the field that breaks its rule', async () => {
  const { request } = await server.addCustomer();
  for (const [field, value] of [
    ['description', 'Too short'],
    ['description', `short${' '.repeat(20)}`],
    ['description', 'x'.repeat(1001)],
    ['topic', '\u200b '],
    ['callbackPhone', '030 23125001'],
  ]) {
    const { body } = await request(
      'POST',
      '/cases',
      sampleCase({ [field]: value }),
    );
    expect(body).toMatchObject({ code: 'invalid', field });
  }
});

test('repeats that race each other store one case and one message', async () => {
  const { request } = await server.addCustomer();
  for (const [path, body] of [
    ['/analyses', sampleAnalysis()],
    ['/cases', sampleCase()],
    [MESSAGES, { clientId: 'm', body: 'Hello' }],
    ['/cases/case-1/close'],
  ]) {
    const replies = await Promise.all(
      range(8).map(() => request('POST', path, body)),
    );
    for (const reply of replies) {
      expect([reply.status, reply.body]).toEqual([200, replies[0].body]);
    }
  }
  expect((await request('GET', '/cases')).body.cases).toMatchObject([
    { lastSeq: 1, revision: 2, status: 'closed' },
  ]);
});

test("another account's ids are neither seen nor taken", async () => {
  const owner = await customerWithCase();
  await owner.say('m', 'Private');
  await owner.request('POST', '/analyses', sampleAnalysis());
  const { request } = await server.addCustomer();

  for (const id of ['case-1', owner.opened.caseNumber]) {
    const replies = [
      await request('GET', `/cases/${id}`),
      await request('GET', `/cases/${id}/messages`),
      await request('POST', `/cases/${id}/messages`, {
        clientId: 'm',
        body: 'x',
      }),
      await request('POST', `/cases/${id}/close`),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  }
  expect((await request('GET', owner.desk)).status).toBe(401);
  expect((await request('GET', '/cases')).body.cases).toEqual([]);
  const borrowed = sampleCase({ analysisId: 'analysis-1' });
  expect((await request('POST', '/cases', borrowed)).body.code).toBe(
    'unknown_analysis',
  );

  const own = await request('POST', '/cases', sampleCase());
  expect(own.body.caseNumber).not.toBe(owner.opened.caseNumber);
  const message = await request('POST', MESSAGES, {
    clientId: 'm',
    body: 'Mine',
  });
  expect(message.body.body).toBe('Mine');
});

test('a closed case takes repeats but nothing new, until reopened', async () => {
  const { request, say, reply, setStatus } = await customerWithCase();
  await reply('same');
  await setStatus('waiting_customer');
  const sent = await say('same');
  expect(sent.body).toMatchObject({ seq: 2, from: 'customer' });
  expect((await request('GET', '/cases/case-1')).body.status).toBe(
    'in_progress',
  );

  await request('POST', '/cases/case-1/close');
  expect((await say('same')).body).toEqual(sent.body);
  expect((await reply('same')).body).toMatchObject({ seq: 1, from: 'agent' });
  expect((await say('new')).body.code).toBe('case_closed');
  expect((await reply('new')).body.code).toBe('case_closed');
  await setStatus('open');
  expect((await say('new')).body.seq).toBe(3);
});

test('catching up during writes skips nothing, and pages go both ways', async () => {
  const { request, say, reply } = await customerWithCase();
  const total = 2 * MESSAGES_PER_PAGE + 10;
  const page = query => request('GET', MESSAGES + query);
  expect((await page('')).body).toEqual({ messages: [], next: null });

  const writes = Promise.all(
    range(total).map(n => (n % 2 ? say : reply)(`m${n}`)),
  );
  const seen = [];
  for (let n = 0; n < 5000 && seen.at(-1) !== total; n++) {
    seen.push(...seqs(await page(`?after=${seen.at(-1) ?? 0}`)));
  }
  await writes;
  expect(seen).toEqual(range(total));

  for (const [query, expected, next] of [
    ['', range(50, 61), 61],
    ['?before=61', range(50, 11), 11],
    ['?before=11', range(10), null],
    ['?before=0', [], null],
    ['?after=0', range(50), 50],
    ['?after=60', range(50, 61), null],
    ['?after=2147483647', [], null],
  ]) {
    const found = await page(query);
    expect([seqs(found), found.body.next]).toEqual([expected, next]);
  }
  expect((await page('?after=1&before=9')).status).toBe(400);
});

test('limits new cases and messages, but never a repeat', async () => {
  const { request, say } = await customerWithCase();
  const open = id => request('POST', '/cases', sampleCase({ id }));
  for (const n of range(CASES_PER_ACCOUNT.attempts - 1)) {
    expect((await open(`c${n}`)).status).toBe(200);
  }
  expect((await open('more')).status).toBe(429);
  expect((await open('c1')).status).toBe(200);

  for (const n of range(MESSAGES_PER_ACCOUNT.attempts)) {
    expect((await say(`m${n}`)).status).toBe(200);
  }
  expect((await say('more')).status).toBe(429);
  expect((await say('m1')).status).toBe(200);
});

test('pages cases by count and by size', async () => {
  const { request } = await server.addCustomer();
  const notes = range(NOTES_MAX).map(() => '\u0001'.repeat(NOTE_MAX));
  const longest = { phoneModel: null, answers: notes, fixesTried: notes };
  const ids = range(CASES_PER_PAGE + 5).map(n => `c${n}`);
  for (const [n, id] of ids.entries()) {
    clock.advance(CASES_PER_ACCOUNT.windowMs);
    const attachment = n < 5 ? longest : null;
    await request('POST', '/cases', sampleCase({ id, attachment }));
  }
  const seen = [];
  for (let query = ''; query !== null;) {
    const { body } = await request('GET', `/cases${query}`);
    expect(JSON.stringify(body).length).toBeLessThan(510_000);
    seen.push(...body.cases.map(({ id }) => id));
    query = body.next && `?before=${body.next}`;
  }
  expect(seen).toEqual(ids.reverse());
});

test('the desk lists by status, and polling for changes misses none', async () => {
  const customers = [];
  for (let n = 0; n < 8; n++) {
    customers.push(await customerWithCase());
  }
  const known = new Map();
  let after = '0';
  async function poll() {
    const { body } = await server.desk(
      'GET',
      `/desk/cases?changedAfter=${after}`,
    );
    body.cases.forEach(each => known.set(each.caseNumber, each));
    after = body.next;
    return body.cases.length;
  }
  let isWriting = true;
  const writes = Promise.all(
    customers.map(async ({ say, setStatus }) => {
      await Promise.all(range(5).map(n => say(`m${n}`)));
      await setStatus('waiting_customer');
    }),
  ).finally(() => (isWriting = false));
  for (let n = 0; n < 5000 && isWriting; n++) {
    await poll();
  }
  await writes;
  for (let n = 0; n < 10 && (await poll()) > 0; n++);

  const { body } = await server.desk(
    'GET',
    '/desk/cases?status=waiting_customer',
  );
  expect(body.cases).toHaveLength(8);
  expect(body.cases).toEqual(
    customers.map(({ opened }) => known.get(opened.caseNumber)).reverse(),
  );
});
