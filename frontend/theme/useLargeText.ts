import { useWindowDimensions } from "react-native";

/** Up to here, five labels or a total and a button still fit across a small phone. */
const WIDEST_SCALE = 1.3;

/** True when the phone's text size calls for stacking what is otherwise side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > WIDEST_SCALE;
}
