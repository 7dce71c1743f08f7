import { FUNCTION_SETTINGS, lockRunsSql, SHARE_CATALOGUE } from "./locks";
import { RUN_CANCELLED } from "./runCancelled";
import { millis, NOW_MILLIS } from "./time";

/**
 * Takes the locks asked for and then reads each hold whole, as a HoldRecord. It is a function because a single statement
 * would read from a snapshot taken before it waited for the locks.
 */
export const openHoldsFunction = /* sql */ `
  CREATE FUNCTION open_holds(ids uuid[], locks text) RETURNS SETOF json LANGUAGE plpgsql ${FUNCTION_SETTINGS} AS $$
  BEGIN
    IF locks <> 'none' THEN
      PERFORM ${SHARE_CATALOGUE};
      PERFORM FROM holds WHERE id = ANY (ids) ORDER BY id FOR NO KEY UPDATE;
    END IF;
    IF locks = 'hold_and_runs' THEN
      ${lockRunsSql("SELECT run_id FROM bookings WHERE hold_id = ANY (ids)")};
    END IF;
    RETURN QUERY SELECT (SELECT to_json(hold) FROM (
      SELECT id, ${NOW_MILLIS} AS now, token_hash AS "tokenHash", request_hash AS "requestHash", user_id AS "userId",
        partner_id AS "partnerId", partner_reference AS "partnerReference", ${millis("expires_at")} AS "expiresAt",
        (SELECT json_agg(booking) FROM (
          SELECT id, reference, run_id AS "runId", quantity, units, onward_units AS "onwardUnits", currency, sale, status,
            ${millis("hold_expires_at")} AS "holdExpiresAt", ${millis("created_at")} AS "createdAt",
            payment_id AS "paymentId", passengers, subtotal_minor AS "subtotalMinor", discount_minor AS "discountMinor",
            points_used AS "pointsUsed", points_earned AS "pointsEarned", ticket_code AS "ticketCode",
            ${millis("boarded_at")} AS "boardedAt", cancelled_by AS "cancelledBy",
            (SELECT ${RUN_CANCELLED} FROM runs WHERE runs.id = run_id) AS "runCancelled"
          FROM bookings WHERE hold_id = wanted ORDER BY position) AS booking) AS bookings,
        (SELECT coalesce(json_agg(payment), '[]') FROM (
          SELECT id, request_hash AS "requestHash", method, currency, amount_minor AS "amountMinor", shares, promo_code AS "promoCode",
            points_used AS "pointsUsed", status, redirect_url AS "redirectUrl", failure_reason AS "failureReason",
            provider_ref AS "providerRef", ${millis("created_at")} AS "createdAt",
            (SELECT coalesce(json_agg(refund), '[]') FROM (
              SELECT id, booking_id AS "bookingId", amount_minor AS "amountMinor", status, reason, attempt
              FROM refunds WHERE payment_id = payments.id) AS refund) AS refunds
          FROM payments WHERE hold_id = wanted ORDER BY created_at) AS payment) AS payments
      FROM holds WHERE id = wanted) AS hold)
    FROM unnest(ids) AS wanted;
  END $$;
`;
