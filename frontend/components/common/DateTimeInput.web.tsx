import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/theme/tokens";
import type { DateTimeInputProps } from "./DateTimeInput";

/** The browser's own input, clear and laid over the field, so that the field keeps the app's look and language. */
export function DateTimeInput({ kind, label, value, min, max, onChange }: DateTimeInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[StyleSheet.absoluteFill, focused && styles.focused]}>
      <input
        type={kind}
        aria-label={label}
        value={value ?? ""}
        min={min}
        // Without a maximum, a browser takes years of six digits.
        max={max ?? (kind === "date" ? "9999-12-31" : undefined)}
        style={{ width: "100%", height: "100%", padding: 0, border: 0, opacity: 0, fontSize: 16, cursor: "pointer" }}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderRadius: radius.field - 2, outlineWidth: 2, outlineStyle: "solid", outlineColor: colors.accent },
});
