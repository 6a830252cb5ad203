import { boolean, type InferType, object } from 'yup';
import { idField, instantField } from './fields';

/** The app chooses `id`, so sending it twice stores it once. */
export const feedbackSchema = object({
  id: idField().required(),
  instructionId: idField().required(),
  helped: boolean().required(),
  at: instantField().required(),
});
export type Feedback = InferType<typeof feedbackSchema>;
