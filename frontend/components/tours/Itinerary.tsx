import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { colors, space } from "@/theme/tokens";

const BAR = 17;

/** A step for each line of the text, along a bar like a trip's stops. */
export function Itinerary({ text, color }: { text: string; color: string }): ReactElement {
  const steps = text.split("\n").filter((line) => line.trim());
  return (
    <View role="list">
      {steps.map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: color },
              index === 0 && styles.top,
              index === steps.length - 1 && styles.foot,
            ]}
          >
            <View style={styles.dot} />
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: space.md },
  bar: { width: BAR, alignItems: "center" },
  top: { borderTopLeftRadius: BAR / 2, borderTopRightRadius: BAR / 2 },
  foot: { height: BAR + 2, borderBottomLeftRadius: BAR / 2, borderBottomRightRadius: BAR / 2 },
  dot: { width: 7, height: 7, marginTop: 6, borderRadius: 4, backgroundColor: colors.background },
  text: { flex: 1, paddingBottom: space.md },
});
