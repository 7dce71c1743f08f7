import type { TripDetail } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Note } from "@/components/common/Note";
import { Timeline } from "@/components/common/Timeline";
import { useFormat } from "@/i18n/useFormat";
import { space } from "@/theme/tokens";
import { colorOf } from "./LegChips";

interface Props {
  trip: TripDetail;
  /** When the whole journey starts. */
  startAt: string;

  onOperator: () => void;
}

export function TripFacts({ trip, startAt, onOperator }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { priceMinor, childPriceMinor, seniorPriceMinor, currency, boarding } = trip;
  const concessions = t("results.concessions", {
    child: format.money(childPriceMinor, currency),
    senior: format.money(seniorPriceMinor, currency),
  });

  return (
    <View style={styles.facts}>
      <Timeline stops={trip.stops} color={colorOf(trip)} startAt={startAt} />

      {Math.min(childPriceMinor, seniorPriceMinor) < priceMinor && (
        <Note icon="people-outline" text={`${format.fareClass(trip.fareClass)}: ${concessions}`} />
      )}
      {trip.amenities.length > 0 && (
        <Note icon="sparkles-outline" text={trip.amenities.map(format.amenity).join(" · ")} />
      )}
      <Note
        icon="qr-code-outline"
        text={t(`results.boarding.${boarding.method}`, { minutes: boarding.minutesBefore })}
      />
      {trip.notes.map(format.text).map((note) => (
        <Note key={note} icon="information-circle-outline" color="warning" text={note} />
      ))}
      <Button
        variant="link"
        label={t("results.aboutOperator", { operator: format.operator(trip) })}
        style={styles.operator}
        onPress={onOperator}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  operator: { alignSelf: "flex-start", marginLeft: -space.sm, marginVertical: -space.sm },
});
