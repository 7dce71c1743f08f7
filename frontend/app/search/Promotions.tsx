import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Promotions({ navigation }: ScreenProps<"Promotions">): ReactElement {
  return <Screen title="Promotions" onBack={navigation.goBack} />;
}
