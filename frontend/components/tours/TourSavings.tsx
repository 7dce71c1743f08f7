import { savingsPercent } from "@ttb/core/rules/tour";
import type { Tour } from "@ttb/core/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { useFormat } from "@/i18n/useFormat";

/** The saving and the original price, where a tour has one. */
export function TourSavings({ tour }: { tour: Tour }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = savingsPercent(tour.priceMinor, tour.originalPriceMinor);
  if (!percent || tour.originalPriceMinor === null) return null;
  return (
    <Row wrap>
      <Pill tone="success" label={t("rentals.tours.save", { percent })} />
      <AppText variant="row" color="secondary" style={styles.was}>
        {t("rentals.tours.was", { price: format.money(tour.originalPriceMinor, tour.currency) })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ was: { textDecorationLine: "line-through" } });
