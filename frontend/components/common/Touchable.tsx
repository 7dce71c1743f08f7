import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless told otherwise, which shows when it is pressed or disabled. */
export function Touchable({ style, pressedStyle = styles.pressed, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
});
