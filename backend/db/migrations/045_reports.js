import { sql } from 'kysely';

export const up = (db) =>
  sql`
    -- A report is about a review, or about the thread of a request and expert.
    create table reports (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      reporter_id uuid not null references users,
      expert_id uuid not null references users,
      request_id uuid references requests on delete cascade,
      review_id uuid references reviews on delete cascade,
      reason_sealed text not null,
      created_at timestamptz not null,
      outcome text check (outcome in ('closed', 'review_hidden')),
      check (num_nonnulls(request_id, review_id) = 1)
    );
    create index on reports (seq) where outcome is null;
    create index on reports (review_id, reporter_id) where review_id is not null;
  `.execute(db);
