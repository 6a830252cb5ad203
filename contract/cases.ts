import { array, type InferType, number, object, string } from 'yup';
import { analysisRunSchema } from './analysis';
import { refusalSchema } from './errors';
import { idField, instantField, textField } from './fields';
import { withoutBlanks } from './typed';

export const DESCRIPTION_MIN = 10;
export const DESCRIPTION_MAX = 1000;
export const TOPIC_MAX = 120;
export const MESSAGE_MAX = 2000;
export const PHONE_MODEL_MAX = 200;
/** For each of an attachment's two lists. */
export const NOTES_MAX = 30;
export const NOTE_MAX = 700;
export const CASES_PER_PAGE = 100;
export const MESSAGES_PER_PAGE = 50;

/** Only `too_many_attempts` and the last two can succeed when sent again. */
export type CaseRefusalCode =
  | 'invalid'
  | 'malformed'
  | 'not_found'
  | 'not_linked'
  | 'unknown_analysis'
  | 'case_closed'
  | 'too_many_attempts'
  | 'database_unavailable'
  | 'server_error';

export const CASE_STATUSES = [
  'open',
  'in_progress',
  'waiting_customer',
  'closed',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const caseStatusField = () => string().oneOf(CASE_STATUSES);
const counterField = () => number().integer().min(0).required();

const visibleTextField = (maxLength: number, whenEmpty: string) =>
  textField(maxLength)
    .required(whenEmpty)
    .test('visible', whenEmpty, value => !value || withoutBlanks(value) !== '');

export const topicField = () => visibleTextField(TOPIC_MAX, 'Choose a topic.');

export const descriptionField = () =>
  visibleTextField(DESCRIPTION_MAX, 'Describe the problem.').test(
    'long-enough',
    `Use at least ${DESCRIPTION_MIN} characters.`,
    value => !value || value.trim().length >= DESCRIPTION_MIN,
  );

export const messageBodyField = () =>
  visibleTextField(MESSAGE_MAX, 'Write a message.');

/** E.164. The app converts a number that was typed in local form. */
export const callbackPhoneField = () =>
  textField(64)
    .matches(
      /^\+[1-9]\d{6,14}$/,
      'Enter a phone number with its area code, or leave this empty.',
    )
    .nullable()
    .defined();

const notesField = () =>
  array(textField(NOTE_MAX).required()).max(NOTES_MAX).required();

/** What goes to support besides the analysis. */
export const attachmentSchema = object({
  phoneModel: textField(PHONE_MODEL_MAX).nullable().defined(),
  answers: notesField(),
  fixesTried: notesField(),
});
export type Attachment = InferType<typeof attachmentSchema>;

/** The reply of POST /analyses, whose body is an AnalysisRun. */
export const analysisSavedSchema = analysisRunSchema.pick(['id']);

/** POST /cases. The app chooses `id`; repeating it returns the stored case. */
export const newCaseSchema = object({
  id: idField().required(),
  topic: topicField(),
  description: descriptionField(),
  callbackPhone: callbackPhoneField(),
  /** Send the analysis first. */
  analysisId: idField().nullable().defined(),
  attachment: attachmentSchema.nullable().defined(),
});
export type NewCase = InferType<typeof newCaseSchema>;

/** The reply of POST /cases, GET /cases/:id and POST /cases/:id/close. */
export const caseSchema = newCaseSchema.shape({
  caseNumber: string().required(),
  status: caseStatusField().required(),
  createdAt: instantField().required(),
  updatedAt: instantField().required(),
  /** The `seq` of the newest message, or 0. */
  lastSeq: counterField(),
  /** Rises with each message and status. Of two copies, keep the higher. */
  revision: counterField(),
});
export type SupportCase = InferType<typeof caseSchema>;

/** GET /cases[?before=NEXT], newest first. */
export const caseListSchema = object({
  cases: array(caseSchema.required()).required(),
  next: string().nullable().defined(),
});
export type CaseList = InferType<typeof caseListSchema>;

/** POST /cases/:id/messages. Repeating `clientId` returns the stored message. */
export const newMessageSchema = object({
  clientId: idField().required(),
  body: messageBodyField(),
});
export type NewMessage = InferType<typeof newMessageSchema>;

export const messageSchema = object({
  /** The sender's `clientId`: unique only together with `caseId` and `from`. */
  id: idField().required(),
  caseId: idField().required(),
  /** 1, 2, 3 and so on within the case, with no holes. */
  seq: counterField(),
  from: string()
    .oneOf(['customer', 'agent'] as const)
    .required(),
  body: string().required(),
  sentAt: instantField().required(),
});
export type Message = InferType<typeof messageSchema>;

/**
 * GET /cases/:id/messages gives the newest page, `?before=SEQ` the page before
 * a message, and `?after=SEQ` the page after one. Each is in rising order.
 */
export const messagePageSchema = object({
  messages: array(messageSchema.required()).required(),
  /** The value of `after`, or else of `before`, for the following page. */
  next: number().nullable().defined(),
});
export type MessagePage = InferType<typeof messagePageSchema>;

/** Takes the token in the Authorization header. Frames are JSON text. */
export const CASES_SOCKET_PATH = '/ws/cases';
/** A socket that is silent for twice as long is dead. */
export const HEARTBEAT_MS = 25_000;
export const MAX_FRAME_BYTES = 16_384;
export const FRAMES_PER_HEARTBEAT = 100;
/** On each instance. One more replaces the oldest. */
export const SOCKETS_PER_ACCOUNT = 5;

/** After any close but `signedOut`, reconnect with backoff. */
export const SOCKET_CLOSE = {
  goingAway: 1001,
  frameTooLarge: 1009,
  signedOut: 4401,
  replaced: 4409,
  tooFast: 4429,
} as const;

const typeField = <Type extends string>(type: Type) =>
  string().oneOf([type]).required();

/** The app's only event. Each is answered by `ack` or `refused`, in order. */
export const sendEventSchema = newMessageSchema.shape({
  type: typeField('send'),
  caseId: idField().required(),
});
export type SendEvent = InferType<typeof sendEventSchema>;

/** The server's events, by their `type`. Ignore a type that is not here. */
export const serverEventSchemas = {
  /** Either side's message. If its `seq` skips one, fetch what is missing. */
  message: messageSchema.shape({ type: typeField('message') }),
  ack: object({
    type: typeField('ack'),
    clientId: idField().required(),
    message: messageSchema.required(),
  }),
  refused: refusalSchema.shape({
    type: typeField('refused'),
    /** Null if the frame held none. */
    clientId: idField().nullable().defined(),
    retryAfterSeconds: number(),
  }),
  /** A case was opened, or its status has changed. */
  status: object({
    type: typeField('status'),
    caseId: idField().required(),
    status: caseStatusField().required(),
    updatedAt: instantField().required(),
    revision: counterField(),
  }),
  /** First on each socket, and after a gap: read what was missed over HTTP. */
  catch_up: object({ type: typeField('catch_up') }),
  heartbeat: object({ type: typeField('heartbeat') }),
};
export type ServerEvent = InferType<
  (typeof serverEventSchemas)[keyof typeof serverEventSchemas]
>;
