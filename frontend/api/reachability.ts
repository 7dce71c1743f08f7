import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

/** Lost when the device leaves its network or a call gets no answer. An answer to a later call restores it. */
export const useReachability = create(() => ({ online: true, outages: 0 }));

export function markOffline(): void {
  const { online, outages } = useReachability.getState();
  if (online) useReachability.setState({ online: false, outages: outages + 1 });
}

/** Takes `outages` as it was when the call began: an answer that was already on its way proves nothing. */
export function markAnswered(outagesBefore: number): void {
  if (useReachability.getState().outages === outagesBefore) useReachability.setState({ online: true });
}

// NetInfo's own probe would call a host that is not ours.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  if (isConnected === false) markOffline();
});
