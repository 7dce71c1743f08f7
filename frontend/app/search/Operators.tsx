import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Operators({ navigation }: ScreenProps<"Operators">): ReactElement {
  return <Screen title="Operators" onBack={navigation.goBack} />;
}
