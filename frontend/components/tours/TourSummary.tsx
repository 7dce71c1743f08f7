import type { Tour } from "@ttb/core/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Price } from "@/components/common/Price";
import { Row } from "@/components/common/Row";
import { useFormat } from "@/i18n/useFormat";
import { space } from "@/theme/tokens";
import { TourSavings } from "./TourSavings";

/** A tour's title, length, operator and price. */
export function TourSummary({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.summary}>
      <Row gap="md" style={styles.head}>
        <View style={styles.name}>
          <AppText variant="title">{format.name({ name: tour.title, names: tour.titles })}</AppText>
          <AppText variant="row" color="secondary">
            {format.duration(tour.durationHours * 60)} · {format.operator(tour)}
          </AppText>
        </View>
        <View style={styles.price}>
          <Price minor={tour.priceMinor} currency={tour.currency} />
          <AppText variant="caption" color="secondary">
            {t("rentals.tours.perPerson")}
          </AppText>
        </View>
      </Row>
      <TourSavings tour={tour} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  head: { alignItems: "flex-start" },
  name: { flex: 1 },
  price: { alignItems: "flex-end" },
});
