import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { usePreferences } from "@/stores/preferences";
import { storesLoaded } from "@/stores/storage";
import { fontFiles } from "@/theme/fonts";

void preventAutoHideAsync();

/** True once the first screen can be drawn in the right language, with the saved session. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const language = usePreferences((preferences) => preferences.language);
  // A browser redraws text when its font arrives; a phone does not.
  const ready = restored && (Platform.OS === "web" || fontsLoaded || fontError !== null);

  useEffect(() => {
    void storesLoaded().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  return ready;
}
