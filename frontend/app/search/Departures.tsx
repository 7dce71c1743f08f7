import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Departures({ navigation }: ScreenProps<"Departures">): ReactElement {
  return <Screen title="Departures" onBack={navigation.goBack} />;
}
