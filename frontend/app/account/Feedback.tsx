import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Feedback({ navigation }: ScreenProps<"Feedback">): ReactElement {
  return <Screen title="Feedback" onBack={navigation.goBack} />;
}
