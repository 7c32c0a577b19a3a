import { sql } from 'kysely';

export const up = (db) =>
  sql`
    alter table notifications add column mail_at timestamptz, add column mail_attempts integer not null default 0;
    create index on notifications (mail_at) where mail_at is not null;
  `.execute(db);
