import type { DayFare } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceStrip } from "@/components/common/ChoiceStrip";
import { useFormat } from "@/i18n/useFormat";

interface Props {
  days: readonly DayFare[];
  date: string;
  onChange: (date: string) => void;
}

export function DateStrip({ days, date, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fares = days.flatMap((day) => day.lowest);
  const prices = fares.map((fare) => fare.priceMinor);
  const comparable = new Set(fares.map((fare) => fare.currency)).size === 1 && new Set(prices).size > 1;
  // A day without a direct fare may still have connections, so it says nothing rather than "sold out".
  const choices = (days.length > 0 ? days : [{ date, lowest: [] }]).map((day) => ({
    value: day.date,
    title: format.day(day.date),
    caption:
      day.lowest.map((fare) => format.money(fare.priceMinor, fare.currency)).join(" / ") ||
      (fares.length > 0 ? "–" : undefined),
    highlighted: comparable && day.lowest[0]?.priceMinor === Math.min(...prices),
  }));
  return <ChoiceStrip label={t("results.dates")} choices={choices} value={date} onChange={onChange} />;
}
