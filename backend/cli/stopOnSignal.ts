import type { RunningServer } from "@/server";

/** A terminal's Ctrl-C can arrive twice, once more through npm, so later signals are ignored. */
export function stopOnSignal(server: RunningServer): void {
  const { log } = server.context;
  let stopping = false;

  const stop = async (signal: string): Promise<void> => {
    if (stopping) return;
    stopping = true;
    log.info({ signal }, "stopping");
    await server.stop();
    log.info("stopped");
    process.exit(0);
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);
}
