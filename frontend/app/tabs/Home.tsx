import type { ReactElement } from "react";
import type { TabProps } from "@/app/navigation";
import { Screen } from "@/components/common/Screen";

export function Home(_props: TabProps<"Home">): ReactElement {
  return <Screen title="Home" />;
}
