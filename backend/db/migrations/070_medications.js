import { sql } from 'kysely';

export const up = (db) =>
  sql`
    -- A user's medications are one sealed page, and each month's dose logs another.
    create table medication_pages (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      page text not null,
      revision integer not null,
      records_sealed text not null,
      unique (user_id, page)
    );
    create index on medication_pages (user_id, revision);
  `.execute(db);
