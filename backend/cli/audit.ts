import { runAudit, type AuditReport } from "@ttb/core/api/backOffice";
import type { Command } from "commander";
import { callAdminApi } from "./adminApi";

export function addAuditCommands(program: Command): void {
  program
    .command("audit")
    .description("check seats, payments, refunds and points against each other; exit 1 on any mismatch")
    .option("--json", "print the report as JSON")
    .action(async ({ json }: { json?: boolean }) => {
      const report = await callAdminApi(runAudit, {});
      process.stdout.write(`${json ? JSON.stringify(report) : describe(report)}\n`);
      if (!report.ok) process.exitCode = 1;
    });
}

function describe({ ok, checks, open }: AuditReport): string {
  const lines = checks.map(({ rule, mismatches, examples }) =>
    mismatches === 0 ? `ok    ${rule}` : `FAIL  ${rule}\n      ${mismatches} at fault: ${examples.join(", ")}`,
  );
  const waiting = `Waiting on the gateway: payments ${open.payments}, refunds ${open.refunds}.`;
  return [...lines, "", waiting, ok ? "The books agree." : "The books do not agree."].join("\n");
}
