let offsetMs = 0;

/** Now on the server's clock, which decides when a hold lapses. The phone's own may be wrong. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function setServerTime(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}
