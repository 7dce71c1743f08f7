import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { CURRENCIES, type Currency } from "@ttb/core/schemas/common";
import { Option, type Command } from "commander";
import { contractChecks } from "@/providers/gateway/conformance";
import { WEBHOOK_PATH, type Charge } from "@/providers/gateway/contract";
import { createGateway } from "@/providers/gateway/gateway";
import { gatewaySettings, readEnvironment } from "@/settings";
import { localUrl } from "@/utils/addresses";

const BANK_WAIT_MS = 300_000;

interface Options {
  currency: Currency;
  goodCard: string;
  declinedCard: string;
}

const say = (line: string): void => void process.stdout.write(`${line}\n`);

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.message.replace(/\s+/g, " ") + (error.cause ? `: ${explain(error.cause)}` : "");
}

async function checkGateway(options: Options): Promise<void> {
  const env = readEnvironment(process.env);
  const settings = gatewaySettings(env);
  const gateway = createGateway(settings);
  const outcomes = new EventEmitter();
  const receiver = createServer(async (request, response) => {
    const event = gateway.readWebhook(await text(request), request.headers);
    if (event && event.data.status !== "pending") outcomes.emit(event.data.id, event.data);
    response.writeHead(event || request.method === "GET" ? 200 : 401).end("Go back to the terminal.");
  }).listen(env.PORT, env.HOST);
  await once(receiver, "listening");

  const checks = contractChecks({
    ...options,
    settings,
    webhookUrl: (env.PUBLIC_URL ?? localUrl(env.HOST, (receiver.address() as AddressInfo).port)) + WEBHOOK_PATH,
    async approveAtBank(charge) {
      say(`      Approve this transfer within five minutes: ${charge.redirectUrl}`);
      return (await once(outcomes, charge.id, { signal: AbortSignal.timeout(BANK_WAIT_MS) }))[0] as Charge;
    },
  });
  for (const [rule, check] of Object.entries(checks)) {
    try {
      await check();
      say(`ok    ${rule}`);
    } catch (error) {
      say(`FAIL  ${rule}: ${explain(error)}`);
      process.exitCode = 1;
    }
  }
  receiver.close();
}

export function addGatewayCommands(program: Command): void {
  program
    .command("check-gateway")
    .description("check the gateway at GATEWAY_URL against the contract; use its test mode, as this makes charges")
    .addOption(new Option("--currency <code>", "the currency to charge").choices(CURRENCIES).default("MYR"))
    .option("--good-card <number>", "a test card that succeeds", "4242424242424242")
    .option("--declined-card <number>", "a test card that is declined", "4000000000000002")
    .action(checkGateway);
}
