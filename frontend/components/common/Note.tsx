import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** One small fact beside its icon. */
export function Note({ icon, text, color = "secondary" }: Props): ReactElement {
  return (
    <Row gap="xs" style={styles.note}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "flex-start", flexShrink: 1 },
  text: { flexShrink: 1 },
});
