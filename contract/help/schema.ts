import { array, type InferType, object, string } from 'yup';
import { idField, instantField, textField } from '../fields';
import { FIX_IDS } from '../problems';

export const HELP_CATEGORIES = ['internet', 'wifi', 'phone', 'router'] as const;
export type HelpCategory = (typeof HELP_CATEGORIES)[number];

export const DRAWING_PREFIX = 'drawing:';
export const DRAWING_NAMES = [
  'dsl_socket',
  'cable_socket',
  'fibre_socket',
  'modem_socket',
  'router_lights',
  'modem_lights',
  'router_label',
  'power_plug',
  'phone_socket',
  'router_place',
  'router_button',
  'contract_letter',
] as const;
export type DrawingName = (typeof DRAWING_NAMES)[number];

/** Screens that an instruction may lead to. */
export const HELP_LINKS = [
  'OptimizeWifi',
  'ShareWifi',
  'SetupWizard',
  'Landline',
  'ContactSupport',
] as const;
export type HelpLink = (typeof HELP_LINKS)[number];

const topicSchema = object({
  id: idField().required(),
  category: string().oneOf(HELP_CATEGORIES).required(),
  title: textField(120).required(),
  summary: textField(200).required(),
  keywords: array(textField(40).required()).max(30).required(),
  /** The first node. */
  startId: idField().required(),
});
export type HelpTopic = InferType<typeof topicSchema>;

const answerSchema = object({
  label: textField(120).required(),
  nextId: idField().required(),
  /** The value of the question's fact that means this answer. */
  factValue: idField(),
});
export type HelpAnswer = InferType<typeof answerSchema>;

/**
 * `instruction` and `support` nodes end a path. `fix` and `radios` nodes act
 * on the router; their one answer is the way on when that did not help.
 */
const nodeSchema = object({
  id: idField().required(),
  topic: idField().required(),
  kind: string()
    .oneOf(['question', 'fix', 'radios', 'instruction', 'support'] as const)
    .required(),
  text: textField(500).required(),
  answers: array(answerSchema).max(8).required(),
  /** What an analysis may already know. An unknown fact is simply asked. */
  fact: idField(),
  fixId: string().oneOf(FIX_IDS),
  instructionId: idField(),
  imageUrl: imageField(),
});
export type HelpNode = InferType<typeof nodeSchema>;

const instructionSchema = object({
  id: idField().required(),
  title: textField(120).required(),
  explanation: textField(600).required(),
  steps: array(
    object({
      text: textField(600).required(),
      imageUrl: imageField().nullable().defined(),
    }),
  )
    .min(1)
    .max(20)
    .required(),
  link: string().oneOf(HELP_LINKS),
});
export type Instruction = InferType<typeof instructionSchema>;

export const helpContentSchema = object({
  updatedAt: instantField().required(),
  topics: array(topicSchema).min(1).max(1000).required(),
  nodes: array(nodeSchema).max(5000).required(),
  instructions: array(instructionSchema).max(1000).required(),
});
export type HelpContent = InferType<typeof helpContentSchema>;

export const helpReplySchema = helpContentSchema.omit(['instructions']);
export const instructionsReplySchema = helpContentSchema.pick([
  'updatedAt',
  'instructions',
]);

function imageField() {
  return textField(500).matches(
    /^(drawing:\w+|https:\/\/\S+)$/,
    'Use "drawing:" and the name of a drawing, or an https address.',
  );
}
