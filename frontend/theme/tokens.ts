export const colors = {
  accent: "#0163CF",
  accentPressed: "#014FA6",
  onAccent: "#FFFFFF",
  pill: "#27187E",
  onPill: "#EBF3FE",
  background: "#FFFFFF",
  backdrop: "#F2F3F5",
  scrim: "rgba(0, 0, 0, 0.45)",
  text: "#000000",
  secondary: "#626262",
  icon: "#434343",
  field: "#EBEBEC",
  listBorder: "#CCCCCC",
  cardBorder: "#E0E0E0",
  selected: "#E5F2FF",
  pressed: "#CED9E5",
  danger: "#B3261E",
  dangerFill: "#FDECEA",
  warning: "#7A4B00",
  warningFill: "#FFF4DB",
  success: "#176B3A",
  successFill: "#E4F5EA",
} as const;

export type ColorName = keyof typeof colors;

export const space = { xs: 5, sm: 8, md: 12, gutter: 14, lg: 16, xl: 20 } as const;

export const radius = { list: 5, field: 10, card: 12, pill: 20 } as const;

export const size = { touch: 44, control: 48, column: 480 } as const;

export const shadow = {
  card: "0 1px 4px rgba(0, 0, 0, 0.1)",
  raised: "0 4px 16px rgba(0, 0, 0, 0.18)",
} as const;
