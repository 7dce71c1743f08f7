/** What the account and its reminders do whichever screen is open. */
export function AccountEffects(): null {
  return null;
}
