import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Operator({ navigation }: ScreenProps<"Operator">): ReactElement {
  return <Screen title="Operator" onBack={navigation.goBack} />;
}
