import type { ReactElement } from "react";
import { FlatList, StyleSheet, type FlatListProps } from "react-native";
import { space } from "@/theme/tokens";

interface Props<Item> extends FlatListProps<Item> {
  /** For rows that draw their own rule, and so need no gap. */
  ruled?: boolean;
}

/** A list of any length, for a screen with `scroll={false}`. Only the rows near the window are drawn. */
export function List<Item>({ ruled, ...list }: Props<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[styles.content, !ruled && styles.spaced]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.gutter, paddingTop: space.xs },
  spaced: { gap: space.sm },
});
