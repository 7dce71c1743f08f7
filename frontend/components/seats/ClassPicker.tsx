import type { Trip } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceStrip } from "@/components/common/ChoiceStrip";
import { useFormat } from "@/i18n/useFormat";

interface Props {
  classes: readonly Trip[];
  tripId: string;
  onChange: (trip: Trip) => void;
}

export function ClassPicker({ classes, tripId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = classes.map((trip) => ({
    value: trip.id,
    title: format.fareClass(trip.fareClass),
    caption: format.money(trip.priceMinor, trip.currency),
  }));

  const choose = (id: string): void => {
    const chosen = classes.find((trip) => trip.id === id);
    if (chosen) onChange(chosen);
  };

  return <ChoiceStrip label={t("results.filters.fareClass")} choices={choices} value={tripId} onChange={choose} />;
}
