import {
  type CountryCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { type InferType, object } from 'yup';
import type { AnalysisRun } from '../../../contract/analysis';
import {
  callbackPhoneField,
  descriptionField,
  NOTE_MAX,
  NOTES_MAX,
  TOPIC_MAX,
  topicField,
} from '../../../contract/cases';
import { t } from '../../i18n';
import { headlineOf } from '../analysis/headline';

const RECENT_MS = 24 * 3600_000;

export const isRecent = (run: AnalysisRun, now: number) =>
  now - Date.parse(run.startedAt) < RECENT_MS;

/** What is no phone number comes back marked, so that the contract refuses it. */
function toE164(typed: string, country: string) {
  const number = parsePhoneNumberFromString(typed.trim(), {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : '?';
}

/** The contract's rules, with the callback number read in local form too. */
export const caseFormSchema = (country: string) =>
  object({
    topic: topicField(),
    description: descriptionField(),
    callbackPhone: callbackPhoneField().transform((typed: string | null) =>
      typed?.trim() ? toE164(typed, country) : null,
    ),
  });
export type CaseForm = InferType<ReturnType<typeof caseFormSchema>>;

/** Text from a router or from the help must never get a case refused. */
export const fitted = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(/[\0\ud800-\udfff]/gu, '');

/** Of too many notes, the last ones say most. */
export const fittedNotes = (notes: string[]) =>
  notes
    .map(note => fitted(note, NOTE_MAX))
    .filter(Boolean)
    .slice(-NOTES_MAX);

/** Fills in a case from the topic in hand, or else from a recent analysis. */
export function suggestCase(topic: string | undefined, run?: AnalysisRun) {
  if (topic) {
    return {
      topic: fitted(topic, TOPIC_MAX),
      description: t('support.form.aboutTopic', { topic }),
    };
  }
  if (topic === undefined && run) {
    const { title } = headlineOf(run);
    return {
      topic: run.cause ? title : t('support.topics.internet'),
      description: t('support.form.aboutAnalysis', { title }),
    };
  }
  return { topic: '', description: '' };
}
