import fc from 'fast-check';
import { Refused } from '../http/refusals';
import { COLUMNS } from './columns';
import { MAX_ROW_BYTES, MAX_ROWS } from './limits';
import { BadContracts, MAX_PROBLEMS } from './problems';
import { readContracts } from './readContracts';
import { csvOf, sampleRow } from './testing/samples';

const ROWS = [sampleRow(1), sampleRow(2)];
const FILE = csvOf(ROWS);
const NO_PHONE = {
  phone_number: '',
  sip_registrar: '',
  sip_user: '',
  sip_password: '',
};

const read = input =>
  readContracts(typeof input === 'string' ? Buffer.from(input) : input);
const rowsOf = async input =>
  [...(await read(input)).contracts.values()].flat();
const problemsOf = input =>
  read(input).then(
    () => [],
    error => error.problems,
  );
const eachLine = change =>
  FILE.replace(/^.+$/gm, line => change(line.split(',')).join(','));
const problem = (row, column, words) => ({
  row,
  column,
  message: expect.stringContaining(words),
});

test.each(
  Object.entries({
    semicolons: csvOf(ROWS, ';'),
    tabs: csvOf(ROWS, '\t'),
    'a sep= line': `sep=;\r\n${csvOf(ROWS, ';')}`,
    'a BOM and CRLF': `\ufeff${FILE.replaceAll('\n', '\r\n')}`,
    'a BOM and a title': `\ufeff"Verträge, März"\n\n,,,\n${FILE}`,
    'a title with a stray quote': `"New" contracts 5" x\n${FILE}`,
    CR: FILE.replaceAll('\n', '\r'),
    'no last line break': FILE.trim(),
    'empty rows': FILE.replaceAll('\n', '\n\n,,,\n \n'),
    'the header repeated': csvOf([ROWS[0]]) + csvOf([ROWS[1]]),
    'other headings': FILE.replace(
      'customer_number,email',
      ' Customer Number ,E-MAIL',
    ),
    'another order': eachLine(cells => cells.reverse()),
    'extra columns': eachLine(cells => ['"a, ""b""\nc"', ...cells, '', '']),
    'padded cells': eachLine(cells =>
      cells.map(cell => ` \u200b${cell}\u00a0`),
    ),
    'quoted cells': eachLine(cells => cells.map(cell => ` "${cell}" `)),
    formulas: eachLine(cells => cells.map(cell => `="${cell}"`)),
    'quoted formulas': eachLine(cells => cells.map(cell => `"=""${cell}"""`)),
    'a row twice': csvOf([...ROWS, ROWS[0]]),
  }),
)('reads a file with %s', async (_kind, text) => {
  expect(await rowsOf(text)).toMatchObject(ROWS);
});

test('names the columns that it ignores', async () => {
  const text = FILE.replace('starts_on', 'start_on');
  expect((await read(text)).ignoredColumns).toEqual(['start_on']);
});

test.each([
  ['phone_number', '030 / 555-0102', '0305550102'],
  ['phone_number', '+49 (0)30 5550102', '+49305550102'],
  ['phone_number', "'(030) 5550102", '0305550102'],
  ['activation_code', 'k7m2-p9xw 4tq8', 'K7M2P9XW4TQ8'],
  ['activation_code', '12345E678901', '12345E678901'],
  ['email', 'One@Example.com', 'one@example.com'],
  ['country_code', '0049', '49'],
  ['country_code', '+49', '49'],
  ['area_code', '030', '30'],
  ['starts_on', '01.02.2027', '2027-02-01'],
  ['starts_on', '02/02/2027', '2027-02-02'],
  ...[
    '15.3.2027',
    '15/03/2027',
    '3/15/2027 12:00:00 AM',
    '2027/3/15',
    '20270315',
    '2027-03-15T00:00:00Z',
    '15-Mar-2027',
    '15. März 2027',
    'March 15, 2027',
  ].map(date => ['starts_on', date, '2027-03-15']),
])('reads %s %s', async (column, cell, value) => {
  const [row] = await rowsOf({ rows: [sampleRow(1, { [column]: cell })] });
  expect(row[column]).toBe(value);
});

test.each([
  [
    'starts_on',
    '01/02/2027',
    '01/02/2027 can be read in two ways. Write 2027-02-01 or 2027-01-02',
  ],
  ['starts_on', '15.03.27', '15.03.27 has a two-digit year. Write it as'],
  ['starts_on', '2027-02-30', 'not on the calendar'],
  ['starts_on', '2027-02-28T23:00:00Z', 'not a date'],
  ['starts_on', '46461', 'day count'],
  ['expires_on', '2020-03-14', 'before starts_on'],
  ['phone_number', '4.93E+11', 'scientific notation'],
  ['customer_number', '1,2E+15', 'scientific notation'],
  ['sip_user', '4930555.0', 'decimal places'],
  ['sip_password', '#NAME?', 'as an error'],
  ['postcode', '1067', 'leading zero'],
  ['postcode', '', 'filled in'],
  ['email', 'a@example.com; b@example.com', 'one address'],
  ['activation_code', 'KMPXW123456', '12 letters'],
  ['activation_code', '', 'with a phone'],
  ['phone_number', '', 'with a phone'],
  ['sip_registrar', 'sip.example.com:5060', 'no port'],
  ['sip_user', '+4930555', 'router takes'],
  ['sip_password', 'pass!word', 'router takes'],
  ['sip_password', 'x'.repeat(65), 'router takes'],
  ['sip_proxy', 'sip:proxy.example.com', 'host name'],
  ['area_code', '0', 'such as 30'],
])('refuses %s %s', async (column, cell, words) => {
  const text = `Title\n\n${csvOf([ROWS[0], sampleRow(2, { [column]: `"${cell}"` })])}`;
  expect(await problemsOf(text)).toEqual([problem(5, column, words)]);
});

