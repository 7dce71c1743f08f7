import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function TourResults({ navigation }: ScreenProps<"TourResults">): ReactElement {
  return <Screen title="TourResults" onBack={navigation.goBack} />;
}
