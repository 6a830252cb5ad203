import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('contracts')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('customer_number', 'text', column => column.notNull())
    .addColumn('email', 'text', column => column.notNull())
    .addColumn('postcode', 'text', column => column.notNull())
    .addColumn('activation_code_hash', 'text')
    .addColumn('starts_on', 'text')
    .addColumn('expires_on', 'text')
    .execute();
  await db.schema
    .createTable('contract_numbers')
    .addColumn('contract_id', 'text', column =>
      column.notNull().references('contracts.id'),
    )
    .addColumn('position', 'integer', column => column.notNull())
    .addColumn('phone_number', 'text', column => column.notNull())
    .addColumn('sip_registrar', 'text', column => column.notNull())
    .addColumn('sip_user', 'text', column => column.notNull())
    .addColumn('sip_password_encrypted', 'text', column => column.notNull())
    .addColumn('sip_proxy', 'text', column => column.notNull())
    .addColumn('country_code', 'text', column => column.notNull())
    .addColumn('area_code', 'text', column => column.notNull())
    .addPrimaryKeyConstraint('contract_numbers_key', [
      'contract_id',
      'position',
    ])
    .execute();
  await db.schema
    .createIndex('contracts_by_activation_code')
    .on('contracts')
    .column('activation_code_hash')
    .execute();
  await db.schema
    .createIndex('contract_numbers_by_phone_number')
    .on('contract_numbers')
    .column('phone_number')
    .execute();
}
