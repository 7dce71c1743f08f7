import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function PaymentResult({ navigation }: ScreenProps<"PaymentResult">): ReactElement {
  return <Screen title="PaymentResult" onBack={navigation.goBack} />;
}
