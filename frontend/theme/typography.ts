export type FontWeight = "regular" | "medium" | "semibold" | "bold";

export const typography = {
  display: { fontSize: 24, weight: "bold" },
  figure: { fontSize: 18, weight: "bold" },
  heading: { fontSize: 18, weight: "semibold" },
  title: { fontSize: 16, weight: "semibold" },
  input: { fontSize: 16, weight: "regular" },
  label: { fontSize: 14, weight: "semibold" },
  body: { fontSize: 14, weight: "regular" },
  row: { fontSize: 13, weight: "regular" },
  caption: { fontSize: 12, weight: "medium" },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof typography;
