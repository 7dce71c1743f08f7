import type { IncomingHttpHeaders } from "node:http";
import { Webhook } from "standardwebhooks";
import { Agent, request } from "undici";
import type { z } from "zod";
import type { GatewaySettings } from "@/settings";
import {
  chargeSchema,
  gatewayEventSchema,
  gatewayRefundSchema,
  type Charge,
  type ChargeRequest,
  type GatewayEvent,
  type GatewayRefund,
  type RefundRequest,
} from "./contract";

/** Under the app's 15 seconds, so that the traveller hears "checking" and not a timeout. */
export const GATEWAY_TIMEOUT_MS = 10_000;
const MAX_ANSWER_BYTES = 64 * 1024;

/** The gateway gave no usable answer. It may or may not have acted, so this is never a decline. */
export class GatewayUnreachable extends Error {}

/** Ids are ours. Repeating a call with the same id moves no more money. */
export interface Gateway {
  charge(id: string, charge: ChargeRequest): Promise<Charge>;
  /** Null while the gateway has not seen the charge, which may still be on its way. */
  findCharge(id: string): Promise<Charge | null>;
  /** Like findCharge, but an unseen charge is recorded as failed, so that it can never go through later. */
  resolveCharge(id: string): Promise<Charge>;
  refund(id: string, refund: RefundRequest): Promise<GatewayRefund>;
  /** Null unless the webhook is signed, recent and well formed. */
  readWebhook(body: Buffer | string, headers: IncomingHttpHeaders): GatewayEvent | null;
}

export function createGateway({ url, apiKey, webhookSecret }: GatewaySettings): Gateway {
  const dispatcher = new Agent({
    connectTimeout: GATEWAY_TIMEOUT_MS,
    headersTimeout: GATEWAY_TIMEOUT_MS,
    bodyTimeout: GATEWAY_TIMEOUT_MS,
    maxResponseSize: MAX_ANSWER_BYTES,
  });
  const headers = { authorization: `Bearer ${apiKey}`, "content-type": "application/json" };
  const webhook = new Webhook(webhookSecret);

  async function call<T>(
    method: "GET" | "PUT" | "POST",
    path: string,
    answer: z.ZodType<T>,
    body?: object,
  ): Promise<T> {
    try {
      const response = await request(url + path, { dispatcher, method, headers, body: body && JSON.stringify(body) });
      const text = await response.body.text();
      if (response.statusCode === 404 && method === "GET") return answer.parse(null);
      if (response.statusCode >= 300) throw new Error(`HTTP ${response.statusCode}`);
      return answer.parse(JSON.parse(text));
    } catch (cause) {
      throw new GatewayUnreachable(`${method} ${path} at the payment gateway failed`, { cause });
    }
  }

  const chargeOrNone = chargeSchema.nullable();
  return {
    charge: (id, charge) => call("PUT", `/charges/${id}`, chargeSchema, charge),
    findCharge: (id) => call("GET", `/charges/${id}`, chargeOrNone),
    resolveCharge: (id) => call("POST", `/charges/${id}/resolve`, chargeSchema, {}),
    refund: (id, refund) => call("PUT", `/refunds/${id}`, gatewayRefundSchema, refund),
    readWebhook(body, received) {
      try {
        return gatewayEventSchema.parse(webhook.verify(body, received as Record<string, string>));
      } catch {
        return null;
      }
    },
  };
}
