import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, size, space } from "@/theme/tokens";
import { CaptionedText } from "./CaptionedText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  title: string;
  caption?: string;
  icon?: IconName;
  /** In place of the chevron that a pressable row has. */
  right?: ReactNode;
}

export function ListRow({ title, caption, icon, right, style, ...press }: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <CaptionedText weight="medium" caption={caption}>
        {title}
      </CaptionedText>
      {right === undefined && press.onPress ? <Icon name="chevron-forward" color="accent" /> : right}
    </>
  );
  if (!press.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...press} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.listBorder,
  },
});
