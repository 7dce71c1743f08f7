import type { Contact } from "@ttb/core/schemas/account";

export const DIALLING_CODES = { MY: "+60", SG: "+65", TH: "+66", ID: "+62" } as const;

/** Where a code went, with a phone number's country spelt out so that a wrong one is noticed. */
export function addressOf({ email, phone = "", country = "MY" }: Contact): string {
  return email ?? (phone.startsWith("+") ? phone : `${DIALLING_CODES[country]} ${phone.replace(/^0/, "")}`);
}
