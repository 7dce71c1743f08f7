import { Platform } from "react-native";

/** Lets the web app start with no network. A phone app always can, and a browser allows it on HTTPS and localhost. */
export function keepOfflineCopy(): void {
  if (Platform.OS !== "web" || __DEV__ || !("serviceWorker" in navigator)) return;
  // It fails only when the network does, and the next start tries again.
  navigator.serviceWorker.register("/app/service-worker.js").catch(() => undefined);
}
