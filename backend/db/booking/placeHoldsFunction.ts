import { FUNCTION_SETTINGS, lockRunsSql, SHARE_CATALOGUE } from "./locks";
import { millis } from "./time";

/**
 * Places a batch of holds in one round trip, so that no lock is held while Node is busy. Each hold takes all its units
 * or none. A refusal is a value, since an error would undo the others. The shapes are in placeHolds.ts.
 */
export const placeHoldsFunction = /* sql */ `
  CREATE FUNCTION place_holds(run_ids text[], orders jsonb, sales text[]) RETURNS SETOF jsonb
  LANGUAGE plpgsql ${FUNCTION_SETTINGS} AS $$
  DECLARE
    cancelled text[];
    catalogue bigint;
    clock timestamptz;
    clock_ms bigint;
    lapse timestamptz;
    wanted jsonb;
    booking jsonb;
    part jsonb;
    new_hold uuid;
    refusal text;
    free jsonb;
    picks jsonb;
  BEGIN
    PERFORM ${SHARE_CATALOGUE};
    WITH locked AS (${lockRunsSql("SELECT unnest(run_ids)")} RETURNING id, cancelled_at)
    SELECT array_agg(id) INTO cancelled FROM locked WHERE cancelled_at IS NOT NULL;
    SELECT version INTO catalogue FROM catalogue_version;
    clock := date_trunc('milliseconds', clock_timestamp());
    clock_ms := ${millis("clock")};

    FOR wanted IN SELECT jsonb_array_elements(orders) LOOP
      new_hold := wanted->>'id';
      lapse := clock + make_interval(secs => (wanted->'seconds')::int);
      refusal := NULL;
      picks := '[]';

      IF (wanted->'keyed')::boolean THEN
        SELECT 'repeated' INTO refusal FROM holds WHERE id = new_hold;
      END IF;
      IF refusal IS NULL AND (wanted->'catalogueVersion')::bigint <> catalogue THEN
        refusal := 'stale_catalogue';
      ELSIF refusal IS NULL AND clock_ms NOT BETWEEN (wanted->'opensAt')::bigint AND (wanted->'closesAt')::bigint THEN
        refusal := 'sales_closed';
      ELSIF refusal IS NULL AND wanted->'quotas' <> '[]' THEN
        SELECT 'too_many_holds' INTO refusal FROM jsonb_to_recordset(wanted->'quotas') AS quota (subject text, most int)
        WHERE most <= (
          SELECT count(*) FROM hold_quotas AS used WHERE used.subject = quota.subject AND used.expires_at > clock
            AND EXISTS (SELECT FROM bookings
                        WHERE hold_id = used.hold_id AND status IN ('held', 'pending_payment', 'failed') OFFSET 0));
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
            SELECT FROM claims WHERE run_id = part->>'runId' AND unit = code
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

      INSERT INTO holds (id, token_hash, request_hash, user_id, partner_id, expires_at)
      VALUES (new_hold, wanted->>'tokenHash', wanted->>'requestHash', (wanted->>'userId')::uuid,
              (wanted->>'partnerId')::uuid, lapse);
      IF wanted->'quotas' <> '[]' THEN
        INSERT INTO hold_quotas SELECT quota->>'subject', lapse, new_hold FROM jsonb_array_elements(wanted->'quotas') AS quota;
      END IF;

      FOR n IN 0 .. jsonb_array_length(wanted->'bookings') - 1 LOOP
        booking := wanted->'bookings'->n;
        INSERT INTO bookings (id, hold_id, position, reference, run_id, quantity, units, onward_units, currency, sale,
                              ends_at, subtotal_minor, hold_expires_at, created_at)
        VALUES ((booking->>'id')::uuid, new_hold, n, booking->>'reference', booking->>'runId', (wanted->'quantity')::int,
                picks->(booking->'part')::int, picks->(booking->>'onwardPart')::int, booking->>'currency',
                sales[(booking->'sale')::int]::json, (booking->>'endsAt')::timestamptz,
                (booking->'subtotalMinor')::bigint, lapse, clock);
      END LOOP;

      FOR n IN 0 .. jsonb_array_length(picks) - 1 LOOP
        part := wanted->'parts'->n;
        FOR seat IN 0 .. jsonb_array_length(picks->n) - 1 LOOP
          DELETE FROM claims WHERE run_id = part->>'runId' AND unit = picks->n->>seat AND lapses_at <= clock;
          INSERT INTO claims (run_id, unit, span_from, span_to, kind, booking_id, lapses_at)
          VALUES (part->>'runId', picks->n->>seat, (part->'from')::int, (part->'to')::int, 'booking',
                  (part->>'bookingId')::uuid, lapse);
        END LOOP;
      END LOOP;

      RETURN NEXT jsonb_build_object('outcome', 'held', 'now', clock_ms, 'picks', picks);
    END LOOP;
  END $$;
`;
