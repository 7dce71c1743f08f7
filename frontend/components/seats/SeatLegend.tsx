import type { Seat } from "@ttb/core/schemas/seat";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { radius, space } from "@/theme/tokens";
import { SeatMark, seatLooks } from "./SeatMark";

const LOOKS = ["free", "picked", "held", "sold"] as const;

function Entry({
  label,
  style,
  children,
}: {
  label: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, style]}>{children}</View>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Row>
  );
}

/** Hidden from screen readers, to which every seat says its own state. */
export function SeatLegend({ seats }: { seats: readonly Seat[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap aria-hidden style={styles.legend}>
      {LOOKS.map((look) => (
        <Entry key={look} label={t(`seats.states.${look}`)} style={seatLooks[look]}>
          <SeatMark look={look} size={13} />
        </Entry>
      ))}
      {seats.some((seat) => seat.facing === "backward") && (
        <Entry label={t("seats.backward")} style={[seatLooks.free, styles.backward]} />
      )}
      {seats.some((seat) => seat.accessible) && (
        <Entry label={t("seats.accessible")} style={seatLooks.free}>
          <Icon name="accessibility" size={12} color="accent" />
        </Entry>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "center", columnGap: space.md },
  swatch: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.list,
  },
  backward: { borderTopWidth: 4 },
});
