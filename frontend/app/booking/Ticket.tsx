import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Ticket({ navigation }: ScreenProps<"Ticket">): ReactElement {
  return <Screen title="Ticket" onBack={navigation.goBack} />;
}
