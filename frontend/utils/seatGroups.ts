import { sum } from "@ttb/core/rules/money";
import type { Seat, SeatMap } from "@ttb/core/schemas/seat";

// Distances are in seat widths. Side by side is closest, then across the aisle, then the next row.
const AISLE = 0.6;
const ROW = 2.2;
const SECTION = 500;
/** Accessible seats are left to those who ask for them, unless nothing else is free. */
const ACCESSIBLE_COST = 50;
const BACKWARD_COST = 0.05;

interface Spot {
  seat: Seat;
  x: number;
  y: number;
}

const distance = (a: Spot, b: Spot): number => Math.abs(a.x - b.x) + Math.abs(a.y - b.y);

const drawback = ({ seat }: Spot): number =>
  (seat.accessible ? ACCESSIBLE_COST : 0) + (seat.facing === "backward" ? BACKWARD_COST : 0);

const cost = (group: Spot[]): number => sum(group.map((a) => drawback(a) + sum(group.map((b) => distance(a, b)))));

/** Costs are rounded, so that equal groups tie and the first one wins. */
function cheapest(groups: Spot[][]): Spot[] {
  return groups
    .map((group) => ({ group, cost: Math.round(cost(group) * 100) }))
    .reduce((a, b) => (b.cost < a.cost ? b : a)).group;
}

/** Adds, one at a time, the spot that is closest to those already taken. */
function growFrom(anchor: Spot, spots: Spot[], size: number): Spot[] {
  const group = [anchor];
  const pull = (spot: Spot): number => drawback(spot) + sum(group.map((member) => distance(member, spot)));
  while (group.length < size) {
    group.push(spots.filter((spot) => !group.includes(spot)).reduce((a, b) => (pull(b) < pull(a) ? b : a)));
  }
  return group;
}

/** Growing fills a row before it starts the next, and so can leave one of the party alone. Swaps mend that. */
function tighten(group: Spot[], spots: Spot[]): Spot[] {
  const others = spots.filter((spot) => !group.includes(spot));
  const swaps = group.flatMap((leaving) =>
    others.map((spot) => group.map((member) => (member === leaving ? spot : member))),
  );
  const best = cheapest([group, ...swaps]);
  return best === group ? group : tighten(best, spots);
}

/** The free seats that keep a party closest together, nearest the front. Empty when too few are free. */
export function bestGroup({ seats, sections }: SeatMap, size: number): Seat[] {
  const spots = sections.flatMap((section, index) =>
    seats
      .filter((seat) => seat.section === section.id && seat.state === "free")
      .map((seat) => ({
        seat,
        x: seat.col + (seat.col > section.aisleAfter ? AISLE : 0),
        y: index * SECTION + seat.row * ROW,
      })),
  );
  if (spots.length < size) return [];

  const best = tighten(cheapest(spots.map((anchor) => growFrom(anchor, spots, size))), spots);
  return spots.filter((spot) => best.includes(spot)).map((spot) => spot.seat);
}
