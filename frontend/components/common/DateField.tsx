import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "@/i18n/useFormat";
import { space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { DateTimeInput, type DateTimeInputProps } from "./DateTimeInput";
import { FieldFrame, fieldStyles, type FieldFrameProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props extends FieldFrameProps, Pick<DateTimeInputProps, "value" | "min" | "max" | "onChange"> {
  placeholder?: string;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

function PickedField(props: Props & { kind: DateTimeInputProps["kind"]; text: string }): ReactElement {
  const { kind, text, value, min, max, onChange, onClear, placeholder: _placeholder, ...frame } = props;
  const { t } = useTranslation();
  const clearable = Boolean(onClear && value);
  return (
    <FieldFrame {...frame}>
      <View style={[fieldStyles.box, Boolean(frame.error) && fieldStyles.invalid]}>
        {!clearable && <Icon name={kind === "date" ? "calendar-outline" : "time-outline"} />}
        <AppText aria-hidden variant="input" color={value ? "text" : "secondary"} style={styles.text}>
          {text}
        </AppText>
        <DateTimeInput {...{ kind, value, min, max, onChange }} label={frame.label} spokenValue={text} />
        {clearable && (
          <IconButton
            icon="close-circle"
            label={`${t("common.clear")}: ${frame.label}`}
            style={styles.clear}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** Takes and gives dates like 2027-03-08. */
export function DateField({ withYear, ...props }: Props & { withYear?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const inWords = withYear ? format.date : format.day;
  const text = props.value ? inWords(props.value) : (props.placeholder ?? t("common.chooseDate"));
  return <PickedField kind="date" text={text} {...props} />;
}

/** Takes and gives times like 22:30. */
export function TimeField(props: Omit<Props, "min" | "max">): ReactElement {
  const { t } = useTranslation();
  return <PickedField kind="time" text={props.value || (props.placeholder ?? t("common.chooseTime"))} {...props} />;
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  clear: { marginRight: -space.md, marginLeft: -space.lg },
});
