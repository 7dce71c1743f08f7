import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { DAY_MS, MINUTE_MS } from "@ttb/core/rules/time";
import { Refusal } from "../findings";
import type { ImportJob, UploadedFile } from "../job";
import { SHEET_LIMITS } from "../limits";
import { readZip } from "../zip";
import type { Cell } from "./columns";

type WorkbookCell = string | number | boolean | Date | null;
type Batch = { tab: string; first: number; total: number; rows: WorkbookCell[][] } | null;

const WORKER_MEGABYTES = 1500;

/** The library parses a worksheet in one go, so it runs off the server's thread and hands over rows on request. */
const WORKER = `
  const { once } = require("node:events");
  const { parentPort, workerData } = require("node:worker_threads");
  const library = require(workerData.library);
  (library.default ?? library)(Buffer.from(workerData.bytes)).then(async (tabs) => {
    for (const { sheet, data } of tabs) {
      for (let first = 0; first < data.length; first += 500) {
        parentPort.postMessage({ tab: sheet, first, total: data.length, rows: data.slice(first, first + 500) });
        await once(parentPort, "message");
      }
    }
    parentPort.postMessage(null);
  });`;

/** Visits every row of every tab. */
export async function readWorkbook(
  file: UploadedFile,
  job: ImportJob,
  visit: (cells: Cell[], row: number, tab: string) => void,
): Promise<void> {
  // The library sets no limit of its own on what it unpacks.
  await readZip(file, { mostBytes: SHEET_LIMITS.unpackedBytes }, () => {});
  const library = createRequire(import.meta.url).resolve("read-excel-file/node");
  const worker = new Worker(WORKER, {
    eval: true,
    execArgv: [],
    workerData: { library, bytes: file.bytes },
    resourceLimits: { maxOldGenerationSizeMb: WORKER_MEGABYTES },
  });
  const nextBatch = (): Promise<Batch> =>
    once(worker, "message").then(
      ([batch]) => batch as Batch,
      (error: Error) => {
        const message = `It cannot be read as an Excel workbook (${error.message}). Save it as .xlsx or as CSV UTF-8.`;
        throw new Refusal({ file: file.name }, message);
      },
    );
  try {
    for (let batch = await nextBatch(); batch; batch = await nextBatch()) {
      const { tab, first, total, rows } = batch;
      for (const [index, cells] of rows.entries()) visit(cells.map(cellOf), first + index + 1, tab);
      job.onProgress({ step: `Reading ${file.name}`, done: first + rows.length, total });
      worker.postMessage("next");
    }
  } finally {
    await worker.terminate();
  }
}

/** Excel counts from one of two first days, and holds a time as a moment just after it. */
const FIRST_DAYS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const LONGEST_TIME = 7 * DAY_MS;

function cellOf(value: WorkbookCell): Cell {
  if (typeof value === "number") return value;
  if (!(value instanceof Date)) return String(value ?? "");
  if (Number.isNaN(value.getTime())) return "#####";
  const instant = Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS;
  const text = new Date(instant).toISOString();
  const firstDay = FIRST_DAYS.find((day) => instant >= day && instant < day + LONGEST_TIME);
  if (firstDay === undefined) return text.slice(0, 10);
  const days = Math.floor((instant - firstDay) / DAY_MS);
  return text.slice(11, 16) + (days > 0 ? `+${days}` : "");
}
