import type { ReactElement } from "react";
import { Platform, Text, type TextProps } from "react-native";
import { useLanguage } from "@/i18n/useLanguage";
import { fontFamily } from "@/theme/fonts";
import { colors, type ColorName } from "@/theme/tokens";
import { typography, type FontWeight, type TextVariant } from "@/theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  center?: boolean;
}

/** The face and size of a text variant in the current language, for text that AppText cannot draw. */
export function useFont(variant: TextVariant, weight?: FontWeight): { fontFamily: string; fontSize: number } {
  const language = useLanguage();
  const family = fontFamily(language, weight ?? typography[variant].weight);
  return {
    // A browser's own fallback for missing glyphs is a serif face.
    fontFamily: Platform.OS === "web" ? `${family}, system-ui, sans-serif` : family,
    fontSize: typography[variant].fontSize,
  };
}

export function AppText({
  variant = "body",
  weight,
  color = "text",
  center,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const font = useFont(variant, weight);
  const look = { color: colors[color], lineHeight: Math.round(font.fontSize * 1.42) };
  return <Text {...rest} style={[font, look, center && { textAlign: "center" }, style]} />;
}
