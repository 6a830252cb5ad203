import { normalizeCustomerNumber } from '../../contract/account';
import type { Column, RawRow } from './columns';
import { MAX_NUMBERS_PER_CONTRACT } from './limits';
import { nationalDigits } from './phoneNumbers';
import type { ProblemList } from './problems';
import { checkRow, PHONE_COLUMNS, type Row } from './rowRules';

/** Each contract's rows, in the order given, by the contract's id. */
export type Contracts = Map<string, [Row, ...Row[]]>;

/** A router has one country code and one area code for all its numbers. */
const SHARED: Column[] = [
  'email',
  'postcode',
  'activation_code',
  'country_code',
  'area_code',
  'starts_on',
  'expires_on',
];

const UNIQUE = ['activation_code', 'phone_number'] as const;

export async function gatherContracts(
  rawRows: AsyncIterable<RawRow>,
  problems: ProblemList,
): Promise<Contracts> {
  const contracts: Contracts = new Map();
  const holders = {
    activation_code: new Map<string, Row>(),
    phone_number: new Map<string, Row>(),
  };
  const flag = ({ row }: Row, column: Column, message: string) =>
    problems.add({ row, column, message });

  function claim(row: Row, id: string) {
    for (const column of UNIQUE.filter(name => row[name])) {
      const key =
        column === 'phone_number' ? nationalDigits(row[column]) : row[column];
      const holder = holders[column].get(key);
      if (!holder) {
        holders[column].set(key, row);
      } else if (normalizeCustomerNumber(holder.customer_number) !== id) {
        flag(row, column, `Row ${holder.row} gives this to another customer.`);
      }
    }
  }

  function join(row: Row, earlier: [Row, ...Row[]]) {
    const [first] = earlier;
    const digits = nationalDigits(row.phone_number);
    const twin = earlier.find(
      other => nationalDigits(other.phone_number) === digits,
    );
    const mustAgree = (other: Row, columns: Column[], subject: string) =>
      columns
        .filter(column => row[column] !== other[column])
        .forEach(column =>
          flag(row, column, `This differs from row ${other.row}, ${subject}.`),
        );

    mustAgree(first, SHARED, 'which has the same customer number');
    if (twin) {
      mustAgree(twin, PHONE_COLUMNS, 'which has the same phone number');
    } else if (!row.phone_number || !first.phone_number) {
      const message = `Of this row and row ${first.row}, one gives the customer a phone and one does not.`;
      flag(row, 'phone_number', message);
    } else if (earlier.length === MAX_NUMBERS_PER_CONTRACT) {
      const message = `A contract has at most ${MAX_NUMBERS_PER_CONTRACT} numbers.`;
      flag(row, 'phone_number', message);
    } else {
      earlier.push(row);
    }
  }

  for await (const raw of rawRows) {
    const row = checkRow(raw, problems);
    if (row) {
      const id = normalizeCustomerNumber(row.customer_number);
      const earlier = contracts.get(id);
      claim(row, id);
      if (earlier) {
        join(row, earlier);
      } else {
        contracts.set(id, [row]);
      }
    }
  }
  return contracts;
}
