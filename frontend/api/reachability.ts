import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

/** Lost when the device leaves its network or a call gets no answer. Any answer from the server restores it. */
export const useReachability = create(() => ({ online: true }));

// NetInfo's own probe would call a host that is not ours.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  if (isConnected === false) useReachability.setState({ online: false });
});
