import { sql } from 'kysely';

export const up = (db) =>
  sql`
    -- A thread has a row from its first message on. Writers lock it, so its messages commit in the order of their seq.
    create table threads (
      request_id uuid not null references requests on delete cascade,
      expert_id uuid not null references users,
      client_id uuid not null references users,
      last_seq bigint not null default 0,
      primary key (request_id, expert_id)
    );
    create index on threads (client_id, last_seq);
    create index on threads (expert_id, last_seq);

    create table messages (
      id uuid primary key,
      seq bigint generated always as identity,
      request_id uuid not null,
      expert_id uuid not null,
      sender_id uuid not null references users,
      recipient_id uuid not null references users,
      body_sealed text not null,
      change_id uuid,
      sent_at timestamptz not null,
      delivered_at timestamptz,
      read_at timestamptz,
      foreign key (request_id, expert_id) references threads on delete cascade
    );
    create index on messages (request_id, expert_id, seq);
    create index messages_unread on messages (recipient_id, request_id, expert_id, seq) where read_at is null;

    create table blocks (
      blocker_id uuid not null references users,
      blocked_id uuid not null references users,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id)
    );
  `.execute(db);
