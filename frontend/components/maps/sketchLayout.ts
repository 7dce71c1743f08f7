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
const EDGE = 6;
const MAX_SCALE_LENGTH = 90;
const DOT = 16;
const LABEL = { height: 32, padding: 24, maxWidth: 190, narrowLetter: 7, wideLetter: 12.5 };

function roundDistanceWithin(kilometres: number): number {
  const power = 10 ** Math.floor(Math.log10(kilometres));
  return power * ([5, 2].find((step) => step * power <= kilometres) ?? 1);
}

function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function labelWidth(title: string): number {
  const letters = [...title].map((letter) => (letter >= "\u2e80" ? LABEL.wideLetter : LABEL.narrowLetter));
  return Math.min(LABEL.maxWidth, LABEL.padding + letters.reduce((total, width) => total + width, 0));
}

/** The free spot inside the frame that is nearest to a pin. */
function placeLabel(at: Point, width: number, frame: Size, taken: readonly Box[]): Box | null {
  const { height } = LABEL;
  const within = (value: number, most: number): number => Math.max(EDGE, Math.min(value, most - EDGE));
  const spots = [-1, 1, 0, -2, 2, -3, 3].flatMap((row) =>
    [0, 1, -1].map((column) => ({
      x: within(at.x - width / 2 + column * (width / 2 + DOT), frame.width - width),
      y: within(at.y - height / 2 + row * height, frame.height - height),
      width,
      height,
    })),
  );
  return spots.find((spot) => !taken.some((box) => overlap(spot, box))) ?? null;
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
  const placed = points.map((point) => {
    const label = placeLabel(point, labelWidth(point.pin.title), frame, taken);
    if (label) taken.push(label);
    return { ...point, label };
  });
  return { pins: placed, scale: { kilometres, length } };
}
