import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table requests (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      client_id uuid not null references users,
      category text not null,
      details_sealed text,
      mode text not null check (mode in ('home', 'clinic', 'video')),
      city text not null,
      district text check (mode <> 'home' or district is not null),
      window_start date not null,
      window_end date not null check (window_end >= window_start),
      only_expert_id uuid references users,
      course_id uuid,
      status text not null default 'open' check (status in ('open', 'booked', 'closed', 'expired')),
      close_reason text check ((status in ('closed', 'expired')) = (close_reason is not null)),
      held_offer_id uuid,
      held_until timestamptz,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      ended_at timestamptz
    );
    create index on requests (client_id, seq);
    create index requests_feed on requests (city, category, seq) where status = 'open' and only_expert_id is null;
    create index requests_direct on requests (only_expert_id, seq) where status = 'open' and only_expert_id is not null;
    create index on requests (expires_at) where status = 'open';
    create index on requests (course_id) where course_id is not null;

    create table hidden_requests (
      expert_id uuid not null references users,
      request_id uuid not null references requests on delete cascade,
      primary key (expert_id, request_id)
    );

    create table offers (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      request_id uuid not null references requests,
      expert_id uuid not null references users,
      service text not null,
      price integer not null check (price between 100 and 100000),
      base_price integer not null,
      late_refund_percent integer not null,
      proposed_at timestamptz not null,
      duration_min integer not null check (duration_min between 15 and 1440),
      mode text not null check (mode in ('home', 'clinic', 'video')),
      message_sealed text,
      clinic_address_sealed text,
      status text not null default 'sent' check (status in ('sent', 'accepted', 'declined', 'withdrawn')),
      end_reason text,
      replaces_id uuid references offers,
      flagged_at timestamptz,
      created_at timestamptz not null,
      ended_at timestamptz
    );
    create unique index one_active_offer on offers (request_id, expert_id) include (price, proposed_at) where status = 'sent';
    create unique index one_accepted_offer on offers (request_id) where status = 'accepted';
    create index on offers (request_id, expert_id);
    create index on offers (expert_id, status, seq);
    create index on offers (proposed_at) where status = 'sent' and flagged_at is null;

    -- pending: the gateway's answer is awaited. confirmed: charged and booked. declined: not charged.
    -- abandoned: not charged so far, and watched for a day. returned: charged without a booking, so refunded.
    create table payments (
      id uuid primary key default gen_random_uuid(),
      request_id uuid references requests on delete set null,
      offer_id uuid references offers on delete set null,
      client_id uuid not null references users,
      expert_id uuid not null references users,
      amount integer not null check (amount > 0),
      status text not null default 'pending'
        check (status in ('pending', 'confirmed', 'declined', 'abandoned', 'returned')),
      idempotency_key text,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      held_until timestamptz not null,
      door_sealed text,
      challenge_url text,
      gateway_ref text,
      check_at timestamptz,
      refund_owed integer not null default 0 check (refund_owed between 0 and amount),
      refund_paid integer not null default 0 check (refund_paid between 0 and amount),
      refund_attempts integer not null default 0,
      refund_at timestamptz,
      created_at timestamptz not null
    );
    create unique index one_live_payment on payments (request_id) where status in ('pending', 'confirmed');
    create unique index on payments (client_id, idempotency_key) where idempotency_key is not null;
    create index on payments (client_id, created_at);
    create index on payments (expert_id) where status = 'pending';
    create index on payments (check_at) where check_at is not null;
    create index on payments (refund_at) where refund_at is not null;

    create table appointments (
      id uuid primary key default gen_random_uuid(),
      reference text not null unique,
      request_id uuid not null constraint one_booking_per_request unique references requests,
      offer_id uuid not null unique references offers,
      payment_id uuid not null unique references payments,
      client_id uuid not null references users,
      expert_id uuid not null references users,
      service text not null,
      city text not null,
      mode text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > starts_at),
      price integer not null,
      late_refund_percent integer not null,
      place_sealed text,
      video_room uuid,
      status text not null default 'confirmed' check (status in ('confirmed', 'completed', 'cancelled', 'no_show')),
      disputed_at timestamptz,
      settled_at timestamptz,
      created_at timestamptz not null,
      constraint no_overlap exclude using gist (expert_id with =, tstzrange(starts_at, ends_at) with &&)
        where (status <> 'cancelled')
    );
    create index on appointments (client_id, starts_at, id);
    create index on appointments (expert_id, starts_at, id);
    create index on appointments (service, city, created_at);

    create table reviews (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      appointment_id uuid constraint one_review unique references appointments on delete set null,
      expert_id uuid not null references users,
      client_id uuid references users,
      rating integer not null check (rating between 1 and 5),
      text_sealed text,
      hidden_at timestamptz,
      created_at timestamptz not null
    );
    create index on reviews (expert_id, seq) include (rating);

    create table ledger (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      kind text not null check (kind in ('charge', 'refund', 'payout')),
      payment_id uuid not null references payments,
      amount integer not null check (amount > 0),
      reference text,
      created_at timestamptz not null
    );
    create unique index once_per_payment on ledger (payment_id, kind) where kind <> 'refund';
    create index on ledger (payment_id);

    create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only', tg_table_name;
    end $$;
    create trigger append_only before update or delete or truncate on ledger
      for each statement execute function refuse_change();
  `.execute(db);
