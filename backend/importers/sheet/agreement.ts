import { isDeepStrictEqual } from "node:util";
import type { Findings } from "../findings";
import type { Column } from "./columns";
import type { SheetRow } from "./readRows";
import { positionOf } from "./rowReader";

/** The value that some rows must share. An empty cell follows the others, and one that differs is an error. */
export function agreed<C extends Column & keyof SheetRow>(
  rows: readonly SheetRow[],
  column: C,
  sharedBy: string,
  findings: Findings,
): SheetRow[C] {
  const first = rows.find((row) => row[column] !== undefined) ?? rows[0]!;
  for (const row of rows) {
    const value = row[column];
    if (value === undefined || value === first[column] || isDeepStrictEqual(value, first[column])) continue;
    findings.error(
      positionOf(row, column),
      `${column} differs from row ${first.row}, of the same ${sharedBy}. Make them agree.`,
    );
  }
  return first[column];
}
