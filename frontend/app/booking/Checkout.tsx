import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Checkout({ navigation }: ScreenProps<"Checkout">): ReactElement {
  return <Screen title="Checkout" onBack={navigation.goBack} />;
}
