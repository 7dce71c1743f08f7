import { boundsOf, type Pin } from "./pins";

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export interface PlacedPin extends Point {
  pin: Pin;
  /** Null when the sketch has no room left for it. */
  label: Box | null;
}

export interface Sketch {
  pins: PlacedPin[];
  /** A round distance, and how long it is on the screen. */
  scale: { kilometres: number; length: number };
}

const KM_PER_DEGREE = 111.2;
const MARGIN = 44;
const STEP = 4;
const MAX_SCALE_LENGTH = 90;
const DOT = 26;
const LABEL = { height: 32, padding: 24, narrowLetter: 7, wideLetter: 12.5 };

function roundDistanceWithin(kilometres: number): number {
  const power = 10 ** Math.floor(Math.log10(kilometres));
  return power * ([5, 2].find((step) => step * power <= kilometres) ?? 1);
}

function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function labelWidth(title: string): number {
  const letters = [...title].map((letter) => (letter >= "\u2e80" ? LABEL.wideLetter : LABEL.narrowLetter));
  return letters.reduce((total, width) => total + width, LABEL.padding);
}

/** Where a leader line from the point meets the label: on the line between the centres of its two round ends. */
export function anchorOn(label: Box, { x }: Point): Point {
  const end = label.height / 2;
  return { x: Math.max(label.x + end, Math.min(x, label.x + label.width - end)), y: label.y + end };
}

/** The free spot inside the frame that is nearest to a pin. */
function placeLabel(at: Point, width: number, frame: Size, taken: readonly Box[]): Box | null {
  let best: { spot: Box; distance: number } | null = null;
  for (let y = STEP; y + LABEL.height < frame.height - STEP; y += STEP) {
    for (let x = STEP; x + width < frame.width - STEP; x += STEP) {
      const spot = { x, y, width, height: LABEL.height };
      const anchor = anchorOn(spot, at);
      // Labels beside their pins leave more room than labels above and below them.
      const distance = Math.hypot(anchor.x - at.x, 2 * (anchor.y - at.y));
      if (distance < (best?.distance ?? Infinity) && !taken.some((box) => overlap(spot, box)))
        best = { spot, distance };
    }
  }
  return best?.spot ?? null;
}

/** Lays pins out to scale, north up, with labels that cover neither each other, a pin, the scale bar nor the compass. */
export function laySketch(pins: readonly Pin[], frame: Size): Sketch {
  const bounds = boundsOf(pins);
  const eastward = KM_PER_DEGREE * Math.cos((bounds.lat * Math.PI) / 180);
  const perKilometre = Math.min(
    (frame.width - 2 * MARGIN) / (bounds.lngSpan * eastward),
    (frame.height - 2 * MARGIN) / (bounds.latSpan * KM_PER_DEGREE),
  );
  const points = pins.map((pin) => ({
    pin,
    x: frame.width / 2 + (pin.lng - bounds.lng) * eastward * perKilometre,
    y: frame.height / 2 - (pin.lat - bounds.lat) * KM_PER_DEGREE * perKilometre,
  }));
  const kilometres = roundDistanceWithin(MAX_SCALE_LENGTH / perKilometre);
  const length = kilometres * perKilometre;

  const taken: Box[] = [
    { x: 0, y: frame.height - 34, width: length + 16, height: 34 },
    { x: frame.width - 32, y: 0, width: 32, height: 40 },
    ...points.map(({ x, y }) => ({ x: x - DOT / 2, y: y - DOT / 2, width: DOT, height: DOT })),
  ];
  // No label is wider than the room beside a pin in the middle.
  const placed = points.map((point) => {
    const label = placeLabel(point, Math.min(labelWidth(point.pin.title), frame.width / 2 - DOT), frame, taken);
    if (label) taken.push(label);
    return { ...point, label };
  });
  return { pins: placed, scale: { kilometres, length } };
}
