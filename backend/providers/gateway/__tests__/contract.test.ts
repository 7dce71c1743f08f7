import { createServer } from "node:http";
import { once } from "node:events";
import { Webhook } from "standardwebhooks";
import { expect, it, onTestFinished } from "vitest";
import { spawnTtb } from "@/__tests__/support/processes";
import { describeOnBoth } from "@/__tests__/support/server";
import { createGateway, GatewayUnreachable } from "../gateway";

const checkGateway = ({ url, apiKey, webhookSecret }) =>
  spawnTtb(["check-gateway"], { GATEWAY_URL: url, GATEWAY_KEY: apiKey, GATEWAY_WEBHOOK_SECRET: webhookSecret });

describeOnBoth("the gateway contract", (server) => {
  it("is met by the stand-in", async () => {
    const check = checkGateway(server.context.settings.gateway);
    const bankPage = await check.printed(/five minutes: (\S+)\n/);
    expect(await (await fetch(bankPage)).text()).toContain("Approve");
    await fetch(bankPage, { method: "POST", body: new URLSearchParams({ outcome: "approve" }), redirect: "manual" });
    expect(await check.exited).toBe(0);
    expect(check.output.stdout.match(/^ok /gm)).toHaveLength(7);
  });

  it("is failed by a gateway that says yes to everything, which is unreachable to the client", async () => {
    const yes = createServer((_request, response) => response.end("{}")).listen(0, "127.0.0.1");
    onTestFinished(() => void yes.close());
    await once(yes, "listening");
    const settings = { ...server.context.settings.gateway, url: `http://127.0.0.1:${yes.address().port}` };
    const check = checkGateway(settings);
    expect(await check.exited).toBe(1);
    expect(check.output.stdout).toMatch(/^FAIL +refunds once per id/m);
    await expect(createGateway(settings).findCharge("any")).rejects.toThrow(GatewayUnreachable);
  });

  it("reads only webhooks that are signed and recent", () => {
    const { gateway, settings } = server.context;
    const event = { type: "refund.updated", data: { id: "r", chargeId: "c", status: "succeeded", amountMinor: 1 } };
    const body = JSON.stringify(event);
    const signedAt = (date) => ({
      "webhook-id": "1",
      "webhook-timestamp": String(Math.floor(date / 1000)),
      "webhook-signature": new Webhook(settings.gateway.webhookSecret).sign("1", date, body),
    });
    expect(gateway.readWebhook(body, signedAt(new Date()))).toEqual(event);
    expect(gateway.readWebhook(body.replace(":1", ":2"), signedAt(new Date()))).toBeNull();
    expect(gateway.readWebhook(body, signedAt(new Date(Date.now() - 3_600_000)))).toBeNull();
  });
});
