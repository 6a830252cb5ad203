import type { FixId } from '../../problems';
import {
  DRAWING_PREFIX,
  type DrawingName,
  type HelpLink,
  type HelpNode,
  type HelpTopic,
  type Instruction,
} from '../schema';

type Step = string | [text: string, drawing: DrawingName];

export const instruction = (
  id: string,
  title: string,
  explanation: string,
  steps: Step[],
  link?: HelpLink,
): Instruction => ({
  id,
  title,
  explanation,
  steps: steps.map(step =>
    typeof step === 'string'
      ? { text: step, imageUrl: null }
      : { text: step[0], imageUrl: DRAWING_PREFIX + step[1] },
  ),
  ...(link && { link }),
});

type Draft = Omit<HelpNode, 'id' | 'topic'>;
type Answer = [label: string, next: string, factValue?: string];

export const ask = (
  text: string,
  answers: Answer[],
  { fact, drawing }: { fact?: string; drawing?: DrawingName } = {},
): Draft => ({
  kind: 'question',
  text,
  answers: answers.map(([label, nextId, factValue]) => ({
    label,
    nextId,
    ...(factValue && { factValue }),
  })),
  ...(fact && { fact }),
  ...(drawing && { imageUrl: DRAWING_PREFIX + drawing }),
});

const otherwise = (nextId: string) => [{ label: 'No, not yet', nextId }];

export const fix = (fixId: FixId, text: string, next: string): Draft => ({
  kind: 'fix',
  text,
  fixId,
  answers: otherwise(next),
});

export const radios = (text: string, next: string): Draft => ({
  kind: 'radios',
  text,
  answers: otherwise(next),
});

export const show = (instructionId: string, text: string): Draft => ({
  kind: 'instruction',
  text,
  instructionId,
  answers: [],
});

export const support = (text: string): Draft => ({
  kind: 'support',
  text,
  answers: [],
});

/** Names a node of its own topic as `name`, and another's as `topic-name`. */
export function topic(
  about: Omit<HelpTopic, 'startId'>,
  drafts: Record<string, Draft> & { start: Draft },
): { topic: HelpTopic; nodes: HelpNode[] } {
  const idOf = (name: string) =>
    name.includes('-') ? name : `${about.id}-${name}`;
  return {
    topic: { ...about, startId: idOf('start') },
    nodes: Object.entries(drafts).map(([name, draft]) => ({
      ...draft,
      id: idOf(name),
      topic: about.id,
      answers: draft.answers.map(answer => ({
        ...answer,
        nextId: idOf(answer.nextId),
      })),
    })),
  };
}
