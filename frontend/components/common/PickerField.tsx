import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { FieldFrame, fieldStyles, type FieldFrameProps } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerField({ value, placeholder = "", icon, onPress, ...frame }: Props): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${value || placeholder}`}
        style={[fieldStyles.box, Boolean(frame.error) && fieldStyles.invalid]}
        onPress={onPress}
      >
        {icon && <Icon name={icon} />}
        <AppText variant="input" color={value ? "text" : "secondary"} numberOfLines={2} style={styles.value}>
          {value || placeholder}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
