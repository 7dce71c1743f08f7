import { TRIP_MODES } from "@ttb/core/schemas/common";
import { foldName } from "@/services/catalogue/foldName";
import { digest, operatorIdOf } from "@/services/catalogue/ids";
import type { Network } from "@/services/catalogue/network";

/** Every service records its source, and a feed replaces all that has the same one. */
export const SHEET_SOURCE = "sheet";
const PROFILE = "profile:";
const AGENCIES = "gtfs:";

export function profileSourceOf({ id }: { id: string }): string {
  return PROFILE + id;
}

/** A feed with no profile is known by its agencies. An edition that gains or loses one is still the same feed. */
export function agenciesSourceOf(agencies: readonly { name: string }[], { byOperator }: Network): string {
  const earlier = agencies
    .flatMap(({ name }) => TRIP_MODES.flatMap((mode) => byOperator.get(operatorIdOf(name, mode)) ?? []))
    .find(({ source }) => source.startsWith(AGENCIES));
  return (
    earlier?.source ??
    AGENCIES +
      digest(
        agencies
          .map(({ name }) => foldName(name))
          .sort()
          .join(),
        8,
      )
  );
}

/** What the ids of a feed's places start with. */
export function placePrefixOf(source: string): string {
  return source.startsWith(PROFILE) ? source.slice(PROFILE.length) : source.replace(":", ".");
}

export function isMadeUp(source: string): boolean {
  return source.startsWith("demo");
}

export function describeSource(source: string): string {
  if (source.startsWith(PROFILE)) return `the feed with the profile ${placePrefixOf(source)}`;
  if (source.startsWith(AGENCIES)) return "a feed with no profile";
  return isMadeUp(source) ? "the demo" : "a timetable sheet";
}
