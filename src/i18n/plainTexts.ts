import type { i18n as Catalogue, TFunction } from 'i18next';

type Translate = (key: string, values?: object) => string;

/** Most texts take no values, and looking one up is quicker than translating. */
export function withPlainLookUp(i18n: Catalogue, t: TFunction = i18n.t) {
  const quick: Translate = (key, values) =>
    (!values && i18n.getResource(i18n.language, 'translation', key)) ||
    (t as Translate)(key, values);
  return quick as TFunction;
}
