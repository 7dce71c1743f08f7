import type { Trip } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Note } from "@/components/common/Note";
import { useFormat } from "@/i18n/useFormat";

/** Which trip a seat map belongs to. */
export function LegSummary({ trip }: { trip: Trip }): ReactElement {
  const format = useFormat();
  const night = format.night(trip.departAt);
  return (
    <View>
      <AppText variant="label">{`${format.name(trip.from)} → ${format.name(trip.to)}`}</AppText>
      <AppText variant="caption" color="secondary">
        {[
          format.dayTime(trip.departAt),
          trip.serviceKind ?? format.operator(trip),
          format.fareClass(trip.fareClass),
        ].join(" · ")}
      </AppText>
      {night ? <Note icon="moon" color="warning" text={night} /> : null}
    </View>
  );
}
