import { sql } from 'kysely';
import type { Db } from '../database/tables';
import { hashActivationCode } from '../secrets';
import { inBatches } from './batches';
import type { Column } from './columns';
import type { Contracts } from './gather';
import type { ProblemList } from './problems';

/** Each lookup reads a whole table, so they are few and large. */
const CONTRACTS_PER_LOOKUP = 10_000;
const HASHES_PER_TURN = 1000;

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

const numberOwners = (db: Db, numbers: string[], except: string[]) =>
  db
    .selectFrom('contractNumbers')
    .innerJoin('contracts', 'id', 'contractId')
    .select(['id', 'customerNumber', 'phoneNumber as value'])
    .where(sql<boolean>`phone_number = any(${numbers}::text[])`)
    .where(sql<boolean>`contract_id <> all(${except}::text[])`)
    .execute();

/** A stored contract keeps its code and numbers unless the import replaces it. */
export async function checkStoredOwners(
  db: Db,
  secretKey: string,
  contracts: Contracts,
  problems: ProblemList,
) {
  function flag(column: Column, rowOf: Map<string, number>, owners: Owner[]) {
    for (const { id, customerNumber, value } of owners) {
      if (!contracts.has(id)) {
        problems.add({
          row: rowOf.get(value ?? ''),
          column,
          message: `This belongs to customer ${customerNumber}. To move it, import that contract too, without it.`,
        });
      }
    }
  }

  for await (const ids of inBatches(contracts.keys(), CONTRACTS_PER_LOOKUP)) {
    const codes = new Map<string, number>();
    const numbers = new Map<string, number>();
    for await (const some of inBatches(ids, HASHES_PER_TURN)) {
      for (const row of some.flatMap(id => contracts.get(id) ?? [])) {
        if (row.activation_code) {
          codes.set(
            hashActivationCode(secretKey, row.activation_code),
            row.row,
          );
        }
        numbers.set(row.phone_number, row.row);
      }
    }
    flag(
      'activation_code',
      codes,
      await codeOwners(db, [...codes.keys()], ids),
    );
    flag(
      'phone_number',
      numbers,
      await numberOwners(db, [...numbers.keys()], ids),
    );
  }
}
