import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastify from 'fastify';
import { startTestServer } from '../testing';
import { openCaseSocket, sampleAnalysis, sampleCase } from '../testing/cases';
import { sampleNotice } from '../testing/helpers';
import { listOperations } from '../testing/operations';

const served = ['GET /probe', 'GET /status/outage'];
let server, customer, operations;
beforeAll(async () => {
  const watchRoutes = ({ fastify: app }) =>
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') {
        served.push(`${method} ${url}`);
      }
    });
  subscribe('fastify.initialization', watchRoutes);
  server = await startTestServer({
    androidAppId: 'example.helper',
    iosAppId: 'ABCDE12345.example.helper',
  });
  unsubscribe('fastify.initialization', watchRoutes);
  customer = await server.addCustomer();
  operations = await listOperations(server.url);
});
afterAll(() => server.close());

const named = name => operations.find(each => each.name === name).operation;
const jsonOf = ({ content }) => content['application/json'].schema;

async function flawsOf(schema, value) {
  const app = fastify({
    ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
  }).post('/', { schema: { body: schema } }, async () => ({}));
  const reply = await app.inject({ method: 'POST', url: '/', body: value });
  return reply.json().message;
}

test('lists exactly the routes that are served', () => {
  expect(operations.map(({ name }) => name).sort()).toEqual(served.sort());
});

test('the manual names every route', () => {
  const manual = ['server.md', 'api.md']
    .map(page => readFileSync(join(__dirname, '../../docs', page), 'utf8'))
    .join('');
  expect(
    served.filter(name => !new RegExp(`\`${name}[\`[?]`).test(manual)),
  ).toEqual([]);
});

test('each route admits exactly the callers that it names', async () => {
  for (const { name, operation } of operations) {
    const [method, path] = name.split(' ');
    const { token } = name.endsWith('/sign-out')
      ? await server.signIn('leaving@example.com')
      : customer;
    const callers = {
      guest: 'nobody',
      customer: token,
      desk: server.settings.deskToken,
    };
    const admitted = [];
    for (const [caller, bearer] of Object.entries(callers)) {
      const response = await fetch(`${server.url}${path}?bytes=1`, {
        method,
        headers: { Authorization: `Bearer ${bearer}` },
      });
      await response.arrayBuffer();
      if (response.status !== 401) {
        admitted.push(caller);
      }
    }
    expect([name, admitted]).toEqual([
      name,
      Object.keys(operation.security[0] ?? callers),
    ]);
    expect(path.startsWith('/desk/')).toBe(admitted.join() === 'desk');
  }
});

test('real requests, replies and frames fit their schemas', async () => {
  const { received } = await openCaseSocket(server.url, customer.token);
  for (const [name, body] of [
    ['POST /analyses', sampleAnalysis({ cause: null })],
    ['POST /cases', sampleCase({ analysisId: 'analysis-1' })],
    ['PUT /desk/outages/:id', sampleNotice()],
    ['GET /desk/cases/:caseNumber'],
    ['GET /cases'],
    ['GET /account'],
    ['GET /landline'],
    ['GET /help'],
    ['GET /instructions'],
    ['GET /status/outage'],
  ]) {
    const [method, path] = name.replace(/:\w+/, 'C-100001').split(' ');
    const call = path.startsWith('/desk/') ? server.desk : customer.request;
    const { requestBody, responses } = named(name);
    const reply = await call(method, path, body);
    expect([
      name,
      body && (await flawsOf(jsonOf(requestBody), body)),
      await flawsOf(jsonOf(responses[200]), reply.body),
    ]).toEqual([name, undefined, undefined]);
  }
  const { schemas } = (await server.request('GET', '/openapi.json')).body
    .components;
  const [frame] = await received(1, 'status');
  expect(await flawsOf(schemas['frame.status'], frame)).toBeUndefined();
  expect(await flawsOf(jsonOf(named('POST /cases').requestBody), {})).toMatch(
    /required/,
  );
});
