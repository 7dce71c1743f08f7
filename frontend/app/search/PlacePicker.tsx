import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function PlacePicker({ navigation }: ScreenProps<"PlacePicker">): ReactElement {
  return <Screen title="PlacePicker" onBack={navigation.goBack} />;
}
