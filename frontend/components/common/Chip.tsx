import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radius, size, space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  label: string;
  /** Makes the chip a checkbox, or a radio button with `role="radio"`. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, selected, icon, style, ...rest }: Props): ReactElement {
  const color = selected ? "accent" : "text";
  const mark = selected ? "checkmark" : icon;
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      style={[styles.chip, selected && selectedStyle, style]}
      {...rest}
    >
      {mark && <Icon name={mark} size={16} color={color} />}
      <AppText variant="row" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const selectedStyle = { backgroundColor: colors.selected, borderColor: colors.accent };

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.listBorder,
  },
  label: { flexShrink: 1 },
});
