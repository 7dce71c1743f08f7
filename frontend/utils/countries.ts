import type { Language } from "@ttb/core/schemas/common";
import en from "i18n-iso-countries/langs/en.json";
import id from "i18n-iso-countries/langs/id.json";
import ms from "i18n-iso-countries/langs/ms.json";
import th from "i18n-iso-countries/langs/th.json";
import zh from "i18n-iso-countries/langs/zh.json";

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: { ...en.countries, CN: "China", TW: "Taiwan" },
  zh: { ...zh.countries, TW: "台湾" },
  ms: ms.countries,
  th: th.countries,
  id: id.countries,
};

const SERVED = ["MY", "SG", "ID", "TH"];

const namesOf = (code: string, language: Language): string[] => [NAMES[language][code] ?? []].flat();

export function countryName(code: string, language: Language): string {
  return namesOf(code, language)[0] ?? code;
}

/** Codes of the countries whose name, in this language or in English, holds the text. Those we serve come first. */
export function findCountries(text: string, language: Language): string[] {
  const wanted = text.trim().toLowerCase();
  const { compare } = new Intl.Collator(language);
  const others = Object.keys(NAMES.en)
    .filter((code) => !SERVED.includes(code))
    .sort((a, b) => compare(countryName(a, language), countryName(b, language)));
  return [...SERVED, ...others].filter((code) =>
    [code, ...namesOf(code, language), ...namesOf(code, "en")].some((name) => name.toLowerCase().includes(wanted)),
  );
}
