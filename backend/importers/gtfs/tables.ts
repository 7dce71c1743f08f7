import { posix } from "node:path";
import { decodeText, readCsv } from "../csv";
import { quoted, Refusal, type Findings, type Position } from "../findings";
import type { ImportJob, UploadedFile } from "../job";
import { FEED_LIMITS } from "../limits";
import { isZip, readZip } from "../zip";
import { isFeedFile, REQUIRED_TABLES, TABLES, type TableName } from "./files";
import type { Parser } from "./values";

export class FeedRow {
  constructor(
    readonly file: string,
    readonly row: number,
    private readonly columns: ReadonlyMap<string, number>,
    private readonly cells: readonly string[],
    private readonly findings: Findings,
  ) {}

  at(column: string): Position {
    return { file: this.file, row: this.row, column };
  }

  text(column: string): string {
    const index = this.columns.get(column);
    return index === undefined ? "" : (this.cells[index]?.trim() ?? "");
  }

  optional<T>(column: string, parse: Parser<T>): T | undefined {
    const text = this.text(column);
    return text === "" ? undefined : this.findings.attempt(this.at(column), () => parse(text));
  }

  required<T>(column: string, parse: Parser<T>): T | undefined {
    if (this.text(column) === "") this.findings.error(this.at(column), `${column} is missing.`);
    return this.optional(column, parse);
  }

  /** Keeps a record under this row's id, which must be new. */
  define<T>(records: Map<string, T>, column: string, record: T): void {
    const id = this.text(column);
    if (records.has(id)) this.findings.error(this.at(column), `${column} ${quoted(id)} is used twice.`);
    else records.set(id, record);
  }

  /** The record that a column refers to. Published feeds often have loose ends, so one is only a warning. */
  find<T>(records: ReadonlyMap<string, T>, column: string, definedIn: string): T | undefined {
    const record = records.get(this.text(column));
    if (record !== undefined) return record;
    const subject = `${column} ${quoted(this.text(column))}`;
    this.findings.warn(this, `${subject} is not defined in ${definedIn}, so its rows in ${this.file} are left out.`);
    return undefined;
  }
}

export class FeedTables {
  private rows = 0;

  private constructor(
    private readonly files: ReadonlyMap<string, Buffer>,
    readonly job: ImportJob,
  ) {}

  /** Takes one zip, or the feed's files. In a zip they may lie in a folder. */
  static async open(uploads: readonly UploadedFile[], job: ImportJob): Promise<FeedTables> {
    const files = new Map<string, Buffer>();
    const keep = ({ name, bytes }: UploadedFile): void => {
      const file = posix.basename(name);
      if (files.has(file)) throw new Refusal({ file }, "There are two of this file. Import one feed at a time.");
      files.set(file, bytes);
    };
    for (const upload of uploads) {
      if (isZip(upload)) await readZip(upload, { isWanted: isFeedFile, mostBytes: FEED_LIMITS.unpackedBytes }, keep);
      else if (isFeedFile(upload.name)) keep(upload);
      else if (uploads.length === 1)
        throw new Refusal({ file: upload.name }, "This is not a GTFS feed. Give a zip, or a folder of .txt files.");
    }
    const missing = REQUIRED_TABLES.filter((file) => !files.has(file));
    if (!files.has("calendar.txt") && !files.has("calendar_dates.txt")) missing.push("calendar.txt");
    if (missing[0]) throw new Refusal({ file: missing[0] }, `The feed lacks ${missing.join(", ")}.`);
    return new FeedTables(files, job);
  }

  async read(file: TableName, visit: (row: FeedRow) => void): Promise<void> {
    const bytes = this.files.get(file);
    if (!bytes) return;
    const text = decodeText({ name: file, bytes }, "GTFS files must be saved as UTF-8.");
    let columns: Map<string, number> | undefined;
    let width = 0;
    await readCsv({ file, text, delimiter: "," }, this.job, (cells, row) => {
      if (++this.rows > FEED_LIMITS.rows) {
        throw new Refusal({ file, row }, `The feed is over the limit of ${FEED_LIMITS.rows} rows. Split it by agency.`);
      }
      if (!cells.some(isFilled)) return;
      if (!columns) [columns, width] = [columnsOf(file, cells, row), cells.length];
      else if (cells.length > width && cells.slice(width).some(isFilled)) {
        this.job.findings.error(
          { file, row },
          "It has more values than the header. Put quotes round one with a comma.",
        );
      } else visit(new FeedRow(file, row, columns, cells, this.job.findings));
    });
  }
}

function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

function columnsOf(file: TableName, header: readonly string[], row: number): Map<string, number> {
  const columns = new Map(header.map((cell, index) => [cell.trim().toLowerCase(), index]));
  const missing = TABLES[file].filter((column) => !columns.has(column));
  if (missing.length === 0) return columns;
  const message = `The header lacks ${missing.join(", ")}. In GTFS it is the first line, with commas between the names.`;
  throw new Refusal({ file, row, column: missing[0] }, message);
}
