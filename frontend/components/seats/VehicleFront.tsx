import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Note } from "@/components/common/Note";
import { colors, space } from "@/theme/tokens";

/** Traffic keeps left in all four countries, so the wheel is on the right. */
export function VehicleFront({ withDriver }: { withDriver: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.front}>
      <Note icon="arrow-up" text={t("seats.front")} />
      {withDriver && (
        <View role="img" aria-label={t("seats.driver")} style={styles.wheel}>
          <Svg width={30} height={30} viewBox="0 0 24 24" fill="none" stroke={colors.secondary} strokeWidth={1.6}>
            <Circle cx={12} cy={12} r={10} />
            <Circle cx={12} cy={12} r={2.6} />
            <Path d="M2 12h7.4M14.6 12H22M12 14.6V22" />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  front: {
    minHeight: 46,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.listBorder,
  },
  wheel: { position: "absolute", right: 9 },
});
