import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table courses (
      id uuid primary key default gen_random_uuid(),
      appointment_id uuid not null references appointments on delete cascade
    );
    create index on courses (appointment_id);
  `.execute(db);
