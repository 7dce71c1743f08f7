import { FUNCTION_SETTINGS, lockRunsSql, SHARE_CATALOGUE } from "./locks";
import { millis } from "./time";

const lapseOf = (order: string): string => `clock + make_interval(secs => (${order}->'seconds')::int)`;

/**
 * Places a batch of holds in one round trip, so that no lock is held while Node is busy. Each hold takes all its units
 * or none. A refusal is a value, since an error would undo the others. The shapes are in placeHolds.ts.
 * It decides hold by hold and then writes them all at once, because starting an INSERT costs more than its row.
 */
export const placeHoldsFunction = /* sql */ `
  CREATE FUNCTION place_holds(hold_ids uuid[], run_ids text[], orders jsonb, sales text[]) RETURNS SETOF jsonb
  LANGUAGE plpgsql ${FUNCTION_SETTINGS} AS $$
  DECLARE
    cancelled text[];
    catalogue bigint;
    clock timestamptz;
    clock_ms bigint;
    lapse timestamptz;
    wanted jsonb;
    part jsonb;
    new_hold uuid;
    refusal text;
    free jsonb;
    picks jsonb;
    claim claims;
    known_holds uuid[];
    placed_ids uuid[] := '{}';
    placed jsonb[] := '{}';
    new_claims claims[] := '{}';
  BEGIN
    PERFORM ${SHARE_CATALOGUE};
    WITH locked AS (${lockRunsSql("SELECT unnest(run_ids)")} RETURNING id, cancelled_at)
    SELECT array_agg(id) INTO cancelled FROM locked WHERE cancelled_at IS NOT NULL;
    SELECT version INTO catalogue FROM catalogue_version;
    clock := date_trunc('milliseconds', clock_timestamp());
    clock_ms := ${millis("clock")};
    known_holds := ARRAY(SELECT id FROM holds WHERE id = ANY (hold_ids));

    FOR wanted IN SELECT jsonb_array_elements(orders) LOOP
      new_hold := wanted->>'id';
      lapse := ${lapseOf("wanted")};
      refusal := NULL;
      picks := '[]';

      IF new_hold = ANY (known_holds) OR new_hold = ANY (placed_ids) THEN
        refusal := 'repeated';
      ELSIF (wanted->'catalogueVersion')::bigint <> catalogue THEN
        refusal := 'stale_catalogue';
      ELSIF clock_ms NOT BETWEEN (wanted->'opensAt')::bigint AND (wanted->'closesAt')::bigint THEN
        refusal := 'sales_closed';
      ELSIF wanted->'quotas' <> '[]' THEN
        SELECT 'too_many_holds' INTO refusal FROM jsonb_to_recordset(wanted->'quotas') AS quota (subject text, most int)
        WHERE most <= (
          SELECT count(*) FROM hold_quotas AS used WHERE used.subject = quota.subject AND used.expires_at > clock
            AND (used.hold_id = ANY (placed_ids) OR EXISTS (
              SELECT FROM bookings
              WHERE hold_id = used.hold_id AND status IN ('held', 'pending_payment', 'failed') OFFSET 0)));
      END IF;

      FOR n IN 0 .. jsonb_array_length(wanted->'parts') - 1 LOOP
        EXIT WHEN refusal IS NOT NULL;
        part := wanted->'parts'->n;
        IF part->>'runId' = ANY (cancelled) THEN
          refusal := 'sales_closed';
          EXIT;
        END IF;
        SELECT jsonb_agg(code) INTO free FROM (
          SELECT code FROM jsonb_array_elements_text(part->'units') AS code
          WHERE NOT EXISTS (
            SELECT FROM (TABLE claims UNION ALL SELECT * FROM unnest(new_claims)) AS taken
            WHERE run_id = part->>'runId' AND unit = code
              AND span_from < (part->'to')::int AND span_to > (part->'from')::int
              AND (lapses_at IS NULL OR lapses_at > clock) OFFSET 0)
          LIMIT (wanted->'quantity')::int) AS first_free;
        IF coalesce(jsonb_array_length(free), 0) < (wanted->'quantity')::int THEN
          refusal := 'seat_taken';
        END IF;
        picks := picks || jsonb_build_array(free);
      END LOOP;

      IF refusal IS NOT NULL THEN
        RETURN NEXT jsonb_build_object('outcome', refusal);
        CONTINUE;
      END IF;

      placed_ids := placed_ids || new_hold;
      placed := placed || (wanted || jsonb_build_object('picks', picks));
      IF wanted->'quotas' <> '[]' THEN
        INSERT INTO hold_quotas SELECT quota->>'subject', lapse, new_hold FROM jsonb_array_elements(wanted->'quotas') AS quota;
      END IF;
      FOR n IN 0 .. jsonb_array_length(picks) - 1 LOOP
        part := wanted->'parts'->n;
        claim.run_id := part->>'runId';
        claim.span_from := (part->'from')::int;
        claim.span_to := (part->'to')::int;
        claim.kind := 'booking';
        claim.booking_id := part->>'bookingId';
        claim.lapses_at := lapse;
        FOR seat IN 0 .. jsonb_array_length(picks->n) - 1 LOOP
          claim.unit := picks->n->>seat;
          new_claims := new_claims || claim;
        END LOOP;
      END LOOP;
      RETURN NEXT jsonb_build_object('outcome', 'held', 'now', clock_ms, 'picks', picks);
    END LOOP;

    WITH new_holds AS (
      INSERT INTO holds (id, token_hash, request_hash, user_id, partner_id, expires_at)
      SELECT (hold->>'id')::uuid, hold->>'tokenHash', hold->>'requestHash', (hold->>'userId')::uuid,
        (hold->>'partnerId')::uuid, ${lapseOf("hold")}
      FROM unnest(placed) AS hold
    )
    INSERT INTO bookings (id, hold_id, position, reference, run_id, quantity, units, onward_units, currency, sale,
                          ends_at, subtotal_minor, hold_expires_at, created_at)
    SELECT (booking->>'id')::uuid, (hold->>'id')::uuid, n - 1, booking->>'reference', booking->>'runId',
      (hold->'quantity')::int, hold->'picks'->(booking->'part')::int, hold->'picks'->(booking->>'onwardPart')::int,
      booking->>'currency', sales[(booking->'sale')::int]::json, (booking->>'endsAt')::timestamptz,
      (booking->'subtotalMinor')::bigint, ${lapseOf("hold")}, clock
    FROM unnest(placed) AS hold, jsonb_array_elements(hold->'bookings') WITH ORDINALITY AS item (booking, n);

    DELETE FROM claims USING unnest(new_claims) AS new_claim
    WHERE claims.run_id = new_claim.run_id AND claims.unit = new_claim.unit AND claims.lapses_at <= clock;
    INSERT INTO claims SELECT * FROM unnest(new_claims);
  END $$;
`;
