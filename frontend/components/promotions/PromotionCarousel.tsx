import type { Promotion } from "@ttb/core/schemas/loyalty";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Card } from "@/components/common/Card";
import { space } from "@/theme/tokens";
import { PromotionHeadline } from "./PromotionHeadline";

/** Narrow enough for the next card to show on the smallest phones. */
const CARD_WIDTH = 268;

interface Props {
  promotions: readonly Promotion[];
  onPress: () => void;
}

export function PromotionCarousel({ promotions, onPress }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + space.sm}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {promotions.map((promotion) => (
        <Card key={promotion.code} style={styles.card} onPress={() => onPress()}>
          <PromotionHeadline promotion={promotion} />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  cards: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  card: { width: CARD_WIDTH },
});
