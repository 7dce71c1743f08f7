import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function SavedPassengers({ navigation }: ScreenProps<"SavedPassengers">): ReactElement {
  return <Screen title="SavedPassengers" onBack={navigation.goBack} />;
}
