import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space } from "@/theme/tokens";
import { CaptionedText } from "./CaptionedText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  caption?: string;
  right?: ReactNode;
  /** Leads elsewhere. Without it, the card opens in place to show its children. */
  onPress?: () => void;
  initiallyOpen?: boolean;
  children?: ReactNode;
}

export function ListCard({ title, caption, right, onPress, initiallyOpen = false, children }: Props): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  const unfoldIcon = open ? "chevron-up" : "chevron-down";
  return (
    <View style={styles.card}>
      <Touchable
        aria-expanded={onPress ? undefined : open}
        style={styles.head}
        onPress={onPress ?? (() => setOpen(!open))}
      >
        <CaptionedText variant="title" caption={caption}>
          {title}
        </CaptionedText>
        {right}
        <Icon name={onPress ? "chevron-forward" : unfoldIcon} color="accent" />
      </Touchable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.list,
    borderWidth: 1,
    borderColor: colors.listBorder,
    backgroundColor: colors.background,
    boxShadow: shadow.card,
  },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm, padding: space.gutter },

  body: {
    gap: space.sm,
    marginHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.listBorder,
  },
});
