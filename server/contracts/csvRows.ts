import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CsvError, type Options, parse } from 'csv-parse';
import { columnNamed, type RawRow, REQUIRED_COLUMNS } from './columns';
import { MAX_COLUMNS, MAX_ROW_BYTES, MAX_ROWS } from './limits';
import type { ProblemList } from './problems';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const CHUNK_BYTES = 16_384;
const BLANK = /^[\s,;|]*$/;

async function* inTurns(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await letOthersRun();
  }
}

function recordsOf(bytes: Buffer, options: Options) {
  const source = Readable.from(inTurns(bytes), { highWaterMark: 1 });
  const parser = parse({
    bom: true,
    trim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // Keeps the quotes of ="0301".
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
    ignore_last_delimiters: MAX_COLUMNS,
    ...options,
  });
  return source.pipe(parser.once('close', () => source.destroy()));
}

const [QUOTE, CR, LF] = Buffer.from('"\r\n');

/** Far quicker than parsing. A stray quotation mark can hide rows from it. */
function countRowEnds(bytes: Buffer) {
  let count = 0;
  let isQuoted = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      isQuoted = !isQuoted;
    } else if (byte === CR || (byte === LF && bytes[at - 1] !== CR)) {
      count += isQuoted ? 0 : 1;
    }
  }
  return count;
}

const tooManyRows = {
  message: `The file has more than ${MAX_ROWS} rows, counting empty ones. Split it between two contracts.`,
};

const knownColumns = (cells: string[]) => cells.filter(columnNamed).length;

/** The row and delimiter that give the most known columns. */
async function findHeader(bytes: Buffer) {
  let best = { headings: [] as string[], delimiter: '', row: 0, offset: 0 };
  for (const delimiter of DELIMITERS) {
    let offset = 0;
    const parser = recordsOf(bytes.subarray(0, 4 * MAX_ROW_BYTES), {
      delimiter,
      to: HEADER_WITHIN_ROWS,
      // Trimming makes a title such as `"New" contracts` unreadable.
      trim: false,
      skip_records_with_error: true,
      on_record(cells, info) {
        const headings = cells.map(cell => cell.trim());
        if (knownColumns(headings) > knownColumns(best.headings)) {
          best = { headings, delimiter, row: info.records, offset };
        }
        offset = info.bytes;
        return null;
      },
    });
    await parser.toArray();
  }
  return best;
}

function checkHeader(headings: string[], row: number, problems: ProblemList) {
  if (knownColumns(headings) < 2) {
    throw problems.endWith({
      message: `Found no header row. One of the first ${HEADER_WITHIN_ROWS} rows must name the columns ${REQUIRED_COLUMNS.join(', ')}.`,
    });
  }
  const columns = headings.map(columnNamed);
  for (const column of REQUIRED_COLUMNS) {
    if (!columns.includes(column)) {
      problems.add({ row, column, message: 'The header lacks this column.' });
    }
  }
  columns.forEach((column, index) => {
    if (column && columns.indexOf(column) < index) {
      problems.add({ row, column, message: 'The header has this twice.' });
    }
  });
  problems.refuseIfAny();
}

/** Finds the header. `rows` then reads on in small steps. */
export async function readCsv(bytes: Buffer, problems: ProblemList) {
  if (!isUtf8(bytes)) {
    throw problems.endWith({
      message: 'The file is not UTF-8 text. Save it as "CSV UTF-8".',
    });
  }
  const { headings, delimiter, offset, ...header } = await findHeader(bytes);
  checkHeader(headings, header.row, problems);
  if (countRowEnds(bytes.subarray(offset)) - 1 > MAX_ROWS) {
    throw problems.endWith(tooManyRows);
  }
  const columns = headings.map(columnNamed);
  const width = headings.findLastIndex(name => !BLANK.test(name)) + 1;

  const holdsRows = (cell: string) =>
    /[\r\n]/.test(cell) && cell.split(delimiter).length >= width;

  function flawOf(record: string[]) {
    if (record.some(holdsRows)) {
      return 'A quotation mark opens a cell here that swallows the next row. Remove or close it.';
    }
    if (record.slice(width).some(cell => !BLANK.test(cell))) {
      return 'This row has more cells than the header. Put quotation marks around a cell that holds the separator, or give the column a heading.';
    }
  }

  async function* rows(): AsyncGenerator<RawRow> {
    const parser = recordsOf(bytes.subarray(offset), { delimiter });
    let row = header.row - 1;
    try {
      for await (const record of parser as AsyncIterable<string[]>) {
        if (++row - header.row > MAX_ROWS) {
          throw problems.endWith(tooManyRows);
        }
        const isHeader = columns.every(
          (column, at) => !column || column === columnNamed(record[at] ?? ''),
        );
        if (isHeader || record.every(cell => BLANK.test(cell))) {
          continue;
        }
        const message = flawOf(record);
        if (message) {
          problems.add({ row, message });
          continue;
        }
        const cells: RawRow['cells'] = {};
        columns.forEach((column, at) => column && (cells[column] = record[at]));
        yield { row, cells };
      }
    } catch (error) {
      if (!(error instanceof CsvError)) {
        throw error;
      }
      // The parser's own message quotes the cell.
      throw problems.endWith({
        row: header.row + parser.info.records,
        message:
          error.code === 'CSV_MAX_RECORD_SIZE'
            ? `This row is longer than ${MAX_ROW_BYTES} bytes, or a quotation mark is never closed.`
            : 'A quotation mark is misplaced or never closed.',
      });
    }
  }

  return { headings, rows: rows() };
}
