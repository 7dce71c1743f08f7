import type { DisplayRates } from "@ttb/core/api/rates";
import type { Currency } from "@ttb/core/schemas/common";
import { createContext, useContext, type ReactElement } from "react";
import { View } from "react-native";
import { useFormat } from "@/i18n/useFormat";
import { approximate } from "@/utils/money";
import { AppText, type AppTextProps } from "./AppText";

export const CurrencyDisplay = createContext<{ currency: Currency; rates: DisplayRates } | null>(null);

interface Props extends Pick<AppTextProps, "variant" | "color"> {
  minor: number;
  currency: Currency;
  align?: "flex-start" | "flex-end";
  /** Drawn before the figure, such as "+ ". */
  prefix?: string;
}

/** A real price, over its approximate worth in the currency that the traveller chose to see. */
export function Price({ minor, currency, variant = "figure", color, align = "flex-end", prefix }: Props): ReactElement {
  const format = useFormat();
  const display = useContext(CurrencyDisplay);
  return (
    <View style={{ alignItems: align }}>
      <AppText variant={variant} color={color}>
        {prefix}
        {format.money(minor, currency)}
      </AppText>
      {display && display.currency !== currency && (
        <AppText variant="caption" color="secondary">
          ≈ {format.money(approximate(minor, currency, display.currency, display.rates), display.currency)}
        </AppText>
      )}
    </View>
  );
}
