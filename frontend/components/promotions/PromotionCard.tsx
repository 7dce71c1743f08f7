import { MAX_TOUR_PERCENT_OFF } from "@ttb/core/rules/promotion";
import type { Promotion } from "@ttb/core/schemas/loyalty";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { useFormat } from "@/i18n/useFormat";
import { colors, space } from "@/theme/tokens";
import { PromotionHeadline } from "./PromotionHeadline";

interface Props {
  promotion: Promotion;
  onCopy: () => void;
}

export function PromotionCard({ promotion, onCopy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, currency, mode, percentOff, maxDiscountMinor, minSpendMinor, maxUses, maxUsesPerUser } = promotion;
  const terms = [
    t("catalogue.promotions.cap", { amount: format.money(maxDiscountMinor, currency) }),
    minSpendMinor > 0 && t("catalogue.promotions.minSpend", { amount: format.money(minSpendMinor, currency) }),
    mode === "all" &&
      percentOff > MAX_TOUR_PERCENT_OFF &&
      t("catalogue.promotions.tourCap", { percent: MAX_TOUR_PERCENT_OFF }),
    maxUsesPerUser !== null && t("catalogue.promotions.perUser", { count: maxUsesPerUser }),
    maxUses !== null && t("catalogue.promotions.limited"),
  ].filter(Boolean);

  return (
    <Card>
      <PromotionHeadline promotion={promotion} />
      <Row style={styles.foot}>
        <View style={styles.terms}>
          <AppText variant="caption" color="secondary">
            {terms.join(" · ")}
          </AppText>
        </View>
        <IconButton
          icon="copy-outline"
          color="accent"
          label={t("catalogue.promotions.copy", { code })}
          onPress={onCopy}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { marginBottom: -space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  terms: { flex: 1 },
});
