import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { usePreferences } from "@/stores/preferences";
import { en } from "./locales/en";
import { id } from "./locales/id";
import { ms } from "./locales/ms";
import { th } from "./locales/th";
import { zh } from "./locales/zh";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    zh: { translation: zh },
    ms: { translation: ms },
    th: { translation: th },
    id: { translation: id },
  },
  lng: usePreferences.getState().language,
  fallbackLng: "en",
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
