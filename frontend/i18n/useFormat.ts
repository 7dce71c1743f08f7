import type { Language } from "@ttb/core/schemas/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormat, type Format } from "./format";

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormat(language, t), [language, t]);
}
