import { LANGUAGES, type Language } from "@ttb/core/schemas/common";
import { getLocales } from "expo-localization";

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode));
  return spoken[0] ?? "en";
}
