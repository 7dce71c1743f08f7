import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { size, space } from "@/theme/tokens";
import { CaptionedText } from "./CaptionedText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const MARKS = {
  checkbox: { on: "checkbox", off: "square-outline" },
  radio: { on: "radio-button-on", off: "radio-button-off" },
} as const;

interface Props {
  label: string;
  caption?: string;
  checked: boolean;
  role?: keyof typeof MARKS;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, caption, checked, role = "checkbox", disabled, onChange }: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!checked)}
    >
      <Icon name={MARKS[role][checked ? "on" : "off"]} size={24} color={checked ? "accent" : "secondary"} />
      <CaptionedText caption={caption}>{label}</CaptionedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.md },
});
