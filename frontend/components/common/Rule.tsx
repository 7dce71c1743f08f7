import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/theme/tokens";

/** The hairline between the parts of a card. */
export function Rule(): ReactElement {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({ rule: { alignSelf: "stretch", height: 1, backgroundColor: colors.cardBorder } });
