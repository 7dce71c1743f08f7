import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, radius, shadow, space } from "@/theme/tokens";
import { CaptionedText } from "./CaptionedText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  caption?: string;
  right?: ReactNode;
  onPress: () => void;
}

export function ListCard({ title, caption, right, onPress }: Props): ReactElement {
  return (
    <Touchable style={styles.card} onPress={onPress}>
      <CaptionedText variant="title" caption={caption}>
        {title}
      </CaptionedText>
      {right}
      <Icon name="chevron-forward" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.list,
    borderWidth: 1,
    borderColor: colors.listBorder,
    backgroundColor: colors.background,
    boxShadow: shadow.card,
  },
});
