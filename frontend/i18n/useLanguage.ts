import type { Language } from "@ttb/core/schemas/common";
import { useSyncExternalStore } from "react";
import { i18n } from "./i18n";

function subscribe(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

const current = (): Language => i18n.language as Language;

/** Cheap enough for every piece of text. `useTranslation` copies the whole i18n instance for each caller. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribe, current);
}
