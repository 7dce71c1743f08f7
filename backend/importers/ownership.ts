import type { Snapshot } from "@/services/catalogue/snapshot";
import { quoted, type Findings } from "./findings";
import type { Reading } from "./job";

function isMadeUp(source: string): boolean {
  return source.startsWith("demo");
}

function describe(source: string): string {
  if (source.startsWith("profile:")) return `the feed with the profile ${source.slice("profile:".length)}`;
  return source.startsWith("gtfs:") ? "a feed with no profile" : "a timetable sheet";
}

/** A service is changed only from where it came. The demo's made-up ones give way, with a warning. */
export function checkOwnership({ timetable, origins }: Reading, { network }: Snapshot, findings: Findings): void {
  const [firstOrigin] = origins.values();
  const wholeFile = { file: firstOrigin!.file };
  const replaced = timetable.replaces === "operators" ? timetable.operators : [];
  const touched = new Set([
    ...timetable.services.flatMap(({ id }) => network.services.get(id) ?? []),
    ...replaced.flatMap(({ id }) => network.byOperator.get(id) ?? []),
  ]);
  for (const { id, source, number, operator } of touched) {
    if (source === timetable.source) continue;
    const at = origins.get(id) ?? wholeFile;
    if (isMadeUp(source)) findings.warn(at, `This replaces services of the demo's operator ${quoted(operator.name)}.`);
    else {
      const advice = origins.has(id) ? "Change it there, or use another number" : "Leave out --replace-operator";
      findings.error(
        at,
        `Service ${quoted(number)} of ${quoted(operator.name)} comes from ${describe(source)}. ${advice}.`,
      );
    }
  }
}
