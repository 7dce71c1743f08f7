import type { Db } from "../database";
import { statement } from "../statement";
import { lockRuns, shareCatalogue } from "./locks";

export interface SeededBlock {
  runId: string;
  units: readonly string[];
  span: readonly [from: number, to: number];
}

const selectUnused = statement<[runIds: string[]], { id: string }>(
  "runs_without_claims",
  "SELECT id FROM unnest($1::text[]) AS id WHERE NOT EXISTS (SELECT FROM claims WHERE run_id = id)",
);

const insertBlocks = statement<[blocks: string], never>(
  "insert_seeded_blocks",
  `INSERT INTO claims (run_id, unit, span_from, span_to, kind)
   SELECT "runId", unnest(units), span[1], span[2], 'seeded'
   FROM json_to_recordset($1) AS block ("runId" text, units text[], span int[])`,
);

/** Marks seats as sold elsewhere, until an import changes their service. A run that has any claim is left alone. */
export async function seedBlocks(db: Db, blocks: readonly SeededBlock[]): Promise<void> {
  const runIds = blocks.map((block) => block.runId);
  await db.transaction().execute(async (transaction) => {
    await shareCatalogue(transaction, []);
    await lockRuns(transaction, [runIds]);
    const unused = new Set((await selectUnused(transaction, [runIds])).map((run) => run.id));
    await insertBlocks(transaction, [JSON.stringify(blocks.filter((block) => unused.has(block.runId)))]);
  });
}
