import type { TFunction } from "i18next";
import type { Format } from "@/i18n/format";

export function pointsText(count: number, t: TFunction, format: Format): string {
  return t("account.points.count", { count, points: format.number(count) });
}
