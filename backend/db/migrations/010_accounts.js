import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create extension if not exists btree_gist;

    create table installation (
      id boolean primary key default true check (id),
      purpose text not null check (purpose in ('production', 'trial')),
      key_check_sealed text not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      role text check (role in ('client', 'expert', 'staff')),
      name text check (char_length(name) <= 80),
      city text,
      language text not null default 'tr',
      is_sample boolean not null default false,
      created_at timestamptz not null,
      deletion_requested_at timestamptz
    );

    create table consents (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      kind text not null,
      version integer not null,
      given_at timestamptz not null,
      withdrawn_at timestamptz
    );
    create unique index consents_standing on consents (user_id, kind, version) where withdrawn_at is null;

    create table sign_in_codes (
      email_digest text primary key,
      code_digest text not null,
      attempts integer not null default 0,
      expires_at timestamptz not null
    );

    -- A session is one sign-in on one device: the family of all the tokens that it has been given.
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table session_tokens (
      hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      kind text not null check (kind in ('session', 'refresh')),
      expires_at timestamptz not null,
      used_at timestamptz
    );
    create index on session_tokens (session_id);
    create index on session_tokens (expires_at);

    create table throttles (key text primary key, uses integer not null, resets_at timestamptz not null);
    create index on throttles (resets_at);

    create table idempotency_keys (
      user_id uuid not null references users,
      key text not null,
      fingerprint text not null,
      reply_sealed text,
      expires_at timestamptz not null,
      primary key (user_id, key)
    );
    create index on idempotency_keys (expires_at);

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      user_id uuid not null references users,
      kind text not null,
      event_key text not null,
      refs jsonb not null,
      created_at timestamptz not null,
      read_at timestamptz,
      unique (user_id, event_key)
    );
    create index on notifications (user_id, seq);

    create table audit_log (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      actor_id uuid not null references users,
      action text not null,
      subject_id uuid,
      detail jsonb not null,
      created_at timestamptz not null
    );
    create index on audit_log (subject_id, seq);
  `.execute(db);
