import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Row";
import type { ColorName } from "@/theme/tokens";

interface Props {
  label: string;
  amount: string;
  strong?: boolean;
  color?: ColorName;
}

export function AmountRow({ label, amount, strong, color }: Props): ReactElement {
  return (
    <Row spread accessible role="group" aria-label={`${label} ${amount}`}>
      <AppText variant={strong ? "title" : "body"} color={strong ? "text" : "secondary"} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={strong ? "figure" : "body"} color={color}>
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
