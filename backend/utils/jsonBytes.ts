// Hot answers are joined from fragments of JSON. A fragment holds its UTF-8 bytes, one to a character, so a Thai or
// Chinese name is encoded once, and sending an answer is a plain copy.

export function jsonBytes(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString("latin1");
}

/** An object's members, without its braces. */
export function jsonMembers(value: object): string {
  return jsonBytes(value).slice(1, -1);
}

export function toBody(bytes: string): Buffer {
  return Buffer.from(bytes, "latin1");
}
