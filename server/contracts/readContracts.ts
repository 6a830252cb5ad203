import { columnNamed } from './columns';
import { readCsv } from './csvRows';
import { gatherContracts } from './gather';
import { readJson } from './jsonRows';
import { MAX_COLUMNS } from './limits';
import { problemList } from './problems';

/** Takes a file's bytes or parsed JSON. Throws `Refused`. */
export async function readContracts(body: unknown) {
  const problems = problemList();
  const { headings, rows } = Buffer.isBuffer(body)
    ? await readCsv(body, problems)
    : readJson(body, problems);
  const contracts = await gatherContracts(rows, problems);
  problems.refuseIfAny();
  const ignoredColumns = [...headings]
    .filter(heading => /\p{L}/u.test(heading) && !columnNamed(heading))
    .slice(0, MAX_COLUMNS);
  return { contracts, ignoredColumns };
}
