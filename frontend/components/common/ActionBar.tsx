import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "./Row";

interface Props {
  summary: ReactNode;
  children: ReactNode;
}

/** A screen's footer: the running total beside the main button. */
export function ActionBar({ summary, children }: Props): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.half}>{summary}</View>
      <View style={styles.half}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
