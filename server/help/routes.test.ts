import { shippedHelp } from '../../contract/help/shipped';
import { startTestServer } from '../testing';
import { manualClock, openTestDatabase } from '../testing/helpers';
import { createTestStorage } from '../testing/storage';

const shippedAt = Date.parse(shippedHelp.updatedAt);
const edition = (hoursAfterShipping, changes = {}) => ({
  ...shippedHelp,
  updatedAt: new Date(shippedAt + hoursAfterShipping * 3_600_000).toISOString(),
  instructions: shippedHelp.instructions.map(each => ({
    ...each,
    title: 'Edited',
  })),
  ...changes,
});

async function served({ request }) {
  const [help, instructions] = await Promise.all([
    request('GET', '/help'),
    request('GET', '/instructions'),
  ]);
  expect(help.body.updatedAt).toBe(instructions.body.updatedAt);
  return { ...help.body, ...instructions.body };
}

describe('publishing', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ clock: manualClock(shippedAt) });
  });
  afterAll(() => server.close());
  const publish = content => server.desk('PUT', '/desk/help', content);

  test('a newer copy replaces the shipped one, and an older one does not', async () => {
    expect(await served(server)).toEqual(shippedHelp);
    expect((await publish(edition(2))).status).toBe(200);
    expect(await served(server)).toEqual(edition(2));
    expect((await publish(edition(2))).status).toBe(200);
    expect((await publish(edition(1))).body.code).toBe('not_newer');
    await server.restart();
    expect(await served(server)).toEqual(edition(2));
  });

  test.each([
    [
      'a dead end',
      edition(3, { nodes: shippedHelp.nodes.slice(1) }),
      'flawed_help',
    ],
    ['a wrong shape', edition(3, { topics: [{}] }), 'invalid'],
    ['a date in the future', edition(48), 'invalid'],
    ['another text under the shipped date', edition(0), 'not_newer'],
    [
      'more than the app reads',
      edition(3, { pad: 'x'.repeat(900_000) }),
      'too_large',
    ],
  ])('refuses %s and changes nothing', async (_what, content, code) => {
    const before = await served(server);
    expect((await publish(content)).body.code).toBe(code);
    expect(await served(server)).toEqual(before);
  });

  test('needs the desk token', async () => {
    expect((await server.request('PUT', '/desk/help', {})).status).toBe(401);
  });
});

test.each([
  ['is older', edition(-1)],
  ['lacks what the release needs', edition(1, { instructions: [] })],
])(
  'after an upgrade, the shipped copy wins over a stored one that %s',
  async (_why, content) => {
    const storage = await createTestStorage();
    const { db, close } = await openTestDatabase(storage);
    await db
      .insertInto('help')
      .values({ id: 'published', content: JSON.stringify(content) })
      .execute();
    await close();
    const server = await startTestServer(storage);
    const help = await served(server);
    await server.close();
    await storage.remove();
    expect(help).toEqual(shippedHelp);
  },
);
