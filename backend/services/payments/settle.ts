import { sum } from "@ttb/core/rules/money";
import type { Refund } from "@ttb/core/schemas/booking";
import type { Context } from "@/context";
import { openHold } from "@/db/booking/holds";
import { recordRedirect, recordSale, recordUnapplied, type OpenPayment } from "@/db/booking/payments";
import { lockPromotion } from "@/db/booking/promotions";
import type { BookingRecord, HoldRecord, PaymentRecord } from "@/db/booking/records";
import type { DueRefund } from "@/db/booking/refunds";
import { lockWallet } from "@/db/booking/wallets";
import { inTransaction, type Transaction } from "@/db/transaction";
import type { Charge } from "@/providers/gateway/contract";
import { GATEWAY_TIMEOUT_MS } from "@/providers/gateway/gateway";
import { newTicketCode } from "@/services/booking/codes";
import { paymentIn, statusOf } from "@/services/booking/standing";
import { postSalePoints } from "@/services/points/points";
import { askGateway } from "./askGateway";
import { oweRefund, sendRefunds } from "./refunds";

/** Asks the gateway what became of a pending payment, and acts on the answer. */
export async function checkPayment(context: Context, { id, amountMinor, createdAt, now }: OpenPayment): Promise<void> {
  if (amountMinor === 0) return applySuccess(context, id, null);
  const mayBeOnItsWay = now - createdAt <= GATEWAY_TIMEOUT_MS;
  const charge = await askGateway(context, (gateway) =>
    mayBeOnItsWay ? gateway.findCharge(id) : gateway.resolveCharge(id),
  );
  if (charge) await applyCharge(context, charge);
}

/** Every word from the gateway comes through here, in any order and any number of times. */
export async function applyCharge(context: Context, charge: Charge): Promise<void> {
  if (charge.status === "succeeded") return applySuccess(context, charge.id, charge);
  await inTransaction(context.db, async (transaction) => {
    const hold = await openHold(transaction, ["payment", charge.id], "hold");
    if (!hold || paymentIn(hold, charge.id)!.status !== "pending") return;
    const { id, providerRef, redirectUrl = null, failureReason = "gateway_error" } = charge;
    if (charge.status === "pending") await recordRedirect(transaction, [id, providerRef, redirectUrl]);
    else await recordUnapplied(transaction, [id, hold.id, "failed", providerRef, failureReason]);
  });
}

/** Money has arrived, or none was due. It buys its bookings if they still wait for it, and otherwise goes back. */
export async function applySuccess(context: Context, paymentId: string, charge: Charge | null): Promise<void> {
  const owed = await inTransaction(context.db, async (transaction): Promise<DueRefund[]> => {
    const hold = await openHold(transaction, ["payment", paymentId], "hold_and_runs");
    const payment = hold && paymentIn(hold, paymentId);
    if (!payment || payment.status === "succeeded" || payment.status === "refunded") return [];
    if (charge && (charge.amountMinor !== payment.amountMinor || charge.currency !== payment.currency)) {
      context.log.error({ paymentId }, "the gateway reports another amount than was asked");
      return [];
    }
    const providerRef = charge?.providerRef ?? null;
    const bookings = hold.bookings.filter((booking) => booking.id in payment.shares);
    if (payment.status === "pending" && (await sell(transaction, hold, payment, bookings, providerRef))) return [];

    await recordUnapplied(transaction, [paymentId, hold.id, "succeeded", providerRef, null]);
    const reason = whyUnwanted(bookings);
    const refunds: DueRefund[] = [];
    for (const [bookingId, amountMinor] of Object.entries(payment.shares)) {
      refunds.push(...(await oweRefund(transaction, payment, { bookingId, amountMinor, reason })));
    }
    return refunds;
  });
  await sendRefunds(context, owed);
}

async function sell(
  transaction: Transaction,
  hold: HoldRecord,
  payment: PaymentRecord,
  bookings: BookingRecord[],
  providerRef: string | null,
): Promise<boolean> {
  const userId = hold.userId!;
  if (payment.promoCode) await lockPromotion(transaction, [payment.promoCode]);
  // The clock is read behind the last lock: once the hold lapses, another payment may take the code or the points.
  const wallet = (await lockWallet(transaction, [userId, payment.currency]))[0]!;
  if (bookings.some((booking) => statusOf(booking, wallet.now) !== "pending_payment")) return false;
  await issueTickets(transaction, hold.id, payment.id, bookings, providerRef);
  await postSalePoints(transaction, userId, wallet, bookings);
  return true;
}

/** The hold and its runs must be locked. */
export async function issueTickets(
  transaction: Transaction,
  holdId: string,
  paymentId: string,
  bookings: BookingRecord[],
  providerRef: string | null,
): Promise<void> {
  const ticketCodes = Object.fromEntries(bookings.map((booking) => [booking.id, newTicketCode()]));
  const [kept] = await recordSale(transaction, [paymentId, holdId, providerRef, JSON.stringify(ticketCodes)]);
  // Only a clock that was set back can cause this. The payment stays pending, and is refunded once the hold lapses.
  if (kept!.claims !== sum(bookings.map((booking) => booking.units.length + (booking.onwardUnits?.length ?? 0)))) {
    throw new Error(`The hold ${holdId} has lost seats before its expiry.`);
  }
}

function whyUnwanted(bookings: BookingRecord[]): Refund["reason"] {
  if (bookings.some((booking) => booking.ticketCode !== null)) return "duplicate_payment";
  return bookings.some((booking) => booking.runCancelled) ? "operator_cancelled" : "late_payment";
}
