import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function SeatSelection({ navigation }: ScreenProps<"SeatSelection">): ReactElement {
  return <Screen title="SeatSelection" onBack={navigation.goBack} />;
}
