import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSansThai_600SemiBold } from "@expo-google-fonts/noto-sans-thai/600SemiBold";
import NotoSansSC_Regular from "@/assets/fonts/NotoSansSC-Regular.ttf";
import NotoSansSC_SemiBold from "@/assets/fonts/NotoSansSC-SemiBold.ttf";
import type { FontWeight } from "./typography";

export const fontFiles = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
  // Subsets, cut by `npm run fonts`. The system's face draws any character that they lack.
  NotoSansSC_Regular,
  NotoSansSC_SemiBold,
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

const chinese: Face = {
  regular: "NotoSansSC_Regular",
  medium: "NotoSansSC_Regular",
  semibold: "NotoSansSC_SemiBold",
  bold: "NotoSansSC_SemiBold",
};

const facesByLanguage: Record<string, Face> = { th: thai, zh: chinese };

const faceOf = (language: string): Face => facesByLanguage[language] ?? inter;

export function fontFamily(language: string, weight: FontWeight): string {
  return faceOf(language)[weight];
}

export function fontFilesOf(language: string): Record<string, number> {
  return Object.fromEntries(Object.values(faceOf(language)).map((family) => [family, fontFiles[family]]));
}
