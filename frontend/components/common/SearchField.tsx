import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { InputBox, type InputBoxProps } from "./InputBox";

export function SearchField(props: InputBoxProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close-circle"
      label={t("common.clear")}
      style={styles.clear}
      onPress={() => props.onChangeText?.("")}
    />
  );
  return (
    <InputBox
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      right={props.value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
