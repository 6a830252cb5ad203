import { findLinkedContract } from '../accounts/store';
import type { ContractNumberRow, ContractRow } from '../contracts/tables';
import type { Db } from '../database/tables';
import type { ActivationRow } from './tables';

/** All that is known of one customer's landline. */
export interface Line {
  contract: ContractRow;
  numbers: ContractNumberRow[];
  activation?: ActivationRow;
}

export async function findLine(
  db: Db,
  accountId: string,
): Promise<Line | undefined> {
  const contract = await findLinkedContract(db, accountId);
  if (!contract) {
    return undefined;
  }
  const numbers = await db
    .selectFrom('contractNumbers')
    .selectAll()
    .where('contractId', '=', contract.id)
    .orderBy('position')
    .execute();
  const activation = await db
    .selectFrom('activations')
    .selectAll()
    .where('contractId', '=', contract.id)
    .executeTakeFirst();
  return { contract, numbers, activation };
}

export async function saveActivation(db: Db, activation: ActivationRow) {
  await db
    .insertInto('activations')
    .values(activation)
    .onConflict(conflict =>
      conflict.column('contractId').doUpdateSet(activation),
    )
    .execute();
}
