import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { colors } from "@/theme/tokens";
import { asCalendarDay, toDateText } from "@/utils/time";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

export interface DateTimeInputProps {
  kind: "date" | "time";
  label: string;
  /** The value in words, for screen readers. */
  spokenValue: string;
  /** Like 2027-03-08 or 22:30. */
  value: string | undefined;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
}

/** A clear layer over a field, which opens the platform's own picker. */
export function DateTimeInput({
  kind,
  label,
  spokenValue,
  value,
  min,
  max,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState<Date | null>(null);
  const close = (): void => setShown(null);

  const open = (): void => {
    if (kind === "time") setShown(parseISO(`2000-01-01T${value || "12:00"}`));
    else setShown(asCalendarDay(value || min || toDateText(new Date())));
  };

  const choose = (picked: Date): void => {
    close();
    onChange(kind === "date" ? toDateText(picked) : lightFormat(picked, "HH:mm"));
  };

  const range = {
    minimumDate: min ? parseISO(`${min}T00:00`) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };

  return (
    <>
      <Touchable
        aria-label={`${label}: ${spokenValue}`}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
        onPress={open}
      />
      {/* On Android the picker is itself a dialog, which opens when it is mounted. */}
      {shown && Platform.OS === "android" && (
        <DateTimePicker
          mode={kind}
          value={shown}
          is24Hour
          {...range}
          onValueChange={(_, picked) => choose(picked)}
          onDismiss={close}
        />
      )}
      {shown && Platform.OS === "ios" && (
        <Sheet
          visible
          title={label}
          onClose={close}
          footer={<Button label={t("common.done")} onPress={() => choose(shown)} />}
        >
          <DateTimePicker
            mode={kind}
            value={shown}
            display={kind === "date" ? "inline" : "spinner"}
            locale={i18n.language}
            themeVariant="light"
            accentColor={colors.accent}
            style={styles.picker}
            {...range}
            onValueChange={(_, picked) => setShown(picked)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed, opacity: 0.5 },
  picker: { alignSelf: "center" },
});
