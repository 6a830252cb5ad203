export const REQUIRED_COLUMNS = [
  'customer_number',
  'email',
  'postcode',
  'activation_code',
  'phone_number',
  'sip_registrar',
  'sip_user',
  'sip_password',
] as const;

export const COLUMNS = [
  ...REQUIRED_COLUMNS,
  'sip_proxy',
  'country_code',
  'area_code',
  'starts_on',
  'expires_on',
] as const;

export type Column = (typeof COLUMNS)[number];

/** A row as it arrived, from a file or from JSON. */
export interface RawRow {
  row: number;
  cells: Partial<Record<Column, string>>;
}

const lettersOf = (name: string) => name.toLowerCase().replace(/[^a-z]/g, '');
const byLetters = new Map(COLUMNS.map(column => [lettersOf(column), column]));

/** "E-Mail" and "Customer Number" name columns too. */
export const columnNamed = (heading: string) =>
  /\d/.test(heading) ? undefined : byLetters.get(lettersOf(heading));
