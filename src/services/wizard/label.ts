import { type InferType, object, string } from 'yup';
import { t } from '../../i18n';
import { readWifiCode, type WifiReadings } from '../wifi/wifiCode';

/** No known code holds all of these, so a label is gathered in parts. */
export interface Label {
  model?: string;
  serial?: string;
  wifi?: WifiReadings;
}

export type LabelProblem =
  'link' | 'unusable_wifi' | 'no_details' | 'unrelated';
export type LabelReading = { label: Label } | { problem: LabelProblem };

const MAX_CODE_LENGTH = 1000;
const MAX_TYPED_LENGTH = 64;
const CWMP_ACCOUNT = /^[\da-f]{6}-([\da-f]{12})$/i;
const PRINTED_SERIAL = /^[a-z]\d{3}\.?\d{3}\.?\d{2}\.?\d{3}\.?\d{3}$/i;
/** Letters and digits both: digits alone are the box's article number. */
const PLAIN_SERIAL = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{10,24}$/;

/** A CWMP account and an Easy Connect code end in the router's MAC address. */
function serialIn(text: string) {
  if (/^DPP:/i.test(text)) {
    const named = /[:;]I:SN=([\w.-]{4,64});/i.exec(text)?.[1];
    return named ?? /[:;]M:([\da-f]{12});/i.exec(text)?.[1];
  }
  return PRINTED_SERIAL.test(text) || PLAIN_SERIAL.test(text)
    ? text
    : CWMP_ACCOUNT.exec(text)?.[1];
}

function problemWith(text: string): LabelProblem {
  if (/^WIFI:/i.test(text)) {
    return 'unusable_wifi';
  }
  if (/^DPP:/i.test(text)) {
    return 'no_details';
  }
  return /^(https?:\/\/|www\.)/i.test(text) ? 'link' : 'unrelated';
}

export function readLabelCode(code: string): LabelReading {
  if (code.length > MAX_CODE_LENGTH) {
    return { problem: 'unrelated' };
  }
  const wifi = readWifiCode(code.trimStart());
  if (wifi) {
    return { label: { wifi } };
  }
  const serial = serialIn(code.trim())?.toUpperCase();
  return serial ? { label: { serial } } : { problem: problemWith(code.trim()) };
}

/** All that the codes in one camera frame give. Null when there are none. */
export function readLabelCodes(codes: string[]): LabelReading | null {
  const readings = codes.map(readLabelCode);
  const parts = readings.flatMap(one => ('label' in one ? [one.label] : []));
  return parts.length > 0
    ? { label: Object.assign({}, ...parts) }
    : (readings[0] ?? null);
}

const typed = () =>
  string()
    .trim()
    .max(MAX_TYPED_LENGTH, ({ max }) => t('wizard.label.tooLong', { max }));

export const typedLabelSchema = object({
  model: typed().required(() => t('wizard.label.modelMissing')),
  serial: typed()
    .transform((text: string) => text.replace(/\s/g, '').toUpperCase())
    .transform((text: string) => CWMP_ACCOUNT.exec(text)?.[1] ?? text)
    .required(() => t('wizard.label.serialMissing'))
    .matches(/^[A-Z\d][A-Z\d.:-]{2,}[A-Z\d]$/, {
      message: () => t('wizard.label.serialInvalid'),
      excludeEmptyString: true,
    }),
});
export type TypedLabel = InferType<typeof typedLabelSchema>;
