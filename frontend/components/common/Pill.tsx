import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radius, space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

export const tones = {
  brand: { fill: "pill", ink: "onPill" },
  neutral: { fill: "field", ink: "icon" },
  info: { fill: "selected", ink: "accent" },
  success: { fill: "successFill", ink: "success" },
  warning: { fill: "warningFill", ink: "warning" },
  danger: { fill: "dangerFill", ink: "danger" },
} as const;

export type Tone = keyof typeof tones;

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A service colour, in place of the tone. */
  fill?: string;
}

export function Pill({ label, tone = "brand", icon, fill }: Props): ReactElement {
  const ink = fill ? "onAccent" : tones[tone].ink;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill ?? colors[tones[tone].fill] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <AppText variant="caption" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: "100%",
    paddingHorizontal: space.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
