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

/** Where a period's own rows all leave the cell empty, it follows the service's other periods, which must then agree. */
export function agreedOrInherited<C extends Column & keyof SheetRow>(
  own: readonly SheetRow[],
  everyPeriod: readonly SheetRow[],
  column: C,
  sharedBy: string,
  findings: Findings,
): SheetRow[C] | undefined {
  const value = agreed(own, column, sharedBy, findings);
  if (value !== undefined) return value;
  const [first, ...rest] = everyPeriod.filter((row) => row[column] !== undefined);
  const rival = rest.find((row) => !isDeepStrictEqual(row[column], first![column]));
  if (rival) {
    const fault = `${column} is empty, and rows ${first!.row} and ${rival.row} of the same ${sharedBy} differ`;
    findings.error(positionOf(own[0]!, column), `${fault}. Fill it in.`);
  }
  return first?.[column];
}
