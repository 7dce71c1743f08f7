import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function PassengerEdit({ navigation }: ScreenProps<"PassengerEdit">): ReactElement {
  return <Screen title="PassengerEdit" onBack={navigation.goBack} />;
}
