import { openHoldsFunction } from "../booking/openHoldsFunction";
import { placeHoldsFunction } from "../booking/placeHoldsFunction";

export const bookingSchema = /* sql */ `
  -- A run's row is its lock. Whatever changes its claims raises its version, and the row is never deleted.
  CREATE TABLE runs (
    id text COLLATE "C" PRIMARY KEY,
    version bigint NOT NULL DEFAULT 1,
    cancelled_at timestamptz
  ) WITH (fillfactor = 70);
  CREATE INDEX ON runs (cancelled_at) WHERE cancelled_at IS NOT NULL;

  CREATE TABLE claims (
    run_id text COLLATE "C" NOT NULL,
    unit text COLLATE "C" NOT NULL,
    span_from integer NOT NULL,
    span_to integer NOT NULL CHECK (span_to > span_from),
    kind text NOT NULL CHECK (kind IN ('booking', 'counter', 'seeded')),
    booking_id uuid CHECK ((booking_id IS NOT NULL) = (kind = 'booking')),
    lapses_at timestamptz,
    note text,
    -- Checked at the end of a statement, so that an import can move a run's spans together.
    PRIMARY KEY (run_id, unit, span_from) DEFERRABLE,
    -- GiST compares one number far faster than two texts.
    CONSTRAINT claims_never_overlap EXCLUDE USING gist (
      hashtextextended(run_id || ' ' || unit, 0) WITH =, int4range(span_from, span_to) WITH &&
    ) DEFERRABLE
  ) WITH (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.05);

  CREATE TABLE holds (
    id uuid PRIMARY KEY,
    token_hash text NOT NULL,
    request_hash text NOT NULL,
    user_id uuid,
    partner_id uuid,
    partner_reference text,
    expires_at timestamptz NOT NULL
  );
  CREATE UNIQUE INDEX ON holds (partner_id, partner_reference) WHERE partner_reference IS NOT NULL;

  CREATE TABLE hold_quotas (
    subject text NOT NULL,
    expires_at timestamptz NOT NULL,
    hold_id uuid NOT NULL,
    PRIMARY KEY (subject, expires_at, hold_id)
  );

  CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    hold_id uuid NOT NULL REFERENCES holds ON DELETE CASCADE,
    position smallint NOT NULL,
    reference text COLLATE "C" NOT NULL UNIQUE,
    run_id text COLLATE "C" NOT NULL,
    quantity smallint NOT NULL,
    units jsonb NOT NULL,
    onward_units jsonb,
    currency text NOT NULL,
    -- The booking's own copy of what was sold: the item, its times, its prices and its cancellation terms.
    sale json NOT NULL,
    ends_at timestamptz NOT NULL,
    status text NOT NULL DEFAULT 'held',
    hold_expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    user_id uuid,
    payment_id uuid,
    passengers json,
    subtotal_minor bigint NOT NULL,
    discount_minor bigint NOT NULL DEFAULT 0,
    points_used bigint NOT NULL DEFAULT 0,
    points_earned bigint NOT NULL DEFAULT 0,
    ticket_code text COLLATE "C",
    boarded_at timestamptz,
    cancelled_by text
  ) WITH (toast_tuple_target = 4000);
  CREATE INDEX ON bookings (hold_id);
  CREATE INDEX ON bookings (hold_expires_at) WHERE status IN ('held', 'pending_payment', 'failed');
  CREATE INDEX ON bookings (hold_expires_at) WHERE status = 'expired' AND payment_id IS NULL;
  CREATE INDEX ON bookings (user_id, ends_at, id) WHERE user_id IS NOT NULL;
  CREATE UNIQUE INDEX ON bookings (ticket_code) WHERE ticket_code IS NOT NULL;

  CREATE TABLE promotions (
    code text PRIMARY KEY,
    titles json NOT NULL,
    mode text NOT NULL,
    percent_off integer NOT NULL,
    currency text NOT NULL,
    max_discount_minor bigint NOT NULL,
    min_spend_minor bigint NOT NULL,
    valid_from text NOT NULL,
    valid_to text NOT NULL,
    max_uses integer,
    max_uses_per_user integer,
    listed boolean NOT NULL DEFAULT true
  );

  -- A pending payment reserves its code and points until expires_at. An applied one has bought its bookings.
  CREATE TABLE payments (
    id uuid PRIMARY KEY,
    hold_id uuid NOT NULL,
    user_id uuid,
    request_hash text NOT NULL,
    method text NOT NULL CHECK (method IN ('card', 'bank_transfer', 'partner')),
    currency text NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
    shares json NOT NULL,
    promo_code text,
    points_used bigint NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed', 'refunded')),
    applied boolean NOT NULL DEFAULT false,
    provider_ref text,
    redirect_url text,
    failure_reason text,
    expires_at timestamptz NOT NULL,
    check_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON payments (hold_id);
  CREATE INDEX ON payments (check_at) WHERE status = 'pending';
  CREATE INDEX ON payments (user_id) WHERE status = 'pending' AND points_used > 0;
  CREATE INDEX ON payments (promo_code, user_id) WHERE promo_code IS NOT NULL;

  CREATE TABLE refunds (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    booking_id uuid NOT NULL,
    payment_id uuid NOT NULL REFERENCES payments,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    reason text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
    attempt integer NOT NULL DEFAULT 1,
    check_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (payment_id, booking_id)
  );
  CREATE INDEX ON refunds (check_at) WHERE status <> 'succeeded';

  CREATE TABLE wallets (
    user_id uuid NOT NULL,
    currency text NOT NULL,
    balance bigint NOT NULL DEFAULT 0 CHECK (balance >= 0),
    debt bigint NOT NULL DEFAULT 0 CHECK (debt >= 0),
    PRIMARY KEY (user_id, currency)
  ) WITH (fillfactor = 70);

  CREATE TABLE points_entries (
    id bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL,
    currency text NOT NULL,
    booking_id uuid,
    delta bigint NOT NULL,
    reason text NOT NULL CHECK (reason IN ('earn', 'redeem', 'reverse')),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (user_id, id)
  );

  CREATE TABLE request_keys (
    id uuid PRIMARY KEY,
    request_hash text NOT NULL,
    repeated boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
  );

  ${placeHoldsFunction}
  ${openHoldsFunction}
`;
