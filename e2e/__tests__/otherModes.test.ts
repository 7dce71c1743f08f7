import { expect, it } from "vitest";
import type { Phone } from "../support/phone";
import {
  chooseDeparture,
  enterPassengers,
  inDays,
  openDepartures,
  openSignedIn,
  payByCard,
  scanTicket,
} from "../support/steps";
import { describeApp } from "../support/suite";

const fill = (phone: Phone, label: string, value: string) => phone.page.getByLabel(label, { exact: true }).fill(value);
const ringgit = (words: string) =>
  [...words.matchAll(/RM([\d,.]+\d)/g)].map(([, sum]) => Number(sum!.replace(",", "")));

async function chooseCity(phone: Phone, mode: "Car" | "Tour") {
  await phone.tap(mode);
  await phone.tap(/city: Choose a city$/i);
  await phone.role("textbox").fill("Kuala Lumpur");
  await phone.tap(phone.button(/^Kuala Lumpur/).first());
}

/** From Checkout: pays, scans the ticket and cancels it. Returns the refund that was offered and then made. */
async function payAndCancel(phone: Phone) {
  await payByCard(phone);
  await phone.tap("View ticket");
  expect(await scanTicket(phone)).toMatch(/\S{16}/);
  await phone.tap("Cancel booking");
  const offer = await phone.button(/^Cancel and refund/).innerText();
  await phone.tap(/^Cancel and refund/);
  await phone.see(/RM[\d,.]+ (refunded|on its way)/);
  await phone.role("img", "Ticket QR code").waitFor({ state: "hidden" });
  return ringgit(offer)[0];
}

describeApp("ferries, cars and tours", {}, (app) => {
  it("books and cancels an unseated ferry", async () => {
    const phone = await app.newPhone();
    await openSignedIn(phone);
    await openDepartures(phone, { mode: "ferry", from: "my-kuala-perlis", to: "my-langkawi", date: inDays(9) });
    await chooseDeparture(phone, /free seating.*(Full|50%) refund/);
    await enterPassengers(phone);
    await phone.see("Free seating");
    expect(await payAndCancel(phone)).toBeGreaterThan(0);
  });

  it("prices a car from 10:00 to 12:00 next day as 2 days, books it and refunds it in full", async () => {
    const phone = await app.newPhone({ timezoneId: "Europe/London" });
    await openSignedIn(phone);
    await chooseCity(phone, "Car");
    await fill(phone, "Pickup date", inDays(9));
    await fill(phone, "Return date", inDays(10));
    await fill(phone, "Return time", "12:00");
    await phone.see("Priced as 2 days");
    await phone.tap("Search");

    const car = phone.button(/2 days.*Full refund/).first();
    const [total, perDay] = ringgit(await car.innerText());
    expect(total).toBe(2 * perDay!);
    await phone.tap(car);
    await enterPassengers(phone, [{ form: "Driver", licence: "D1234567" }]);
    await phone.see(/10:00.*12:00/);
    expect(await payAndCancel(phone)).toBe(total);
  });

  it("refuses a young driver and an impossible period before searching", async () => {
    const phone = await app.newPhone();
    await phone.open();
    await chooseCity(phone, "Car");
    const faults = [
      ["Driver's age", "20", "21", "The driver must be at least 21"],
      ["Return date", inDays(1), inDays(2), "Return must come after pickup"],
      ["Return date", inDays(32), inDays(31), "A rental can last at most 30 days"],
    ] as const;
    for (const [label, wrong, right, message] of faults) {
      await fill(phone, label, wrong);
      await phone.see(message);
      expect(await phone.button("Search").isDisabled()).toBe(true);
      await fill(phone, label, right);
    }
    await phone.tap("Search");
    await phone.see("30 days");
  });

  it("narrows the cars to a pin of the map, and keeps the search on Home", async () => {
    const phone = await app.newPhone();
    await phone.open();
    await chooseCity(phone, "Car");
    await phone.tap("Search");
    await phone.tap(phone.role("checkbox", "KLIA Terminal 2", phone.role("group", "Map of pickup points")));
    const cards = await phone.button(/\d seats/).allInnerTexts();
    expect(new Set(cards.map((card) => card.includes("KLIA Terminal 2")))).toEqual(new Set([true]));

    await phone.tap("Back");
    await phone.see("Recent searches");
    await phone.tap(phone.button(/^Kuala Lumpur/).first());
    await phone.see("Cars in Kuala Lumpur");
  });

  it("books a discounted tour for two at its last start, and cancels it", async () => {
    const phone = await app.newPhone();
    await openSignedIn(phone);
    await chooseCity(phone, "Tour");
    await fill(phone, "Date", inDays(9));
    await phone.tap("Increase: Participants");
    await phone.tap("Search");

    const tour = phone.button(/Save \d+%/).first();
    const card = await tour.innerText();
    const [price, original] = ringgit(card) as [number, number];
    expect(card).toContain(`Save ${Math.floor(((original - price) * 100) / original)}%`);
    await phone.tap(tour);
    await phone.role("group", /^Meeting point: /).waitFor();
    await phone.tap(phone.role("radio").last());
    await phone.tap(`Book ${card.slice(-5)}`);
    await enterPassengers(phone, [{ form: "Participant 1" }, { form: "Participant 2", idNumber: "B7654321" }]);
    expect(ringgit(await phone.role("group", "Price summary").innerText())[0]).toBe(2 * price);
    await phone.see(card.slice(-5));
    expect(await payAndCancel(phone)).toBeGreaterThan(0);
  });

  it("finds an operator, remembers it as preferred and searches one of its routes", async () => {
    const phone = await app.newPhone();
    await phone.open("operators");
    await phone.see(/^[3-9]\d\d operators$/);
    expect(await phone.button(/ · /).count()).toBeLessThan(150);
    await phone.field("Search operators").fill("RIMBA kemuning");
    await phone.tap(/^Kemuning Rimba/);
    await phone.tap(phone.role("checkbox", /^Preferred operator/));
    await phone.tap(phone.button(/ → /).first());
    await phone.see("Bus · 1 passenger");

    await phone.open("operators");
    expect(await phone.button(/ · /).first().innerText()).toMatch(/^Kemuning Rimba[^]*Preferred/);
  });

  it("suggests the nearest city once the location is allowed", async () => {
    const phone = await app.newPhone({
      permissions: ["geolocation"],
      geolocation: { latitude: 4.6, longitude: 101.09 },
    });
    await phone.open("place/from");
    await phone.tap("Use the nearest city");
    await phone.button("From: Ipoh").waitFor();
  });
});
