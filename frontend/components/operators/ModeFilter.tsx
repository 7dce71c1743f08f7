import { MODES, type Mode } from "@ttb/core/schemas/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/common/Chip";
import { modeIcons } from "@/components/common/Icon";
import { space } from "@/theme/tokens";

interface Props {
  /** Null for all of them. */
  mode: Mode | null;
  onChange: (mode: Mode | null) => void;
}

export function ModeFilter({ mode, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("catalogue.operators.mode")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...MODES].map((option) => (
        <Chip
          key={option ?? "all"}
          role="radio"
          label={option ? t(`common.modes.${option}`) : t("catalogue.operators.all")}
          icon={option ? modeIcons[option] : undefined}
          selected={option === mode}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
