import type { HelpAnswer, HelpNode } from '../../../contract/help/schema';
import { t } from '../../i18n';
import type { Evidence } from './evidence';
import { FACTS } from './facts';

export interface AnsweredStep {
  node: HelpNode;
  answer: HelpAnswer;
  by: 'customer' | 'analysis';
  finding?: string;
}

/** Where a customer is in a topic, and how they got there. */
export interface Walk {
  steps: AnsweredStep[];
  node: HelpNode;
  /** The customer came back to this node, so it must not be skipped. */
  revisited: boolean;
}

const readFact = ({ fact }: HelpNode, evidence: Evidence) =>
  (fact && FACTS.get(fact)?.(evidence)) || {};

/** The nodes must be free of flaws, which also makes every walk end. */
export function createGuide(nodes: HelpNode[]) {
  const nodesById = new Map(nodes.map(node => [node.id, node]));

  function nodeOf(id: string) {
    const node = nodesById.get(id);
    if (!node) {
      throw new Error(`Help has no node "${id}".`);
    }
    return node;
  }

  function skipKnown(walk: Walk, evidence: Evidence): Walk {
    const skipped: AnsweredStep[] = [];
    let { node } = walk;
    while (!walk.revisited) {
      const { value, finding } = readFact(node, evidence);
      const known =
        value && node.answers.find(({ factValue }) => factValue === value);
      if (!known) {
        break;
      }
      skipped.push({ node, answer: known, by: 'analysis', finding });
      node = nodeOf(known.nextId);
    }
    return skipped.length === 0
      ? walk
      : { ...walk, steps: [...walk.steps, ...skipped], node };
  }

  const arrive = (steps: AnsweredStep[], id: string, evidence: Evidence) =>
    skipKnown({ steps, node: nodeOf(id), revisited: false }, evidence);

  return {
    skipKnown,
    start: (startId: string, evidence: Evidence) =>
      arrive([], startId, evidence),
    answer({ steps, node }: Walk, answer: HelpAnswer, evidence: Evidence) {
      const { finding } = readFact(node, evidence);
      const step = { node, answer, by: 'customer', finding } as const;
      return arrive([...steps, step], answer.nextId, evidence);
    },
  };
}

export const returnTo = ({ steps }: Walk, step: AnsweredStep): Walk => ({
  steps: steps.slice(0, steps.indexOf(step)),
  node: step.node,
  revisited: true,
});

export const lastOwnStep = ({ steps }: Walk) =>
  steps.filter(step => step.by === 'customer').at(-1);

/** The questions that were passed over on the way to the current node. */
export function justSkipped(walk: Walk) {
  const own = lastOwnStep(walk);
  return walk.steps.slice(own ? walk.steps.indexOf(own) + 1 : 0);
}

export const notesForSupport = ({ steps }: Walk) =>
  steps.flatMap(({ node, answer, by, finding }) => {
    const question = node.fixId
      ? t(`help.fix.${node.fixId}`)
      : node.kind === 'radios'
        ? t('help.radios.read')
        : node.text;
    const note = t(
      node.kind === 'question' ? `help.notes.${by}` : 'help.notes.action',
      {
        question,
        answer: answer.label,
      },
    );
    return finding ? [finding, note] : [note];
  });
