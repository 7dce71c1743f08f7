import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

const loads: Promise<void>[] = [];

/** Options for zustand's `persist` that keep a store on the device. */
export function onDevice<State>(name: string): PersistOptions<State, Partial<State>> {
  return {
    name: `ttb.${name}`,
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => {
      let finish = (): void => undefined;
      loads.push(new Promise((resolve) => (finish = resolve)));
      return () => finish();
    },
  };
}

/** Resolves once every store kept on the device has been read back, or has failed to be. */
export async function storesLoaded(): Promise<void> {
  await Promise.all(loads);
}
