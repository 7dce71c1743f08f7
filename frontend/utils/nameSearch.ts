import type { Names } from "@ttb/core/schemas/common";

const fold = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f\s.'’-]/g, "")
    .toLowerCase();

/** Whether each typed word is in one of the names, in any language, whatever its case, accents and spacing. */
export function matchesNames(typed: string, ...named: { name: string; names: Names }[]): boolean {
  const names = named.flatMap(({ name, names }) => [name, ...Object.values(names)]).map(fold);
  return typed.split(/\s+/).every((word) => names.some((name) => name.includes(fold(word))));
}
