import { type Column, COLUMNS } from '../columns';

type Cells = Record<Column, string>;

/** A valid row that shares nothing with the row of another `n`. */
export function sampleRow(n: number, changes: Partial<Cells> = {}): Cells {
  const digits = String(n).padStart(7, '0');
  return {
    customer_number: `0${digits}`,
    email: `customer${n}@example.com`,
    postcode: '01067',
    activation_code: `KMPXW${digits}`,
    phone_number: `0351${digits}`,
    sip_registrar: 'sip.example.com',
    sip_user: `user${digits}`,
    sip_password: `Secret${digits}`,
    sip_proxy: '',
    country_code: '49',
    area_code: '351',
    starts_on: '2020-03-15',
    expires_on: '2099-09-30',
    ...changes,
  };
}

/** Quotes nothing, so that a test can write cells as they stand in a file. */
export const csvOf = (rows: Cells[], delimiter = ',') =>
  [COLUMNS, ...rows.map(row => COLUMNS.map(column => row[column]))]
    .map(cells => `${cells.join(delimiter)}\n`)
    .join('');
