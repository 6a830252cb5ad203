import { setTimeout as sleep } from 'node:timers/promises';
import { SOCKET_CLOSE } from '../../contract/cases';
import { startTestServer } from '../testing';
import { openCaseSocket, sampleCase } from '../testing/cases';
import { jsonClient } from '../testing/client';
import { eventually } from '../testing/helpers';
import { startPostgres } from '../testing/postgres';
import { startServerProcess } from '../testing/process';

const KILLS = 20;
/** Each customer takes a turn, so that none reaches its limit of messages. */
const CUSTOMERS_PER_KILL = 2;
const MAX_PER_WRITER = 80;

let postgres, setup;
let instances = [];
const startInstance = () => startServerProcess({ DATABASE_URL: postgres.url });

beforeAll(async () => {
  postgres = await startPostgres();
  setup = await startTestServer({ databaseUrl: postgres.url });
  instances = await Promise.all([startInstance(), startInstance()]);
}, 180_000);
afterAll(async () => {
  await Promise.all(instances.map(instance => instance.stop('SIGKILL')));
  await setup?.close();
  await postgres?.remove();
});

async function accepted(call) {
  const { status, body } = await call;
  expect([status, body.code]).toEqual([200, undefined]);
  return body;
}

/** Each way to write gives, for an instance, the function that sends there. */
const ways = {
  desk:
    ({ caseNumber }, { desk }) =>
    id =>
      accepted(
        desk('POST', `/desk/cases/${caseNumber}/messages`, { id, body: id }),
      ),
  http:
    ({ token }, { url }) =>
    clientId =>
      accepted(
        jsonClient(url, { Authorization: `Bearer ${token}` })(
          'POST',
          '/cases/case-1/messages',
          { clientId, body: clientId },
        ),
      ),
  async socket({ token }, { url }) {
    const { socket, send, closed } = await openCaseSocket(url, token);
    return clientId =>
      new Promise((resolve, reject) => {
        socket.on('message', function findAck(frame) {
          const event = JSON.parse(frame);
          if (event.clientId === clientId) {
            socket.off('message', findAck);
            resolve(event.message);
          }
        });
        closed.then(() => reject(new Error('closed')));
        send({ caseId: 'case-1', clientId, body: clientId });
      });
  },
};

/** Writes to the victim until it is gone, then repeats at the survivor. */
async function write(way, customer, senders) {
  let interrupted = false;
  for (let n = 0; n < MAX_PER_WRITER && !interrupted; n++) {
    const id = `${way}-${n}`;
    const message = await senders[0](id).catch(error => {
      if (error.matcherResult) {
        throw error;
      }
      interrupted = true;
      return senders[1](id);
    });
    customer.acknowledged.push(message);
  }
  // A repeat of what the victim has acknowledged must change nothing either.
  expect(customer.acknowledged).toContainEqual(await senders[1](`${way}-0`));
  return interrupted;
}

async function newCustomer(survivor) {
  const { token, request } = await setup.addCustomer();
  const { caseNumber } = await accepted(
    request('POST', '/cases', sampleCase()),
  );
  const watcher = await openCaseSocket(survivor.url, token);
  return { token, request, caseNumber, watcher, acknowledged: [] };
}

async function expectIntact({ request, watcher, acknowledged }) {
  const stored = [];
  for (let after = 0; after !== null;) {
    const page = await accepted(
      request('GET', `/cases/case-1/messages?after=${after}`),
    );
    stored.push(...page.messages);
    after = page.next;
  }
  expect(stored).toEqual(acknowledged.toSorted((a, b) => a.seq - b.seq));
  expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, n) => n + 1));
  expect(await watcher.received(stored.length, 'message')).toMatchObject(
    stored,
  );
}

/** Ends an instance while all ways write to it. Counts the writes cut off. */
async function stopUnderLoad(at, signal, delayMs) {
  const pair = [instances[at], instances[1 - at]];
  const customers = await Promise.all(
    Array.from({ length: CUSTOMERS_PER_KILL }, () => newCustomer(pair[1])),
  );
  const writers = await Promise.all(
    customers.flatMap(customer =>
      Object.entries(ways).map(async ([way, connect]) => {
        const senders = await Promise.all(
          pair.map(instance => connect(customer, instance)),
        );
        return () => write(way, customer, senders);
      }),
    ),
  );
  async function stop() {
    await eventually(() =>
      expect(customers[0].acknowledged.length).toBeGreaterThan(3),
    );
    await sleep(delayMs);
    return pair[0].stop(signal);
  }
  const [ended, ...interrupted] = await Promise.all([
    stop(),
    ...writers.map(run => run()),
  ]);
  for (const customer of customers) {
    await expectIntact(customer);
  }
  instances[at] = await startInstance();
  return { ended, cutOff: interrupted.filter(Boolean).length };
}

test(`${KILLS} kills lose and double no acknowledged message`, async () => {
  let cutOff = 0;
  for (let kill = 0; kill < KILLS; kill++) {
    cutOff += (await stopUnderLoad(kill % 2, 'SIGKILL', 3 * kill)).cutOff;
  }
  expect(cutOff).toBeGreaterThanOrEqual(KILLS);
}, 600_000);

test('SIGTERM says goodbye to open sockets and ends cleanly', async () => {
  const { token } = await setup.addCustomer();
  const idle = await openCaseSocket(instances[0].url, token);
  const { ended } = await stopUnderLoad(0, 'SIGTERM', 0);
  expect(await idle.closed).toBe(SOCKET_CLOSE.goingAway);
  expect(ended).toMatchObject({ code: 0, stderr: '' });
  expect(ended.stdout).not.toContain('"error"');
});
