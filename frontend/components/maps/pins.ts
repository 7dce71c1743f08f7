export interface Pin {
  id: string;
  lat: number;
  lng: number;
  title: string;
}

export interface PinMapProps {
  /** What the map shows, for screen readers. */
  label: string;
  pins: readonly Pin[];
  /** A known spot, such as the city centre, that gives the pins a bearing where there are no tiles. */
  landmark?: Pin;
  selectedId?: string;
  onSelect?: (id: string) => void;
  height?: number;
}

export const MAP_HEIGHT = 210;

/** A lone pin is shown with about two kilometres around it. */
const MIN_SPAN_DEGREES = 0.02;

/** The middle of the pins, and the degrees that they span. */
export function boundsOf(pins: readonly Pin[]): { lat: number; lng: number; latSpan: number; lngSpan: number } {
  const extent = (values: number[]): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(high - low, MIN_SPAN_DEGREES)];
  };
  const [lat, latSpan] = extent(pins.map((pin) => pin.lat));
  const [lng, lngSpan] = extent(pins.map((pin) => pin.lng));
  return { lat, lng, latSpan, lngSpan };
}
