import type { ReactElement } from "react";
import type { TabProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Account(_props: TabProps<"Account">): ReactElement {
  return <Screen title="Account" />;
}
