import { array, boolean, type InferType, number, object, string } from 'yup';
import { idField, instantField, textField } from './fields';
import { PROBLEM_CODES } from './problems';

export const CHECK_CODES = [
  'wifi',
  'router_found',
  'line_sync',
  'internet',
  'dns',
  'outage',
] as const;
export type CheckCode = (typeof CHECK_CODES)[number];

/** `modem`: a separate modem or fibre box on the router's WAN socket. */
export const LINE_KINDS = [
  'dsl',
  'cable',
  'fibre',
  'modem',
  'unknown',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

const problemField = () => string().oneOf(PROBLEM_CODES).nullable().defined();

export const checkSchema = object({
  code: string().oneOf(CHECK_CODES).required(),
  result: string()
    .oneOf(['pass', 'fail', 'skipped'] as const)
    .required(),
  detail: textField(1500).defined(),
  /** On a passed check, this is a warning. */
  problemCode: problemField(),
  durationMs: number().min(0).required(),
});
export type Check = InferType<typeof checkSchema>;

/** What the run learned on the way, for advice, guided help and support. */
export const analysisFactsSchema = object({
  routerModel: textField(200).nullable().defined(),
  routerFirmware: textField(200).nullable().defined(),
  routerConfigurable: boolean().required(),
  lineKind: string().oneOf(LINE_KINDS).required(),
  sessionUptimeSeconds: number().min(0).nullable().defined(),
  signalDbm: number().nullable().defined(),
  missingPermission: string()
    .oneOf(['localNetwork', 'location'] as const)
    .nullable()
    .defined(),
  /** An outage is reported for some postcodes, and the customer's is unknown. */
  postcodeNeeded: boolean().required(),
  /** Set when the outage check's result depends on it. */
  postcodeUsed: textField(20).nullable(),
});
export type AnalysisFacts = InferType<typeof analysisFactsSchema>;

export const analysisRunSchema = object({
  id: idField().required(),
  startedAt: instantField().required(),
  finishedAt: instantField().nullable().defined(),
  overall: string()
    .oneOf(['ok', 'warning', 'fault', 'incomplete'] as const)
    .required(),
  checks: array(checkSchema).max(CHECK_CODES.length).required(),
  cause: problemField(),
  facts: analysisFactsSchema.required(),
});
export type AnalysisRun = InferType<typeof analysisRunSchema>;
export type Overall = AnalysisRun['overall'];
