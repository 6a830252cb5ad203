import { helpContentSchema, DRAWING_NAMES } from './schema';
import { shippedHelp } from './shipped';
import { findHelpFlaws } from './verify';

const { topics, nodes, instructions } = shippedHelp;
const nodeOf = id => nodes.find(node => node.id === id);
const textOf = id => JSON.stringify(instructions.find(one => one.id === id));

const pathsFrom = (node, before = []) => {
  const path = [...before, node];
  if (before.includes(node)) {
    throw new Error(`${node.id} leads back to itself`);
  }
  return node.answers.length === 0
    ? [path]
    : node.answers.flatMap(({ nextId }) => pathsFrom(nodeOf(nextId), path));
};
const paths = topics.flatMap(topic => pathsFrom(nodeOf(topic.startId)));

describe('the shipped help', () => {
  test('fits the schema and has no flaw', () => {
    helpContentSchema.validateSync(shippedHelp, { strict: true });
    expect(findHelpFlaws(shippedHelp)).toEqual([]);
  });

  test('ends every path in an instruction or Support, also after a fix that did not help', () => {
    const endings = new Set(paths.map(path => path.at(-1).kind));
    expect([...endings].sort()).toEqual(['instruction', 'support']);
  });

  test('has no node that no path reaches', () => {
    expect(new Set(paths.flat()).size).toBe(nodes.length);
  });

  test('offers no fix twice on one path', () => {
    for (const path of paths) {
      const fixes = path.flatMap(node => node.fixId ?? []);
      expect(fixes).toEqual([...new Set(fixes)]);
    }
  });

  test('uses every drawing, and no other', () => {
    const used = JSON.stringify(shippedHelp).match(/(?<=drawing:)\w+/g);
    expect(new Set(used)).toEqual(new Set(DRAWING_NAMES));
  });

  test.each([
    'no_route',
    'cable_break',
    'outage',
    'login_rejected',
    'account_blocked',
  ])('%s advises no restart', id =>
    expect(textOf(id)).not.toMatch(/restart|reboot|unplug|reset/i),
  );

  test.each(['no_route', 'status_unreachable'])(
    '%s leaves an outage open, and offers Support',
    id => {
      expect(textOf(id)).toMatch(/may (or may not )?be an outage/);
      expect(textOf(id)).toContain('"link":"ContactSupport"');
    },
  );

  test('never declares the line healthy', () => {
    expect(JSON.stringify(shippedHelp)).not.toMatch(
      /line is (fine|ok|good|working)|there is no outage/i,
    );
  });
});

describe('findHelpFlaws', () => {
  const withNode = (id, change) => ({
    nodes: nodes.map(node => (node.id === id ? { ...node, ...change } : node)),
  });
  const to = nextId => [{ label: 'On', nextId }];

  test.each([
    ['appears more than once', { topics: [...topics, topics[0]] }],
    ['appears more than once', { nodes: [...nodes, nodes[0]] }],
    [
      'appears more than once',
      { instructions: [...instructions, instructions[0]] },
    ],
    [
      '"router_slow" is missing',
      { instructions: instructions.filter(({ id }) => id !== 'router_slow') },
    ],
    [
      'starts at the missing node',
      { topics: [...topics, { ...topics[0], id: 'new', startId: 'gone' }] },
    ],
    ['missing topic', withNode('no_internet-wifi', { topic: 'gone' })],
    [
      'leads to the missing node',
      withNode('no_internet-wifi', { answers: to('constructor') }),
    ],
    [
      'in a circle',
      withNode('no_internet-wifi', { answers: to('no_internet-start') }),
    ],
    ['without answers', withNode('no_internet-wifi', { answers: [] })],
    ['names no fix', withNode('no_internet-restart', { fixId: undefined })],
    ['needs one answer', withNode('no_internet-restart', { answers: [] })],
    [
      'missing instruction',
      withNode('no_internet-join', { instructionId: 'gone' }),
    ],
    [
      'ends a path',
      withNode('no_internet-support', { answers: to('no_internet-join') }),
    ],
  ])('reports "%s"', (flaw, change) => {
    expect(findHelpFlaws({ ...shippedHelp, ...change })).toEqual([
      expect.stringContaining(flaw),
    ]);
  });

  test('copes with a chain of 50,000 questions that all branch', () => {
    const chain = Array.from({ length: 50_000 }, (_, index) => {
      const next = index === 49_999 ? 'no_internet-start' : `q${index + 1}`;
      return {
        ...nodes[0],
        id: `q${index}`,
        answers: [...to(next), ...to(next)],
      };
    });
    expect(
      findHelpFlaws({ ...shippedHelp, nodes: [...chain, ...nodes] }),
    ).toEqual([]);
  });

  test.each([
    'http://example.com/a.png',
    'file:///etc/hosts',
    'data:image/png;base64,AA',
  ])('the schema refuses the image %s', imageUrl => {
    const content = {
      ...shippedHelp,
      ...withNode('no_internet-wifi', { imageUrl }),
    };
    expect(helpContentSchema.isValidSync(content, { strict: true })).toBe(
      false,
    );
  });
});

test.each(
  instructions
    .map(({ id }) => id)
    .filter(id => /^(wifi|guest|change).*_by_hand$/.test(id)),
)('help without %s, which a screen links to, is refused', id => {
  const others = instructions.filter(one => one.id !== id);
  expect(findHelpFlaws({ ...shippedHelp, instructions: others })).toContain(
    `Instruction "${id}" is missing, and the app links to it.`,
  );
});
