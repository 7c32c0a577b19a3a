import { sql } from 'kysely';

export const up = (db) =>
  sql`
    alter table appointments
      add late_terms boolean not null default false,
      add disputed_by text check (disputed_by in ('client', 'expert', 'system')),
      add client_joined_at timestamptz,
      add expert_joined_at timestamptz,
      add moved_at timestamptz,
      add reminders_passed integer not null default 0,
      add paid_out_at timestamptz;
    create index on appointments (reminders_passed, starts_at) where status = 'confirmed';
    create index on appointments (ends_at) where settled_at is null and disputed_at is null;
    create index on appointments (disputed_at, id) where settled_at is null and disputed_at is not null;
    create index on appointments (expert_id) where settled_at is not null and paid_out_at is null;

    create table changes (
      id uuid primary key default gen_random_uuid(),
      appointment_id uuid not null references appointments on delete cascade,
      asked_by text not null check (asked_by in ('client', 'expert')),
      kind text not null check (kind in ('cancel', 'reschedule')),
      starts_at timestamptz check (kind = 'reschedule' or starts_at is null),
      refund integer check ((kind = 'cancel') = (refund is not null)),
      status text not null default 'open' check (status in ('open', 'agreed', 'applied', 'withdrawn', 'lapsed')),
      remind_at timestamptz,
      escalate_at timestamptz,
      created_at timestamptz not null
    );
    create index on changes (appointment_id);
    create unique index one_live_change on changes (appointment_id, asked_by) where status in ('open', 'agreed');
    create index on changes (remind_at) where status in ('open', 'agreed') and remind_at is not null;
    create index on changes (escalate_at) where status in ('open', 'agreed') and escalate_at is not null;

    create table appointment_events (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      appointment_id uuid not null references appointments on delete cascade,
      kind text not null,
      actor text not null check (actor in ('client', 'expert', 'staff', 'system')),
      detail jsonb not null,
      note_sealed text,
      created_at timestamptz not null
    );
    create index on appointment_events (appointment_id, seq);
  `.execute(db);
