import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSansThai_600SemiBold } from "@expo-google-fonts/noto-sans-thai/600SemiBold";
import type { FontWeight } from "./typography";

export const fontFiles = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
};

type Face = Record<FontWeight, keyof typeof fontFiles>;

const inter: Face = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

const thai: Face = {
  regular: "NotoSansThai_400Regular",
  medium: "NotoSansThai_400Regular",
  semibold: "NotoSansThai_600SemiBold",
  bold: "NotoSansThai_600SemiBold",
};

const facesByLanguage: Record<string, Face> = { th: thai };

export function fontFamily(language: string, weight: FontWeight): string {
  return (facesByLanguage[language] ?? inter)[weight];
}
