import type { Command } from "commander";
import { createLog } from "@/log";
import { readEnvironment } from "@/settings";
import { stopOnSignal } from "./stopOnSignal";

export function addServeCommand(program: Command): void {
  program
    .command("serve")
    .description("run the real service")
    .action(async () => {
      const { realEdition, realServiceFaults } = await import("@/realEdition");
      const env = readEnvironment(process.env, realServiceFaults);
      const { startServer } = await import("@/server");
      const log = createLog(env.LOG_LEVEL ?? "info");
      const server = await startServer(env, realEdition(env), log);
      stopOnSignal(server);
      log.info({ app: `${server.url}/app/` }, "ready");
    });
}
