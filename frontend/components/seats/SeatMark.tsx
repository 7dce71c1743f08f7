import type { Seat } from "@ttb/core/schemas/seat";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/common/Icon";
import { colors } from "@/theme/tokens";

export type SeatLook = Seat["state"] | "picked";

const MARKS = {
  picked: { name: "checkmark", color: "onAccent" },
  held: { name: "time-outline", color: "warning" },
  sold: { name: "close", color: "secondary" },
} as const;

/** Tells the states apart without colour. A free seat has no mark. */
export function SeatMark({ look, size }: { look: SeatLook; size: number }): ReactElement | null {
  return look === "free" ? null : <Icon {...MARKS[look]} size={size} />;
}

export const seatLooks = StyleSheet.create({
  free: { backgroundColor: colors.background, borderColor: colors.accent },
  picked: { backgroundColor: colors.accent, borderColor: colors.pill },
  held: { backgroundColor: colors.warningFill, borderColor: colors.listBorder },
  sold: { backgroundColor: colors.field, borderColor: colors.listBorder },
});
