import type { ReactElement } from "react";
import type { TabProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function MyTrips(_props: TabProps<"MyTrips">): ReactElement {
  return <Screen title="MyTrips" />;
}
