import { useMemo, useState } from "react";
import { serverNow } from "@/api/serverClock";
import { usePreferences } from "@/stores/preferences";
import type { Traveller } from "@/utils/wayFilters";

/** Who is looking at the results, and since when. */
export function useTraveller(passengers: number): Traveller {
  const preferredOperatorIds = usePreferences((preferences) => preferences.preferredOperatorIds);
  const [now] = useState(serverNow);
  return useMemo(() => ({ passengers, preferredOperatorIds, now }), [passengers, preferredOperatorIds, now]);
}
