import { type Kysely, sql } from 'kysely';

const statements = [
  sql`create table analyses (
    account_id text not null references accounts,
    id text not null,
    run jsonb not null,
    primary key (account_id, id)
  )`,
  sql`create table cases (
    number integer generated always as identity (start with 100001) primary key,
    account_id text not null references accounts,
    id text not null,
    customer_number text not null,
    topic text not null,
    description text not null,
    callback_phone text,
    analysis_id text,
    attachment jsonb,
    status text not null default 'open',
    last_seq integer not null default 0,
    revision integer not null default 0,
    change bigint not null default 0,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    unique (account_id, id),
    foreign key (account_id, analysis_id) references analyses
  )`,
  sql`create index cases_by_account on cases (account_id, number)`,
  sql`create index cases_by_status on cases (status, number)`,
  sql`create index cases_by_change on cases (change)`,
  sql`create table messages (
    case_number integer not null references cases,
    seq integer not null,
    sender text not null,
    id text not null,
    body text not null,
    sent_at timestamptz not null,
    primary key (case_number, seq),
    unique (case_number, sender, id)
  )`,
  // Numbered under a lock during the commit, changes become visible in rising
  // order. A desk that polls for them can then never pass one by.
  sql`create sequence case_changes`,
  sql`create function number_case_change() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended('case changes', 0));
      update cases set change = nextval('case_changes') where number = new.number;
      return null;
    end
  $$`,
  sql`create constraint trigger number_change
    after insert or update of revision on cases
    deferrable initially deferred
    for each row execute function number_case_change()`,
];

export async function up(db: Kysely<unknown>) {
  for (const statement of statements) {
    await statement.execute(db);
  }
}
