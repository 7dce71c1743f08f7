import type { Booking, BookingStatus, Refund } from "@ttb/core/schemas/booking";
import type { Currency } from "@ttb/core/schemas/common";
import type { PassengerInput } from "@ttb/core/schemas/passenger";
import type { Payment } from "@ttb/core/schemas/payment";
import type { Sale } from "./sale";

// Instants are milliseconds on the database's clock.

export type StoredPassenger = PassengerInput & { id: string };

export interface BookingRecord {
  id: string;
  reference: string;
  runId: string;
  runCancelled: boolean;
  quantity: number;
  units: string[];
  /** The seats after a change of seat. */
  onwardUnits: string[] | null;
  currency: Currency;
  sale: Sale;
  /** As last recorded. `statusOf` also heeds the clock. */
  status: BookingStatus;
  /** The hold's expiry, or the moment that the booking was released before it. */
  holdExpiresAt: number;
  createdAt: number;
  /** The latest attempt to pay. */
  paymentId: string | null;
  passengers: StoredPassenger[] | null;
  subtotalMinor: number;
  discountMinor: number;
  pointsUsed: number;
  pointsEarned: number;
  ticketCode: string | null;
  boardedAt: number | null;
  cancelledBy: Booking["cancelledBy"];
}

export interface RefundRecord extends Refund {
  id: string;
  bookingId: string;
  attempt: number;
}

export interface PaymentRecord extends Omit<Payment, "bookingId"> {
  requestHash: string;
  currency: Currency;
  /** What each booking, by its id, costs in this payment. */
  shares: Record<string, number>;
  promoCode: string | null;
  pointsUsed: number;
  redirectUrl: string | null;
  failureReason: Booking["failureReason"];
  createdAt: number;
  refunds: RefundRecord[];
}

export interface HoldRecord {
  id: string;
  /** When it was read, after any wait for locks. */
  now: number;
  tokenHash: string;
  requestHash: string;
  userId: string | null;
  partnerId: string | null;
  partnerReference: string | null;
  expiresAt: number;
  bookings: BookingRecord[];
  payments: PaymentRecord[];
}
