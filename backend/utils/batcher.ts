interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

export interface BatchLimits {
  inFlight: number;
  size: number;
}

/**
 * Lets concurrent callers share one round trip. A caller never joins a batch that has already left, so its answer is
 * no older than its question. `send` gives one output for each input, in order.
 */
export function createBatcher<Input, Output>(
  limits: BatchLimits,
  send: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let inFlight = 0;
  let scheduled = false;

  function schedule(): void {
    if (scheduled || queue.length === 0 || inFlight >= limits.inFlight) return;
    scheduled = true;
    // Requests read in the same turn of the event loop leave together.
    setImmediate(() => void flush());
  }

  async function flush(): Promise<void> {
    const batch = queue.splice(0, limits.size);
    scheduled = false;
    inFlight += 1;
    schedule();
    try {
      const outputs = await send(batch.map((waiting) => waiting.input));
      batch.forEach((waiting, index) => waiting.resolve(outputs[index]!));
    } catch (error) {
      for (const waiting of batch) waiting.reject(error);
    } finally {
      inFlight -= 1;
      schedule();
    }
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      schedule();
    });
}
