import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radius, shadow, space } from "@/theme/tokens";
import { Touchable } from "./Touchable";

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...rest }: Props): ReactElement {
  if (onPress) return <Touchable {...rest} style={[styles.card, style]} onPress={onPress} />;
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.background,
    boxShadow: shadow.card,
  },
});
