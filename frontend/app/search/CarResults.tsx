import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function CarResults({ navigation }: ScreenProps<"CarResults">): ReactElement {
  return <Screen title="CarResults" onBack={navigation.goBack} />;
}
