import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { tones } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { colors, radius, space } from "@/theme/tokens";

const HURRY_SECONDS = 120;

export function HoldCountdown({ clock, secondsLeft }: { clock: string; secondsLeft: number }): ReactElement {
  const { t } = useTranslation();
  const { fill, ink } = tones[secondsLeft > HURRY_SECONDS ? "brand" : "danger"];
  return (
    <Row
      accessible
      role="timer"
      aria-label={t("booking.timeLeft", { clock })}
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      <Icon name="time-outline" size={16} color={ink} />
      <AppText variant="label" color={ink} style={styles.digits}>
        {clock}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
  digits: { fontVariant: ["tabular-nums"] },
});
