import type { PlaceMatch } from "@ttb/core/schemas/place";

/** What Home gives a form that searches within one city. */
export interface CityFormProps<Search> {
  city: PlaceMatch | null;
  /** Today's date in that city. */
  today: string;
  onPickCity: () => void;
  onSearch: (search: Search) => void;
}
