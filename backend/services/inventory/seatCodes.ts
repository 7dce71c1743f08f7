import { Problem } from "@/problem";

export function requireKnownSeats(seatCodes: readonly string[], known: readonly string[]): readonly string[] {
  if (new Set(seatCodes).size < seatCodes.length) throw new Problem("repeated_seat", "A seat is named twice.");
  const unknown = seatCodes.find((code) => !known.includes(code));
  if (unknown !== undefined) throw new Problem("unknown_seat", `There is no seat ${unknown} here.`);
  return seatCodes;
}
