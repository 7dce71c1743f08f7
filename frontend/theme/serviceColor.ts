const SERVICE_COLORS = ["#005EA8", "#8F4199", "#9D5B26", "#E22726", "#345A9B"] as const;

/** A colour that carries white text and is the same for an operator or a train on every screen. */
export function serviceColor(name: string): string {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return SERVICE_COLORS[sum % SERVICE_COLORS.length] ?? SERVICE_COLORS[0];
}
