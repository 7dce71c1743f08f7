import nodemailer from "nodemailer";
import { isLoopback } from "@/utils/addresses";
import type { Sender } from "./senders";

const TIMEOUT_MS = 10_000;

export function createMailSender(url: string, from: string): Sender {
  const transport = nodemailer.createTransport({
    url,
    // A code must not cross a network in the clear.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to, subject, text });
  };
}
