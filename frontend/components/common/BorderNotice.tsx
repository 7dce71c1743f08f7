import type { BorderCrossing, TripStop } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "@/i18n/useFormat";
import { colors, radius, space } from "@/theme/tokens";
import { minutesBetween } from "@/utils/time";
import { AppText } from "./AppText";

interface Props {
  stop: TripStop;
  border: BorderCrossing;
  /** False at the traveller's own first and last stop, where the vehicle's wait is not theirs. */
  passingThrough: boolean;
}

export function BorderNotice({ stop, border, passingThrough }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const atStop = border.where === "stop";
  // A checkpoint has its local name only, so the stop's translation comes first.
  const place = atStop ? format.name({ ...stop.place, name: border.checkpoint ?? stop.place.name }) : border.checkpoint;
  const wait = atStop && passingThrough ? minutesBetween(stop.arriveAt, stop.departAt) : 0;
  const lines = [
    place ? t("trip.border.at", { place }) : t("trip.border.onward"),
    wait > 0 && t("trip.border.wait", { duration: format.duration(wait) }),
    border.note ? format.text(border.note) : t("trip.border.carry"),
  ];

  return (
    <View style={styles.notice}>
      <AppText variant="row" weight="semibold" color="warning">
        {t("trip.border.title", { from: format.country(border.fromCountry), to: format.country(border.toCountry) })}
      </AppText>
      {lines.filter(Boolean).map((line, index) => (
        <AppText key={index} variant="caption" weight="regular">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 2, padding: space.sm, borderRadius: radius.list, backgroundColor: colors.warningFill },
});
