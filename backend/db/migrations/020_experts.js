import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table expert_profiles (
      user_id uuid primary key references users,
      categories text[] not null default '{}',
      cities text[] not null default '{}',
      bio text not null default '' check (char_length(bio) <= 1500),
      base_prices jsonb not null default '[]',
      late_refund_percent integer not null default 100 check (late_refund_percent in (0, 50, 100)),
      clinic_address_sealed text,
      iban_sealed text,
      photo_id uuid unique,
      travel_districts text[] not null default '{}',
      schedule jsonb,
      verification text not null default 'pending' check (verification in ('pending', 'approved', 'rejected')),
      approved_categories text[] not null default '{}' check (approved_categories <@ categories),
      rejections jsonb not null default '{}',
      reject_reason text,
      review_wanted_at timestamptz,
      suspended_at timestamptz,
      -- The categories in which the expert may work right now.
      live_categories text[] generated always as (
        case when verification = 'approved' and suspended_at is null then approved_categories else '{}' end
      ) stored,
      rating_sum integer not null default 0,
      rating_count integer not null default 0
    );
    create index on expert_profiles (review_wanted_at, user_id) where review_wanted_at is not null;

    -- Who works where, best first, with '' for "any". A trigger keeps it, so that browsing and matching read one index.
    -- The rank pulls an average toward 4 by five imagined reviews, so one five-star review does not top the list.
    create table expert_listings (
      city text not null,
      category text not null,
      rank integer not null,
      expert_id uuid not null references expert_profiles on delete cascade,
      primary key (city, category, rank, expert_id)
    );
    create index on expert_listings (expert_id);

    create function relist_expert() returns trigger language plpgsql as $$
    begin
      delete from expert_listings where expert_id = new.user_id;
      insert into expert_listings
        select city, category, 1000::bigint * (new.rating_sum + 20) / (new.rating_count + 5), new.user_id
        from unnest(new.cities || ''::text) city, unnest(new.live_categories || ''::text) category
        where new.live_categories <> '{}';
      return null;
    end $$;
    create trigger relist_expert
      after insert or update of cities, verification, approved_categories, suspended_at, rating_sum, rating_count
      on expert_profiles for each row execute function relist_expert();

    create table documents (
      id uuid primary key,
      seq bigint generated always as identity,
      expert_id uuid not null references users,
      kind text not null check (kind in ('identity', 'certificate')),
      category text check ((kind = 'certificate') = (category is not null)),
      media_type text not null,
      bytes integer not null,
      uploaded_at timestamptz not null,
      approved_at timestamptz
    );
    create index on documents (expert_id);
  `.execute(db);
