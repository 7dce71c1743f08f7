import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Passengers({ navigation }: ScreenProps<"Passengers">): ReactElement {
  return <Screen title="Passengers" onBack={navigation.goBack} />;
}
