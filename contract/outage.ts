import { array, boolean, type InferType, object, string } from 'yup';
import { idField, instantField, textField } from './fields';

export const normalizePostcode = (typed: string) =>
  typed.replace(/[\s\u200b-\u200f-]/g, '').toUpperCase();

export const postcodeField = () =>
  textField(20)
    .required('Enter your postcode.')
    .test('postcode', 'A postcode has 3 to 10 letters and digits.', value =>
      /^[A-Z0-9]{3,10}$/.test(normalizePostcode(value ?? '')),
    );

export const outageNoticeSchema = object({
  id: idField().required(),
  /** Empty means the provider's whole area. */
  postcodes: array(postcodeField()).max(2000).required(),
  service: string()
    .oneOf(['internet', 'phone'] as const)
    .required(),
  startsAt: instantField().required(),
  expectedEndAt: instantField().nullable().defined(),
  text: textField(1000).defined(),
});
export type OutageNotice = InferType<typeof outageNoticeSchema>;

/** Lists only notices that have started, so a phone's clock does not matter. */
export const outageStatusSchema = object({
  outage: boolean().required(),
  notices: array(outageNoticeSchema),
});
export type OutageStatus = InferType<typeof outageStatusSchema>;