test('an internet-only contract needs no code', async () => {
  const row = sampleRow(1, { ...NO_PHONE, activation_code: '' });
  expect(await rowsOf(csvOf([row]))).toMatchObject([row]);
});

test.each([
  ['email', sampleRow(1, { phone_number: '030555', email: 'b@example.com' })],
  ['sip_password', sampleRow(1, { sip_password: 'other' })],
  ['phone_number', sampleRow(1, NO_PHONE)],
  ['phone_number', sampleRow(2, { phone_number: '0351 0000001' })],
  ['activation_code', sampleRow(2, { activation_code: 'kmpx-w000-0001' })],
])('rows that clash in %s name each other', async (column, second) => {
  expect(await problemsOf(csvOf([ROWS[0], second]))).toEqual([
    { row: 3, column, message: expect.stringMatching(/row 2\b/i) },
  ]);
});

const withNotes = (...notes) => eachLine(cells => [...cells, notes.shift()]);
const manyNumbers = Array.from({ length: 21 }, (_, n) =>
  sampleRow(1, { phone_number: `030555${n}` }),
);

test.each(
  [
    ['CSV UTF-8', Buffer.from(`Verträge\n${FILE}`, 'latin1'), undefined],
    ['CSV UTF-8', Buffer.from(`\ufeff${FILE}`, 'utf16le'), undefined],
    ['no header', '', undefined],
    ['lacks this column', FILE.replace('sip_user', 'user'), 1],
    ['twice', FILE.replace('sip_proxy', 'Email'), 1],
    ['more cells', FILE.replace('Secret0000002', 'Sec,ret'), 3],
    ['never closed', FILE.replace('Secret0000002', '"Secret'), 3],
    ['swallows the next row', withNotes('note', '"big', 'small"'), 2],
    ['longer than', withNotes('note', '', 'x'.repeat(2 * MAX_ROW_BYTES)), 3],
    ['longer than', FILE + ','.repeat(2 * MAX_ROW_BYTES), 4],
    ['at most 20 numbers', csvOf(manyNumbers), 22],
    [`more than ${MAX_ROWS} rows`, FILE + '\n'.repeat(MAX_ROWS), undefined],
    ['as text', { rows: [sampleRow(1, { postcode: 1067 })] }, 1],
    ['an object', { rows: [ROWS[0], null] }, 2],
  ].map(([words, input, row]) => ({ words, input, row })),
)('says "$words"', async ({ words, input, row }) => {
  const problems = await problemsOf(input);
  expect(problems.map(one => [one.row, one.message])).toEqual([
    [row, expect.stringContaining(words)],
  ]);
});

test.each(['\n', '\r\n', '\r'])(
  'refuses too many rows ending in %j before it reads one',
  async end => {
    const file = FILE + `flawed${end}`.repeat(MAX_ROWS);
    expect(await problemsOf(file)).toMatchObject([
      { message: expect.stringContaining(`more than ${MAX_ROWS} rows`) },
    ]);
  },
);

test('line breaks within a cell do not count as rows', async () => {
  const note = `"${'\n'.repeat(MAX_ROWS / 20)}"`;
  const rows = Array.from({ length: 21 }, (_, n) => sampleRow(n));
  const file = csvOf(rows).replaceAll('\n', `,${note}\n`).replace(note, 'note');
  expect(await rowsOf(file)).toHaveLength(21);
});

test('stops after many problems', async () => {
  expect(await problemsOf(FILE + 'x\n'.repeat(500))).toHaveLength(MAX_PROBLEMS);
});

test('no message quotes a secret, in whichever column it lands', async () => {
  for (const column of COLUMNS) {
    const rows = [sampleRow(1, { [column]: 'Secret!1' })];
    const problems = await problemsOf({ rows });
    expect(problems).toMatchObject([{ column }]);
    expect(JSON.stringify(problems)).not.toMatch(/Secret|!/i);
  }
});

test('a damaged file is read, or refused without its secrets', async () => {
  const piece = fc.oneof(
    fc.constantFrom('', ...'",;\t\r\n\0=\ufeff').map(text => Buffer.from(text)),
    fc.uint8Array({ maxLength: 4 }),
    fc.string({ unit: 'binary', maxLength: 8 }).map(text => Buffer.from(text)),
  );
  const edits = fc.array(fc.tuple(fc.nat(FILE.length), fc.nat(12), piece), {
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(edits, async list => {
      const bytes = list.reduce(
        (file, [at, cut, added]) =>
          Buffer.concat([file.subarray(0, at), added, file.subarray(at + cut)]),
        Buffer.from(FILE),
      );
      const outcome = await read(bytes).catch(error => error);
      expect(outcome instanceof BadContracts || 'contracts' in outcome).toBe(
        true,
      );
      expect(JSON.stringify(outcome.problems ?? [])).not.toMatch(
        /Secret|KMPXW/i,
      );
    }),
    { seed: 3, numRuns: 1500 },
  );
});

test('any JSON is read or refused', async () => {
  const row = fc
    .dictionary(
      fc.constantFrom(...COLUMNS),
      fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()),
      { maxKeys: 2 },
    )
    .map(changes => sampleRow(1, changes));
  const body = fc.oneof(
    fc.jsonValue(),
    fc.record({ rows: fc.array(fc.oneof(row, fc.jsonValue())) }),
  );
  await fc.assert(
    fc.asyncProperty(body, async json => {
      const outcome = await readContracts(json).catch(error => error);
      expect(outcome instanceof Refused || 'contracts' in outcome).toBe(true);
    }),
    { seed: 3, numRuns: 500 },
  );
});
