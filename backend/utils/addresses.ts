import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";
import ipaddr from "ipaddr.js";

const isWildcard = (host: string): boolean => host === "0.0.0.0" || host === "::";

/** Where this machine reaches a server that listens on `host`. */
export function localUrl(host: string, port: number): string {
  const name = isWildcard(host) ? "127.0.0.1" : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

/** Where a phone on the same network reaches it. */
export function networkUrl(host: string, port: number): string {
  if (!isWildcard(host)) return localUrl(host, port);
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  return localUrl(outward?.address ?? host, port);
}

/** Takes an address or a URL's hostname. */
export function isLoopback(host: string): boolean {
  return /^(localhost|(::ffff:)?127(\.\d+){3}|::1|\[::1\])$/.test(host);
}

/** An IPv6 subscriber has a whole /64, so that is what a limit counts. */
export function networkOf(address: string): string {
  if (!isIPv6(address)) return address;
  const parsed = ipaddr.process(address);
  return "parts" in parsed ? `${parsed.toNormalizedString().split(":", 4).join(":")}::/64` : parsed.toString();
}
