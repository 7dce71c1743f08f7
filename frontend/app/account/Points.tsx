import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Points({ navigation }: ScreenProps<"Points">): ReactElement {
  return <Screen title="Points" onBack={navigation.goBack} />;
}
