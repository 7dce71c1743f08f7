import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function TourDetail({ navigation }: ScreenProps<"TourDetail">): ReactElement {
  return <Screen title="TourDetail" onBack={navigation.goBack} />;
}
