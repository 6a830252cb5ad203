import { sql } from 'kysely';
import type { Db } from '../database/tables';
import { hashActivationCode } from '../secrets';
import { inBatches } from './batches';
import type { Column } from './columns';
import type { Contracts } from './gather';
import { nationalDigits } from './phoneNumbers';
import type { ProblemList } from './problems';

/** Each lookup reads a whole table, so they are few and large. */
const CONTRACTS_PER_LOOKUP = 10_000;
const HASHES_PER_TURN = 1000;
/** Every spelling of a number ends in the same digits. */
const ENDING = 6;

interface Owner {
  id: string;
  customerNumber: string;
  value: string | null;
}

const codeOwners = (db: Db, hashes: string[], except: string[]) =>
  db
    .selectFrom('contracts')
    .select(['id', 'customerNumber', 'activationCodeHash as value'])
    .where(sql<boolean>`activation_code_hash = any(${hashes}::text[])`)
    .where(sql<boolean>`id <> all(${except}::text[])`)
    .execute();

async function numberOwners(db: Db, endings: string[], except: string[]) {
  const owners = await db
    .selectFrom('contractNumbers')
    .innerJoin('contracts', 'id', 'contractId')
    .select(['id', 'customerNumber', 'phoneNumber'])
    .where(
      sql<boolean>`right(phone_number, ${sql.lit(ENDING)}) = any(${endings}::text[])`,
    )
    .where(sql<boolean>`contract_id <> all(${except}::text[])`)
    .execute();
  return owners.map(owner => ({
    ...owner,
    value: nationalDigits(owner.phoneNumber),
  }));
}

/** A stored contract keeps its code and numbers unless the import replaces it. */
export async function checkStoredOwners(
  db: Db,
  secretKey: string,
  contracts: Contracts,
  problems: ProblemList,
) {
  function flag(column: Column, rowOf: Map<string, number>, owners: Owner[]) {
    for (const { id, customerNumber, value } of owners) {
      const row = rowOf.get(value ?? '');
      if (row !== undefined && !contracts.has(id)) {
        problems.add({
          row,
          column,
          message: `This belongs to customer ${customerNumber}. To move it, import that contract too, without it.`,
        });
      }
    }
  }

  for await (const ids of inBatches(contracts.keys(), CONTRACTS_PER_LOOKUP)) {
    const codes = new Map<string, number>();
    const numbers = new Map<string, number>();
    const endings: string[] = [];
    for await (const some of inBatches(ids, HASHES_PER_TURN)) {
      for (const row of some.flatMap(id => contracts.get(id) ?? [])) {
        if (row.activation_code) {
          codes.set(
            hashActivationCode(secretKey, row.activation_code),
            row.row,
          );
        }
        numbers.set(nationalDigits(row.phone_number), row.row);
        endings.push(row.phone_number.slice(-ENDING));
      }
    }
    flag(
      'activation_code',
      codes,
      await codeOwners(db, [...codes.keys()], ids),
    );
    flag('phone_number', numbers, await numberOwners(db, endings, ids));
  }
}

/** Whoever has a contract's address has its line. */
export async function checkStoredEmails(
  db: Db,
  contracts: Contracts,
  problems: ProblemList,
) {
  for await (const batch of inBatches(contracts, CONTRACTS_PER_LOOKUP)) {
    const given = batch.map(([id, [{ email, row }]]) => ({
      id,
      email,
      line: row,
    }));
    const { rows } = await sql<{ line: number }>`
      select line from json_to_recordset(${JSON.stringify(given)}::text::json)
        as given(id text, email text, line integer)
      join contracts using (id)
      where contracts.email <> given.email
      order by line`.execute(db);
    for (const { line } of rows) {
      problems.add({
        row: line,
        column: 'email',
        message:
          'The stored address differs; support may have corrected it. Correct the file, or import it with --change-emails.',
      });
    }
  }
}
