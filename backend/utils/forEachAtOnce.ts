/** Works through the items, `most` at a time. One that fails does not stop the others; its error is thrown at the end. */
export async function forEachAtOnce<T>(items: T[], most: number, work: (item: T) => Promise<void>): Promise<void> {
  const queue = items.values();
  const errors: unknown[] = [];
  async function worker(): Promise<void> {
    for (const item of queue) await work(item).catch((error: unknown) => errors.push(error));
  }
  await Promise.all(Array.from({ length: Math.min(most, items.length) }, worker));
  if (errors.length > 0) throw errors[0];
}
