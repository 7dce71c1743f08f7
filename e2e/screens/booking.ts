import type { Hold } from "@ttb/core/schemas/booking";
import type { Route } from "playwright-core";
import type { Phone } from "../support/phone";
import {
  bookTrip,
  chooseDeparture,
  chooseSeats,
  DECLINED_CARD,
  holdTrip,
  inDays,
  openDepartures,
  openSignedIn,
  payByCard,
} from "../support/steps";
import { offline, tap, withStates, type Visit } from "./scene";

let nextDay = 20;
/** A new day each time, or visits that run at once would want the same seat. */
const toMelaka = () => ({ from: "my-kuala-lumpur", to: "my-melaka", date: inDays(nextDay++) });

/** The hold as the server will describe it once its time is up. */
async function lapseHold(route: Route) {
  const hold: Hold = await (await route.fetch()).json();
  const bookings = hold.bookings.map((booking) => ({ ...booking, status: "expired" }));
  await route.fulfill({ json: { ...hold, serverTime: hold.expiresAt, bookings } });
}

async function leavePaymentOpen(route: Route) {
  const response = await route.fetch();
  const body = (await response.text()).replaceAll('"status":"failed"', '"status":"pending_payment"');
  await route.fulfill({ response, body });
}

async function signedInAtCheckout(phone: Phone) {
  await openSignedIn(phone);
  await holdTrip(phone, toMelaka());
}

export const guestVisit: Visit = {
  name: "a guest",
  async prepare(phone) {
    await openDepartures(phone, { ...toMelaka(), to: "sg-singapore", passengers: 2 });
    await chooseDeparture(phone);
    await chooseSeats(phone);
    await phone.role("heading", "Passenger Details").waitFor();
  },
  scenes: [
    { name: "passengers", shows: "booking.border" },
    { name: "passengers-invalid", act: tap("common.continue"), shows: "booking.faults.fullName" },
    { name: "passengers-nationality", act: tap("booking.chooseCountry") },
    { name: "home-resume", path: "", shows: "search.resume" },
    { name: "sign-in", path: "sign-in", shows: "booking.signIn.send" },
    {
      name: "sign-in-code",
      path: "sign-in",
      async act(phone, t) {
        await phone.field(t("booking.signIn.labels.email")).fill("traveller@example.com");
        await phone.tap(t("booking.signIn.send"));
      },
      shows: "booking.signIn.code",
    },
    { name: "my-trips-guest", path: "my-trips", shows: "tickets.signInToSee" },
    { name: "account-guest", path: "account", shows: "account.guestTitle" },
    { name: "account-language", path: "account", act: tap("account.language") },
    { name: "account-currency", path: "account", act: tap("account.currency.title"), shows: "account.currency.about" },
    { name: "feedback", path: "account/feedback", shows: "account.feedback.about" },
  ],
};

export const checkoutVisit: Visit = {
  name: "checkout",
  prepare: signedInAtCheckout,
  scenes: [
    ...withStates({ name: "checkout", shows: "booking.adminFee" }, /\/quote$/),
    { name: "checkout-bank", act: tap("booking.methods.bank_transfer"), shows: "booking.bankAdvice" },
    { name: "checkout-expired", calls: { to: /^\/holds\//, answer: lapseHold }, shows: "booking.expired" },
  ],
};

export const declinedVisit: Visit = {
  name: "a declined card",
  async prepare(phone) {
    await signedInAtCheckout(phone);
    await payByCard(phone, DECLINED_CARD);
    await phone.see("Payment failed");
  },
  scenes: [
    { name: "payment-failed", shows: "booking.outcomes.failed" },
    { name: "my-trips-empty", path: "my-trips", shows: "tickets.empty.upcoming" },
    { name: "saved-passengers-empty", path: "account/passengers", shows: "account.passengers.none" },
    { name: "account-sign-out", path: "account", act: tap("account.signOut.title"), shows: "account.signOut.message" },
    { name: "account-delete", path: "account", act: tap("account.delete.title"), shows: "account.delete.message" },
    {
      name: "payment-checking",
      calls: { to: /^\/(holds|bookings)/, answer: leavePaymentOpen },
      shows: "booking.outcomes.checking",
      busy: true,
    },
  ],
};

const ticket = { name: "ticket", path: "my-trips", shows: "tickets.reference", act: (phone: Phone) => phone.tap(/→/) };

export const travellerVisit: Visit = {
  name: "a traveller with a ticket",
  async prepare(phone) {
    await openSignedIn(phone);
    await bookTrip(phone, toMelaka(), { card: "Full refund", person: { save: true } });
  },
  scenes: [
    { name: "payment-confirmed", shows: "booking.outcomes.confirmed" },
    { name: "my-trips", path: "my-trips", shows: "tickets.periods.upcoming" },
    offline({ name: "my-trips", path: "my-trips" }),
    ticket,
    { ...offline(ticket), shows: ticket.shows },
    {
      ...ticket,
      name: "ticket-cancel",
      act: (phone, t) => ticket.act(phone).then(() => phone.tap(t("tickets.cancel"))),
      shows: "tickets.keep",
    },
    { name: "account", path: "account", shows: "account.delete.title" },
    {
      name: "account-name",
      path: "account",
      act: (phone, t) => phone.tap(t("account.name.edit")),
      shows: "common.save",
    },
    ...withStates({ name: "points", path: "account/points", shows: "account.points.history" }, /^\/points$/, {
      json: { balances: { MYR: 0, SGD: 0, THB: 0, IDR: 0 }, entries: [] },
      shows: "account.points.none",
    }),
    ...withStates({ name: "saved-passengers", path: "account/passengers" }, /^\/passengers$/),
    {
      name: "passenger-edit",
      path: "account/passengers",
      act: (phone) => phone.tap(/^Test/),
      shows: "account.passengers.edit",
    },
  ],
};
