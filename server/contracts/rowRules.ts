import { FORMAT_AS_TEXT, readCell } from './cellRules';
import { type Column, COLUMNS, type RawRow } from './columns';
import { BadCell, type ProblemList } from './problems';

/** A row that keeps every rule. What it does not give is empty. */
export type Row = Record<Column, string> & { row: number };

const ALWAYS: Column[] = ['customer_number', 'email', 'postcode'];
export const PHONE_COLUMNS: Column[] = [
  'phone_number',
  'sip_registrar',
  'sip_user',
  'sip_password',
  'sip_proxy',
];
const WITH_A_PHONE: Column[] = [
  'activation_code',
  ...PHONE_COLUMNS.filter(column => column !== 'sip_proxy'),
];

/** Dialling codes of countries whose five-digit postcodes can start with 0. */
const FIVE_DIGIT_POSTCODES = ['33', '34', '39', '49', '358'];

function* flawsBetweenCells(row: Row): Generator<[Column, string]> {
  for (const column of ALWAYS.filter(name => !row[name])) {
    yield [column, 'This must be filled in.'];
  }
  if (PHONE_COLUMNS.some(column => row[column])) {
    for (const column of WITH_A_PHONE.filter(name => !row[name])) {
      yield [column, 'This must be filled in for a contract with a phone.'];
    }
  }
  if (row.expires_on && row.expires_on < row.starts_on) {
    yield ['expires_on', 'The code would expire before starts_on.'];
  }
  if (
    FIVE_DIGIT_POSTCODES.includes(row.country_code) &&
    /^\d{3,4}$/.test(row.postcode)
  ) {
    yield [
      'postcode',
      `Postcodes of this country have five digits, so a leading zero was lost. ${FORMAT_AS_TEXT}`,
    ];
  }
}

/** Gives the row, or adds its problems to the list. */
export function checkRow({ row, cells }: RawRow, problems: ProblemList) {
  const checked = { row } as Row;
  const flaws: [Column, string][] = [];
  for (const column of COLUMNS) {
    try {
      checked[column] = readCell(column, cells[column]);
    } catch (error) {
      if (!(error instanceof BadCell)) {
        throw error;
      }
      flaws.push([column, error.message]);
    }
  }
  if (flaws.length === 0) {
    flaws.push(...flawsBetweenCells(checked));
  }
  flaws.forEach(([column, message]) => problems.add({ row, column, message }));
  return flaws.length === 0 ? checked : undefined;
}
