import type { Route } from "@ttb/core/schemas/operator";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/common/ListCard";
import { Section } from "@/components/common/Section";
import { useFormat } from "@/i18n/useFormat";

const SHOWN = 6;

interface Props {
  routes: readonly Route[];
  onChoose: (route: Route) => void;
}

export function PopularRoutes({ routes, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (routes.length === 0) return null;

  return (
    <Section title={t("search.popularRoutes")}>
      {routes.slice(0, SHOWN).map((route) => (
        <ListCard
          key={`${route.from.id} ${route.to.id}`}
          title={`${format.name(route.from)} → ${format.name(route.to)}`}
          caption={t("search.fromPrice", { price: format.money(route.lowestPriceMinor, route.currency) })}
          onPress={() => onChoose(route)}
        />
      ))}
    </Section>
  );
}
