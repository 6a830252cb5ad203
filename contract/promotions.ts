import { array, type InferType, object, string } from 'yup';
import { idField, instantField, textField } from './fields';

export const MAX_PROMOTIONS = 50;

/** No user name before the host, which could pass for another site. */
const HTTPS_URL = /^https:\/\/[a-z\d][a-z\d.-]*(:\d{1,5})?([/?#][!-~]*)?$/i;

const httpsField = () =>
  textField(1000)
    .required()
    .matches(HTTPS_URL, 'Use an address that starts with https://.');

export const promotionSchema = object({
  id: idField().required(),
  title: textField(120).required(),
  body: textField(1000).required(),
  imageUrl: httpsField(),
  /** The last day on which it is shown, such as 2027-03-31. */
  validUntil: string()
    .required()
    .test('day', 'Use a date such as 2027-03-31.', value =>
      instantField().isValidSync(`${value}T12:00:00Z`),
    ),
  url: httpsField(),
});
export type Promotion = InferType<typeof promotionSchema>;

/** GET /promotions: those still valid, the soonest to end first. */
export const promotionListSchema = object({
  promotions: array(promotionSchema.required()).required(),
});
export type PromotionList = InferType<typeof promotionListSchema>;
