import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, it } from "vitest";
import { createBatcher } from "../batcher";

it("puts a caller who arrives while a batch is out into the next one, and outlives a failure", async () => {
  const sent: number[][] = [];
  let failFirst = (_error: Error): void => {};
  const double = createBatcher<number, number>({ inFlight: 1, size: 2 }, async (numbers) => {
    if (sent.push(numbers) === 1) await new Promise((_, reject) => (failFirst = reject));
    return numbers.map((number) => number * 2);
  });

  const first = double(1);
  await nextTurn();
  const later = Promise.all([2, 3, 4].map(double));
  await nextTurn();
  expect(sent).toEqual([[1]]);
  failFirst(new Error("lost"));
  await expect(first).rejects.toThrow("lost");
  expect(await later).toEqual([4, 6, 8]);
  expect(sent).toEqual([[1], [2, 3], [4]]);
});
