import type { Generated } from "kysely";

export type Mode = "demo" | "real";

export interface PlatformTables {
  installation: { singleton: Generated<boolean>; mode: Mode; secret: string };
  rateLimits: { key: string; used: number; resetsAt: Date };
  jobTurns: { name: string; nextAt: Date };
  partners: {
    id: Generated<string>;
    name: string;
    keyHash: string;
    createdAt: Generated<Date>;
    revokedAt: Date | null;
  };
}
