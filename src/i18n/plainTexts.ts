import type { TFunction } from 'i18next';
import { i18n } from '.';

type Translate = (key: string, values?: object) => string;

/** Most texts take no values, and looking one up is quicker than translating. */
export function withPlainLookUp(t: TFunction) {
  const quick: Translate = (key, values) =>
    (!values && i18n.getResource(i18n.language, 'translation', key)) ||
    (t as Translate)(key, values);
  return quick as TFunction;
}
