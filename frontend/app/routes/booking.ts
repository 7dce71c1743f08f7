import { SignIn } from "../account/SignIn";
import { Checkout } from "../booking/Checkout";
import { Passengers } from "../booking/Passengers";
import { PaymentResult } from "../booking/PaymentResult";
import { Ticket } from "../booking/Ticket";
import type { Routes } from "../navigation";

export type BookingParams = {
  Passengers: undefined;
  Checkout: undefined;
  PaymentResult: { bookingId: string };
  Ticket: { bookingId: string };
  SignIn: undefined;
};

export const bookingRoutes: Routes<BookingParams> = {
  Passengers: { component: Passengers, path: "passengers" },
  Checkout: { component: Checkout, path: "checkout" },
  PaymentResult: { component: PaymentResult, path: "payment/:bookingId" },
  Ticket: { component: Ticket, path: "tickets/:bookingId" },
  SignIn: { component: SignIn, path: "sign-in" },
};
