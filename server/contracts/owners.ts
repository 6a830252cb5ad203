import { sql } from 'kysely';
import type { Db } from '../database/tables';
import { hashActivationCode } from '../secrets';
import { inBatches } from './batches';
import type { Column } from './columns';
import type { Contracts } from './gather';
import type { ProblemList } from './problems';

const CONTRACTS_PER_LOOKUP = 2500;

interface Owner {
  id: string;
  customerNumber: string;
  value: string | null;
}

const codeOwners = (db: Db, hashes: string[]) =>
  db
    .selectFrom('contracts')
    .select(['id', 'customerNumber', 'activationCodeHash as value'])
    .where(sql<boolean>`activation_code_hash = any(${hashes}::text[])`)
    .execute();

const numberOwners = (db: Db, numbers: string[]) =>
  db
    .selectFrom('contractNumbers')
    .innerJoin('contracts', 'id', 'contractId')
    .select(['id', 'customerNumber', 'phoneNumber as value'])
    .where(sql<boolean>`phone_number = any(${numbers}::text[])`)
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

  for await (const batch of inBatches(
    contracts.values(),
    CONTRACTS_PER_LOOKUP,
  )) {
    const codes = new Map(
      batch
        .filter(([first]) => first.activation_code)
        .map(([{ activation_code, row }]) => [
          hashActivationCode(secretKey, activation_code),
          row,
        ]),
    );
    const numbers = new Map(
      batch.flat().map(one => [one.phone_number, one.row]),
    );
    flag('activation_code', codes, await codeOwners(db, [...codes.keys()]));
    flag('phone_number', numbers, await numberOwners(db, [...numbers.keys()]));
  }
}
