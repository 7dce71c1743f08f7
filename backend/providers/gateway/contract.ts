import { currencySchema, minorSchema } from "@ttb/core/schemas/common";
import { paymentMethodSchema } from "@ttb/core/schemas/payment";
import { z } from "zod";

// The HTTP contract with the payment gateway, as docs/gateway.md describes it.

export const WEBHOOK_PATH = "/webhooks/gateway";

const reference = z.string().min(1).max(200);
const status = z.enum(["pending", "succeeded", "failed"]);
const money = { amountMinor: minorSchema, currency: currencySchema };

export const chargeRequestSchema = z.object({
  ...money,
  method: paymentMethodSchema,
  cardToken: z.string().optional(),
  bank: z.string().optional(),
  description: z.string().max(200),
  returnUrl: z.url(),
  webhookUrl: z.url(),
});

export const chargeSchema = z.object({
  id: reference,
  providerRef: reference,
  status,
  /** Absent only on a charge that was closed before it arrived. */
  amountMinor: minorSchema.optional(),
  currency: currencySchema.optional(),
  failureReason: z
    .enum(["card_declined", "insufficient_funds", "bank_declined", "gateway_error"])
    .catch("gateway_error")
    .optional(),
  redirectUrl: z.url({ protocol: /^https?$/ }).optional(),
});

export const refundRequestSchema = z.object({ chargeId: reference, ...money, webhookUrl: z.url() });

export const gatewayRefundSchema = z.object({ id: reference, chargeId: reference, status, amountMinor: minorSchema });

export const gatewayEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("charge.updated"), data: chargeSchema }),
  z.object({ type: z.literal("refund.updated"), data: gatewayRefundSchema }),
]);

export type ChargeRequest = z.infer<typeof chargeRequestSchema>;
export type Charge = z.infer<typeof chargeSchema>;
export type RefundRequest = z.infer<typeof refundRequestSchema>;
export type GatewayRefund = z.infer<typeof gatewayRefundSchema>;
export type GatewayEvent = z.infer<typeof gatewayEventSchema>;
