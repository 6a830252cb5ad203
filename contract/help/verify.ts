import { LINKED_INSTRUCTIONS, PROBLEM_CODES } from '../problems';
import type { HelpContent, HelpNode } from './schema';

/** What would leave a customer stuck, in words for the content's author. */
export function findHelpFlaws(content: HelpContent): string[] {
  const { topics, nodes, instructions } = content;
  const topicIds = new Set(topics.map(topic => topic.id));
  const instructionIds = new Set(instructions.map(({ id }) => id));
  const nodesById = new Map(nodes.map(node => [node.id, node]));

  function* findFlaws() {
    yield* findDuplicates('Topic', topics);
    yield* findDuplicates('Node', nodes);
    yield* findDuplicates('Instruction', instructions);
    for (const id of [...PROBLEM_CODES, ...LINKED_INSTRUCTIONS]) {
      if (!instructionIds.has(id)) {
        yield `Instruction "${id}" is missing, and the app links to it.`;
      }
    }
    for (const { id, startId } of topics) {
      if (!nodesById.has(startId)) {
        yield `Topic "${id}" starts at the missing node "${startId}".`;
      }
    }
    for (const node of nodes) {
      if (!topicIds.has(node.topic)) {
        yield `Node "${node.id}" belongs to the missing topic "${node.topic}".`;
      }
      for (const { nextId } of node.answers) {
        if (!nodesById.has(nextId)) {
          yield `Node "${node.id}" leads to the missing node "${nextId}".`;
        }
      }
      const flaw = findFlawOfKind(node, instructionIds);
      if (flaw) {
        yield `Node "${node.id}" ${flaw}.`;
      }
    }
    yield* findCycles(nodesById);
  }
  return [...findFlaws()];
}

function* findDuplicates(what: string, items: { id: string }[]) {
  const seen = new Set<string>();
  for (const { id } of items) {
    if (seen.has(id)) {
      yield `${what} "${id}" appears more than once.`;
    }
    seen.add(id);
  }
}

function findFlawOfKind(node: HelpNode, instructionIds: Set<string>) {
  const { kind, answers, fixId, instructionId = '' } = node;
  if (kind === 'question') {
    return answers.length === 0 && 'is a question without answers';
  }
  if (kind === 'fix' && !fixId) {
    return 'names no fix';
  }
  if (kind === 'fix' || kind === 'radios') {
    return answers.length !== 1 && 'needs one answer, for when it did not help';
  }
  if (kind === 'instruction' && !instructionIds.has(instructionId)) {
    return `shows the missing instruction "${instructionId}"`;
  }
  return answers.length > 0 && 'ends a path, so it cannot have answers';
}

/** Depth first with a stack of its own, so that a long chain cannot overflow. */
function* findCycles(nodesById: Map<string, HelpNode>) {
  const visited = new Set<string>();
  const onPath = new Set<string>();
  const path: { node: HelpNode; answersSeen: number }[] = [];

  function enter(node: HelpNode | undefined) {
    if (node && !visited.has(node.id)) {
      visited.add(node.id);
      onPath.add(node.id);
      path.push({ node, answersSeen: 0 });
    }
  }

  for (const start of nodesById.values()) {
    enter(start);
    for (let step = path.at(-1); step; step = path.at(-1)) {
      const answer = step.node.answers[step.answersSeen++];
      if (!answer) {
        onPath.delete(step.node.id);
        path.pop();
      } else if (onPath.has(answer.nextId)) {
        yield `Node "${step.node.id}" leads in a circle to "${answer.nextId}".`;
      } else {
        enter(nodesById.get(answer.nextId));
      }
    }
  }
}
