import { z } from "zod";
import { endpoint } from "./endpoint";

export const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "Answers once the server can sell",
  access: "public",
  status: 200,
  response: z.object({ ok: z.literal(true) }),
});

export const getConfig = endpoint({
  method: "get",
  path: "/config",
  summary: "What the app must know of this server",
  access: "public",
  status: 200,
  response: z.object({ demo: z.boolean(), cardTokenUrl: z.url() }),
});
