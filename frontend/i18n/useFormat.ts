import { useMemo } from "react";
import { createFormat, type Format } from "./format";
import { i18n } from "./i18n";
import { useLanguage } from "./useLanguage";

export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(() => createFormat(language, i18n.getFixedT(language)), [language]);
}
