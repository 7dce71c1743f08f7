import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

/** Whether the device has a network, and whether the last call got any answer. */
export const useReachability = create(() => ({ connected: true, answering: true }));

// NetInfo's own probe would call a host that is not ours.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => useReachability.setState({ connected: isConnected !== false }));
