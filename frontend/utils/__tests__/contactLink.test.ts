import { contactLink } from "../contactLink";

test.each([
  ["Counter 12, +60 3-5550 0123, help@coach.example", "tel:+60355500123"],
  ["Tel:03-5550 0123", "tel:0355500123"],
  ["Kuala Lumpur · help@coach.example.", "mailto:help@coach.example"],
  ["help@coach.example?bcc=other@coach.example", "mailto:help@coach.example"],
  ["Counter 12, open 0800-2200", null],
])("%s links to %s", (contact, link) => {
  expect(contactLink(contact)).toBe(link);
});
