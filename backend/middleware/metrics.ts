import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Database } from "@/db/database";

export interface Metrics {
  registry: Registry;
  requests: Histogram<"method" | "route" | "status">;
}

export function createMetrics(db: Database): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(
    new Gauge({
      name: "ttb_database_connections",
      help: "Pooled connections, and the calls that wait for one",
      labelNames: ["state"],
      registers: [],
      collect() {
        this.set({ state: "busy" }, db.pool.totalCount - db.pool.idleCount);
        this.set({ state: "idle" }, db.pool.idleCount);
        this.set({ state: "waiting" }, db.pool.waitingCount);
      },
    }),
  );
  const requests = new Histogram({
    name: "ttb_request_seconds",
    help: "Time to answer a request",
    labelNames: ["method", "route", "status"],
    buckets: [0.002, 0.01, 0.05, 0.25, 1, 5],
    registers: [registry],
  });
  return { registry, requests };
}
