export const TOUR_CUTOFF_HOURS = 2;

/** Whole percent saved, never overstated; null without an original price. */
export function savingsPercent(priceMinor: number, originalPriceMinor: number | null): number | null {
  if (originalPriceMinor === null || originalPriceMinor <= priceMinor) return null;
  return Math.floor(((originalPriceMinor - priceMinor) * 100) / originalPriceMinor);
}
