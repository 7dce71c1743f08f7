import type { PlaceMatch } from "@ttb/core/schemas/place";
import type { ReactElement } from "react";
import type { CarSearch } from "@/utils/searches";

interface Props {
  city: PlaceMatch | null;
  /** Today's date in that city. */
  today: string;
  onPickCity: () => void;
  onSearch: (search: CarSearch) => void;
}

export function CarSearchForm(_props: Props): ReactElement | null {
  return null;
}
