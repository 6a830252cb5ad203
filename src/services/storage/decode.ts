import { ArraySchema, type Schema } from 'yup';
import type { Device } from '../ports';

export interface StoreDefinition<T> {
  key: string;
  schema: Schema<T>;
  initial: T;
  /** `upgrades[0]` turns format 1 into format 2, and so on. */
  upgrades?: ((older: unknown) => unknown)[];
}

const PAUSE_EVERY_MS = 8;

function toCurrentFormat<T>(text: string, definition: StoreDefinition<T>) {
  const { upgrades = [] } = definition;
  const { format, data } = JSON.parse(text);
  if (!(format >= 1 && format <= upgrades.length + 1) || data === undefined) {
    throw new Error(`Unknown format ${format}`);
  }
  return upgrades
    .slice(format - 1)
    .reduce<unknown>((older, upgrade) => upgrade(older), data);
}

export const decode = <T>(text: string, definition: StoreDefinition<T>): T =>
  definition.schema.validateSync(toCurrentFormat(text, definition), {
    strict: true,
  });

/** Like `decode`, but lets taps through while it checks a long list. */
export async function decodeWithPauses<T>(
  text: string,
  definition: StoreDefinition<T>,
  clock: Device['clock'],
): Promise<T> {
  const { schema } = definition;
  if (!(schema instanceof ArraySchema)) {
    return decode(text, definition);
  }
  const list = schema.validateSync(toCurrentFormat(text, definition), {
    strict: true,
    recursive: false,
  });
  let pausedAt = clock.now();
  for (const item of list) {
    (schema.innerType as Schema).validateSync(item, { strict: true });
    if (clock.now() - pausedAt >= PAUSE_EVERY_MS) {
      await clock.sleep(0);
      pausedAt = clock.now();
    }
  }
  return list;
}
