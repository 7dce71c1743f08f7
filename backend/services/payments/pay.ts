import { BANKS } from "@ttb/core/rules/banks";
import type { Booking } from "@ttb/core/schemas/booking";
import type { Currency } from "@ttb/core/schemas/common";
import type { Promotion } from "@ttb/core/schemas/loyalty";
import type { PayRequest } from "@ttb/core/schemas/payment";
import type { Context } from "@/context";
import { openHold } from "@/db/booking/holds";
import { recordIntent } from "@/db/booking/payments";
import { lockPromotion } from "@/db/booking/promotions";
import type { BookingRecord, HoldRecord } from "@/db/booking/records";
import { lockWallet } from "@/db/booking/wallets";
import { inTransaction, type Transaction } from "@/db/transaction";
import { Problem } from "@/problem";
import { WEBHOOK_PATH } from "@/providers/gateway/contract";
import { newId } from "@/services/booking/codes";
import { bookingIn, requireOwn, type Customer } from "@/services/booking/ownership";
import { isRepeat, requestKeyOf } from "@/services/booking/requestKey";
import { paymentIn, statusOf } from "@/services/booking/standing";
import { bookingView } from "@/services/booking/views";
import { spendableBalance } from "@/services/points/points";
import { findPromotion, requireUsesLeft } from "@/services/promotions/promotions";
import { askGateway } from "./askGateway";
import { payableWith, price, requireDocuments, requireExpectedTotal } from "./pricing";
import { applyCharge, applySuccess } from "./settle";

/** More than a traveller needs, and few enough that a hold is no place to try stolen cards. */
export const MOST_ATTEMPTS = 10;

interface Attempt {
  paymentId: string;
  userId: string;
  request: PayRequest;
  promotion: Promotion | null;
}

/** Records the intent, calls the gateway with no lock held, and records the outcome. */
export async function pay(
  context: Context,
  customer: Customer & { userId: string },
  bookingId: string,
  request: PayRequest,
): Promise<{ bookings: Booking[]; redirectUrl?: string }> {
  const { db, settings } = context;
  const { userId } = customer;
  const key = requestKeyOf(customer.idempotencyKey, `pay ${userId}`, [bookingId, request]);
  const paymentId = key?.id ?? newId();
  const promotion = await findPromotion(context, customer, request.promoCode).catch(async (error: unknown) => {
    // A repeated request gets its answer even if the code has been withdrawn since.
    if (await openHold(db, ["payment", paymentId])) return null;
    throw error;
  });

  const { booking, due } = await inTransaction(db, async (transaction) => {
    const hold = requireOwn(await openHold(transaction, ["booking", bookingId], "hold"), customer);
    const booking = bookingIn(hold, bookingId);
    if ((await isRepeat(transaction, key)) || paymentIn(hold, paymentId)) {
      // The first request may have ended before it reached the gateway.
      const waiting = booking.paymentId === paymentId && statusOf(booking, hold.now) === "pending_payment";
      return { booking, due: waiting ? paymentIn(hold, paymentId)!.amountMinor : null };
    }
    if (settings.rateLimits && hold.payments.length >= MOST_ATTEMPTS) {
      throw new Problem("rate_limited", `A hold allows ${MOST_ATTEMPTS} attempts to pay.`);
    }
    return { booking, due: await start(transaction, hold, booking, { paymentId, userId, request, promotion }) };
  });

  if (due === 0) await applySuccess(context, paymentId, null);
  else if (due !== null) await charge(context, paymentId, due, booking, request);

  const hold = (await openHold(db, ["booking", bookingId]))!;
  const { shares } = paymentIn(hold, paymentId)!;
  const bookings = hold.bookings.filter(({ id }) => id in shares).map((paid) => bookingView(hold, paid));
  return { bookings, redirectUrl: bookings[0]!.redirectUrl ?? undefined };
}

/** Returns the amount to charge. */
async function start(
  transaction: Transaction,
  hold: HoldRecord,
  booking: BookingRecord,
  attempt: Attempt,
): Promise<number> {
  const { paymentId, userId, request, promotion } = attempt;
  const { currency } = booking;
  const bookings = payableWith(hold, booking);
  const pointsWanted = request.points ?? 0;
  if (promotion) await lockPromotion(transaction, [promotion.code]);
  if (pointsWanted > 0) await lockWallet(transaction, [userId, currency]);
  const pointsBalance = pointsWanted > 0 ? await spendableBalance(transaction, userId, currency) : 0;

  const totals = price(bookings, request.passengers, { promotion, pointsWanted, pointsBalance }, hold.now);
  requireDocuments(bookings, request.passengers);
  if (promotion) await requireUsesLeft(transaction, promotion, userId);
  requireExpectedTotal(totals.totalMinor, request.expectedTotalMinor);
  if (totals.totalMinor > 0) requireMeans(request, currency);

  await recordIntent(transaction, hold, {
    id: paymentId,
    userId,
    method: request.method,
    currency,
    promoCode: promotion?.code ?? null,
    passengers: request.passengers.map((passenger) => ({ id: newId(), ...passenger })),
    totals,
    lines: bookings.map(({ id }, index) => ({ bookingId: id, ...totals.shares[index]! })),
  });
  return totals.totalMinor;
}

function requireMeans({ method, cardToken, bank }: PayRequest, currency: Currency): void {
  if (method === "card" && !cardToken) throw new Problem("card_required", "Paying by card needs a cardToken.");
  if (method === "bank_transfer" && bank !== undefined && !Object.hasOwn(BANKS[currency], bank)) {
    throw new Problem("unknown_bank", `For ${currency}, choose one of: ${Object.keys(BANKS[currency]).join(", ")}.`);
  }
}

async function charge(
  context: Context,
  paymentId: string,
  amountMinor: number,
  booking: BookingRecord,
  { method, cardToken, bank, returnTo }: PayRequest,
): Promise<void> {
  const { publicUrl } = context.settings;
  const answer = await askGateway(context, (gateway) =>
    gateway.charge(paymentId, {
      method,
      ...(method === "card" ? { cardToken } : { bank }),
      amountMinor,
      currency: booking.currency,
      description: `Booking ${booking.reference}`,
      returnUrl: `${returnTo === "phone" ? "ttb://" : `${publicUrl}/app/`}payment/${booking.id}`,
      webhookUrl: publicUrl + WEBHOOK_PATH,
    }),
  );
  if (answer) await applyCharge(context, answer);
}
