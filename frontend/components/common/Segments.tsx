import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "@/theme/tokens";
import { useLargeText } from "@/theme/useLargeText";
import { useFont } from "./AppText";
import { Chip } from "./Chip";
import { Row } from "./Row";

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
  if (useLargeText()) {
    return (
      <Row wrap role="radiogroup" aria-label={label} style={style}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    );
  }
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
