import fc from 'fast-check';
import { FRAMES_PER_HEARTBEAT } from '../contract/cases';
import { refusalSchema } from '../contract/errors';
import { shippedHelp } from '../contract/help/shipped';
import { startTestServer } from './testing';
import { softwareAuthenticator } from './testing/authenticator';
import { openCaseSocket, sampleAnalysis, sampleCase } from './testing/cases';
import {
  manualClock,
  sampleFeedback,
  sampleNotice,
  samplePromotion,
} from './testing/helpers';

const SEED = 4004;
const clock = manualClock();
let server, customer, contract;
beforeAll(async () => {
  server = await startTestServer({ clock });
  customer = await server.addCustomer();
  contract = await server.addContract();
  await customer.request('POST', '/cases', sampleCase());
});
afterAll(() => server.close());

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.base64String().map(text => text.replace(/\W/g, '')),
  fc.constantFrom(
    ...[undefined, null, '', ' ', '\0', '\ud800', 'x'.repeat(3000), [], {}],
    ...[-1, 2 ** 31, 1e308, '2147483648', '9'.repeat(30), 'C-9999999999'],
    ...['0000-00-00T00:00:00Z', '${path}', "'; --", '__proto__'],
    ...[{ toString: 1 }, { length: 1e9 }, [null], [[]]],
  ),
);

const pathsIn = value => [
  [],
  ...(typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, part]) =>
        pathsIn(part).map(path => [key, ...path]),
      )
    : []),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaced(value[key], rest, replacement);
  return copy;
}

/** Spoils one part of a valid input, so that the rest gets past the schema. */
const flaws = fc.tuple(fc.nat(), awkward);
function spoil(valid, [index, replacement]) {
  const paths = pathsIn(valid);
  return replaced(valid, paths[index % paths.length], replacement);
}

function expectTyped({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status !== 200) {
    refusalSchema.validateSync(body, { strict: true });
  }
}

const call = (method, path, body?) =>
  (path.startsWith('/desk') ? server.desk : customer.request)(
    method,
    path,
    body,
  );
const options = async path => (await call('POST', `${path}/options`)).body;

let ids = 0;
const id = () => `id-${++ids}`;
const email = () => `${id()}@example.com`;
const line = { routerSerial: 'AB12', moveToThisRouter: true };
const attachment = { phoneModel: 'P8', answers: ['Red'], fixesTried: ['None'] };
const newKey = () => softwareAuthenticator('http://localhost');
let knownKey;

const bodies = {
  'POST /auth/otp/request': () => ({ email: email() }),
  'POST /auth/otp/verify': () => ({
    email: email(),
    code: '123456',
    attemptId: 'a'.repeat(32),
  }),
  'POST /auth/passkey': async () => {
    if (!knownKey) {
      knownKey = newKey();
      const credential = knownKey.create(await options('/account/passkeys'));
      await call('POST', '/account/passkeys', { name: 'P8', credential });
    }
    return { credential: knownKey.get(await options('/auth/passkey')) };
  },
  'POST /account/passkeys': async () => {
    for (const each of (await call('GET', '/account/passkeys')).body.passkeys) {
      await call('DELETE', `/account/passkeys/${each.id}`);
    }
    const credential = newKey().create(await options('/account/passkeys'));
    return { name: 'P8', credential };
  },
  'POST /account/customer-number': () => ({ customerNumber: 'K1' }),
  'POST /landline/activate': () => ({
    ...line,
    activationCode: 'A'.repeat(12),
  }),
  'POST /landline/resume': () => line,
  'POST /feedback': () => sampleFeedback({ id: id() }),
  'POST /analyses': () => sampleAnalysis({ id: id() }),
  'POST /cases': () => sampleCase({ id: id(), attachment }),
  'POST /cases/case-1/messages': () => ({ clientId: id(), body: 'Hello' }),
  'POST /desk/cases/C-100001/messages': () => ({ id: id(), body: 'Hello' }),
  'PUT /desk/cases/C-100001/status': () => ({ status: 'open' }),
  'PUT /desk/promotions/p': () => samplePromotion(),
  'PUT /desk/outages/o': () => sampleNotice({ postcodes: ['01067'] }),
  'PUT /desk/contracts/K100002/email': () => ({ email: email() }),
  'POST /desk/contracts': () => ({ rows: [contract] }),
  'PUT /desk/help': () => ({
    updatedAt: new Date(clock.now()).toISOString(),
    topics: shippedHelp.topics.slice(0, 1),
    nodes: shippedHelp.nodes.slice(0, 1),
    instructions: shippedHelp.instructions.slice(0, 1),
  }),
};

test.each(Object.keys(bodies))('%s survives spoiled bodies', route =>
  fc.assert(
    fc.asyncProperty(flaws, async flaw => {
      const [method, path] = route.split(' ');
      clock.advance(10 * 60_000); // Keeps the attempt limits out of the way.
      expectTyped(await call(method, path, spoil(await bodies[route](), flaw)));
    }),
    { seed: SEED, numRuns: 150 },
  ),
);

test.each([
  'GET /cases?before=*',
  'GET /cases/*',
  'POST /cases/*/close',
  'GET /cases/case-1/messages?after=*',
  'GET /cases/case-1/messages?before=*',
  'DELETE /account/passkeys/*',
  'GET /desk/cases/*',
  'GET /desk/cases?status=*',
  'GET /desk/cases?changedAfter=*',
  'GET /desk/feedback?before=*',
  'DELETE /desk/promotions/*',
  'DELETE /desk/contracts/*/link',
])('%s survives odd addresses', route =>
  fc.assert(
    fc.asyncProperty(awkward, async value => {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      const encoded = encodeURIComponent(Buffer.from(text ?? '').toString());
      const [method, path] = route.split(' ');
      expectTyped(await call(method, path.replace('*', encoded)));
    }),
    { seed: SEED, numRuns: 80 },
  ),
);

test('every frame gets an ack or a typed refusal', async () => {
  const valid = () => ({
    type: 'send',
    caseId: 'case-1',
    clientId: id(),
    body: 'Hi',
  });
  const frames = fc.oneof(
    {
      weight: 4,
      arbitrary: flaws.map(flaw => JSON.stringify(spoil(valid(), flaw)) ?? ''),
    },
    fc.uint8Array(),
    fc.nat(8000).map(depth => '['.repeat(depth) + ']'.repeat(depth)),
  );
  for (let round = 0; round < 5; round++) {
    const { socket, received } = await openCaseSocket(
      server.url,
      customer.token,
    );
    const numRuns = FRAMES_PER_HEARTBEAT;
    fc.sample(frames, { seed: SEED + round, numRuns }).forEach(frame =>
      socket.send(frame),
    );
    for (const { code = 'ack' } of await received(numRuns, 'ack', 'refused')) {
      expect(['ack', 'invalid', 'malformed', 'not_found']).toContain(code);
    }
  }
});
