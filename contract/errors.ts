import { type InferType, object, string } from 'yup';

/** The body of every refusal. `message` is fit to show to a customer. */
export const refusalSchema = object({
  code: string().required(),
  message: string().required(),
  field: string(),
});
export type Refusal = InferType<typeof refusalSchema>;
