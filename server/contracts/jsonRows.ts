import { setImmediate as letOthersRun } from 'node:timers/promises';
import { invalid } from '../http/refusals';
import { columnNamed, type RawRow } from './columns';
import { MAX_COLUMNS, MAX_ROWS } from './limits';
import type { ProblemList } from './problems';

const ROWS_PER_TURN = 200;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** `headings` is complete once `rows` has ended. */
export function readJson(body: unknown, problems: ProblemList) {
  const items = isObject(body) && body.rows;
  if (!Array.isArray(items) || items.length > MAX_ROWS) {
    throw invalid(`Send a list of at most ${MAX_ROWS} rows.`, 'rows');
  }
  const headings = new Set<string>();

  function cellsOf(item: unknown, row: number) {
    if (!isObject(item) || Object.keys(item).length > MAX_COLUMNS) {
      const message = `A row must be an object with at most ${MAX_COLUMNS} fields.`;
      return problems.add({ row, message });
    }
    const cells: RawRow['cells'] = {};
    for (const [heading, value] of Object.entries(item)) {
      headings.add(heading);
      const column = columnNamed(heading);
      if (!column || value === null) {
        continue;
      }
      if (column in cells) {
        return problems.add({ row, column, message: 'This is given twice.' });
      }
      if (typeof value !== 'string') {
        const message = 'Send this as text, so that leading zeros survive.';
        return problems.add({ row, column, message });
      }
      cells[column] = value;
    }
    return cells;
  }

  async function* rows(list: unknown[]): AsyncGenerator<RawRow> {
    for (const [index, item] of list.entries()) {
      const row = index + 1;
      const cells = cellsOf(item, row);
      if (cells) {
        yield { row, cells };
      }
      if (row % ROWS_PER_TURN === 0) {
        await letOthersRun();
      }
    }
  }

  return { headings, rows: rows(items) };
}
