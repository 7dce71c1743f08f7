import type { BookedItem } from "@ttb/core/schemas/booking";
import type { Mode } from "@ttb/core/schemas/common";
import type { CancelTerms } from "@ttb/core/schemas/operator";
import type { PassengerType } from "@ttb/core/schemas/passenger";
import type { PlaceName } from "@ttb/core/schemas/place";

/** A booking's own copy of what was sold. An import may change its times and nothing else. */
export interface Sale extends CancelTerms {
  mode: Mode;
  itemId: string;
  item: BookedItem;
  seated: boolean;
  seatChangeAt?: PlaceName;
  prices: Record<PassengerType, number>;
  startAt: string;
  endAt: string;
  previousStartAt?: string;
}
