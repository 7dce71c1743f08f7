import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "@/theme/tokens";
import { useFont } from "./AppText";

const HEIGHT = 45;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value>({ label, options, value, onChange, style }: Props<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const idle = useFont("row", "medium");
  const active = useFont("row", "semibold");
  const labels = options.map((option) => option.label);
  const index = options.findIndex((option) => option.value === value);

  return (
    // Browsers are not told which segment is selected, so the group's label says it.
    <View role="group" aria-label={`${label}: ${labels[index]}`} style={style}>
      <SegmentedControl
        values={labels}
        // Android reads these aloud as the labels. The library's types leave the prop out.
        {...{ testIDS: labels }}
        selectedIndex={index}
        appearance="light"
        style={{ height: HEIGHT * Math.max(1, fontScale) }}
        tabStyle={styles.tab}
        fontStyle={{ ...idle, color: colors.icon }}
        activeFontStyle={{ ...active, fontWeight: "normal", color: colors.text }}
        onChange={({ nativeEvent }) => {
          const option = options[nativeEvent.selectedSegmentIndex];
          if (option) onChange(option.value);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tab: { alignSelf: "stretch" } });
