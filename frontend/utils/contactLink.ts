/** A link that dials the phone number in an operator's contact note, or else writes to its e-mail address. */
export function contactLink(contact: string): string | null {
  const phone = /(?:^|[\s(:])([+0][\d ()-]{8,18}\d)(?![\w@])/.exec(contact)?.[1];
  if (phone) return `tel:${phone.replace(/[^\d+]/g, "")}`;
  const email = /[\w.+-]+@[\w-]+(\.[\w-]+)+/.exec(contact)?.[0];
  return email ? `mailto:${email}` : null;
}
