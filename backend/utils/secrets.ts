import { createHmac, hash, randomBytes, timingSafeEqual } from "node:crypto";

/** 256 random bits, safe in a header or a URL. */
export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** What is stored in a token's place. Tokens are random, so a fast hash is enough. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash("sha256", given, "buffer"), hash("sha256", expected, "buffer"));
}

export function deriveSecret(secret: string, purpose: string): string {
  return createHmac("sha256", secret).update(purpose).digest("hex");
}
