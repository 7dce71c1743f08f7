import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/tokens";
import { useLargeText } from "@/theme/useLargeText";
import { Row } from "./Row";

interface Props {
  summary: ReactNode;
  children: ReactNode;
}

/** A screen's footer: the running total beside the main button. */
export function ActionBar({ summary, children }: Props): ReactElement {
  const stacked = useLargeText();
  return (
    <Row gap="md" style={stacked && styles.stacked}>
      <View style={!stacked && styles.summary}>{summary}</View>
      <View style={!stacked && styles.button}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: { minWidth: "50%", maxWidth: "62%" },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: space.xs },
});
