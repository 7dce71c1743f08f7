import type { NavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { abandonDraft, useBookingUpkeep } from "@/hooks/useBookingUpkeep";
import { useDraft } from "@/stores/draft";
import { navigationRef } from "./navigationRef";

const FLOW = ["Passengers", "Checkout", "PaymentResult"];

const openRoutes = (): NavigationState["routes"] =>
  (navigationRef.isReady() && navigationRef.getRootState()?.routes) || [];

const isInFlow = (): boolean => openRoutes().some(({ name }) => FLOW.includes(name));

function openSignIn(): void {
  if (navigationRef.isReady()) navigationRef.navigate("SignIn");
}

/** Once all is paid there is nothing to go back to but the tabs. */
function showConfirmation(bookingId: string): void {
  const routes = openRoutes();
  const result = routes.find(({ name }) => name === "PaymentResult") ?? {
    name: "PaymentResult",
    params: { bookingId },
  };
  const kept = [...routes.slice(0, 1), result];
  navigationRef.reset({ index: 1, routes: kept } as Parameters<typeof navigationRef.reset>[0]);
}

/** What the booking flow does whichever screen is open. */
export function BookingEffects(): null {
  const completedBy = useDraft((draft) => draft.completedBy);
  useBookingUpkeep(openSignIn);

  useEffect(() => {
    if (completedBy && isInFlow()) showConfirmation(completedBy);
  }, [completedBy]);

  useEffect(() => {
    let wasInFlow = isInFlow();
    return navigationRef.addListener("state", () => {
      const inFlow = isInFlow();
      if (wasInFlow && !inFlow) void abandonDraft();
      wasInFlow = inFlow;
    });
  }, []);

  return null;
}
