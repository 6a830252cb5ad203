import {
  type AnySchema,
  ArraySchema,
  boolean,
  type InferType,
  type ISchema,
  object,
  ObjectSchema,
  string,
  ValidationError,
} from 'yup';
import { idField } from '../../contract/fields';
import { invalid } from './refusals';

export const idParams = object({ id: idField().required() });
export const deletedSchema = object({ deleted: boolean().required() });

/** For a query, whose values are all text. */
export const wholeNumberText = (max: number) =>
  string().test(
    'whole-number',
    `Use a whole number from 0 to ${max}.`,
    text => text === undefined || (/^\d+$/.test(text) && Number(text) <= max),
  );

/** The body of a PUT may repeat the id, but not contradict it. */
export function withPathId<T extends { id?: string }>(body: T, id: string) {
  if (body.id !== undefined && body.id !== id) {
    throw invalid('This differs from the id in the address.', 'id');
  }
  return { ...body, id };
}

const WRONG_TYPE = 'This is the wrong kind of value.';
const UNKNOWN_FIELD = 'This holds a field that we do not know.';

/** yup's own messages for these quote the input. */
const quietMessages: Record<string, string> = {
  typeError: WRONG_TYPE,
  noUnknown: UNKNOWN_FIELD,
  exact: UNKNOWN_FIELD,
};

/** yup pretty-prints a value of the wrong type, at a cost of depth squared. */
const MAX_DEPTH = 16;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some(part => isDeeperThan(depth - 1, part)));

/** Converts nothing and drops undeclared fields. Throws `Refused`. */
export function checkInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (isDeeperThan(MAX_DEPTH, input)) {
    throw invalid(`Nest at most ${MAX_DEPTH} levels deep.`);
  }
  try {
    schema.validateSync(input, { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const { type = '', message, path } = error;
    if (!path && (type === 'typeError' || type === 'nullable')) {
      throw invalid('The request is empty or has the wrong form.');
    }
    throw invalid(quietMessages[type] ?? message, path || undefined);
  }
  return declaredPart(schema, input) as InferType<Schema>;
}

/** yup's `stripUnknown` needs casting, which also converts values. */
export function declaredPart(
  declared: ISchema<unknown>,
  value: unknown,
  parent?: unknown,
): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const schema = declared.resolve({ value, parent });
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    const { innerType } = schema;
    return innerType
      ? value.map(item => declaredPart(innerType, item, value))
      : value;
  }
  if (schema instanceof ObjectSchema) {
    const fields = schema.fields as Record<string, ISchema<unknown>>;
    return Object.fromEntries(
      Object.entries(fields)
        .filter(([name]) => Object.hasOwn(value, name))
        .map(([name, field]) => [
          name,
          declaredPart(field, Reflect.get(value, name), value),
        ]),
    );
  }
  return value;
}
