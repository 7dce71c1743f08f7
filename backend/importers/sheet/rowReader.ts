import { BadValue, type Findings, type Position } from "../findings";
import { MOST_NAME_LENGTH } from "../limits";
import type { Cell, Column } from "./columns";
import type { GridRow } from "./grid";
import type { CellReader } from "./values";

/** A year of dates fits. */
const LONGEST_LIST = 5000;

/** A lone dash is how people write an empty cell. */
export function cellAt({ cells, columns }: GridRow, column: Column): Cell {
  const cell = cells[columns.get(column) ?? -1] ?? "";
  return cell === "-" ? "" : cell;
}

export function positionOf({ file, row }: Position, column: Column): Position {
  return { file, row, column };
}

/** Reads a row's cells, and gives undefined for one that is empty or has an error. */
export class RowReader {
  constructor(
    readonly source: GridRow,
    private readonly findings: Findings,
  ) {}

  optional<T>(column: Column, read: CellReader<T>): T | undefined {
    const cell = cellAt(this.source, column);
    if (cell === "") return undefined;
    const most = column === "except" ? LONGEST_LIST : MOST_NAME_LENGTH;
    return this.findings.attempt(positionOf(this.source, column), () => {
      if (String(cell).length > most) throw new BadValue(`It is longer than ${most} characters. Shorten it.`);
      return read(cell);
    });
  }

  required<T>(column: Column, read: CellReader<T>): T | undefined {
    if (cellAt(this.source, column) === "") this.refuse(column, `${column} is empty. Fill it in on every row.`);
    return this.optional(column, read);
  }

  refuse(column: Column, message: string): void {
    this.findings.error(positionOf(this.source, column), message);
  }
}
