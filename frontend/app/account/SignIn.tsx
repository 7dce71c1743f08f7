import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function SignIn({ navigation }: ScreenProps<"SignIn">): ReactElement {
  return <Screen title="SignIn" onBack={navigation.goBack} />;
}
