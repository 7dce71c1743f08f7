import type { ScreenProps } from "@/app/navigation";

type Navigation = Pick<ScreenProps<"Checkout">["navigation"], "getState" | "pop">;

/** Goes back to where the traveller chose what to hold. */
export function leaveFlow(navigation: Navigation): void {
  const { routes } = navigation.getState();
  navigation.pop(routes.length - routes.findIndex(({ name }) => name === "Passengers" || name === "Checkout"));
}
