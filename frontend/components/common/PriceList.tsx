import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import type { Money } from "@/utils/money";
import { Price } from "./Price";

interface Props extends Pick<ComponentProps<typeof Price>, "align" | "color"> {
  amounts: readonly Money[];
}

/** A total that may come in more than one currency. */
export function PriceList({ amounts, ...look }: Props): ReactElement {
  return (
    <View>
      {amounts.map(({ priceMinor, currency }, index) => (
        <Price key={currency} minor={priceMinor} currency={currency} prefix={index > 0 ? "+ " : ""} {...look} />
      ))}
    </View>
  );
}
