import { array, type InferType, number, object, string } from 'yup';
import { refusalSchema } from '../../contract/errors';

export const CONTRACTS_PATH = '/desk/contracts';

/** Counts contracts, not rows. */
export const importedSchema = object({
  added: number().required(),
  changed: number().required(),
  unchanged: number().required(),
  ignoredColumns: array(string().defined()).required(),
});
export type Imported = InferType<typeof importedSchema>;

export const importRefusalSchema = refusalSchema.shape({
  problems: array(
    object({ row: number(), column: string(), message: string().required() }),
  ),
});
