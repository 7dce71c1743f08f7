import type { Route } from "@ttb/core/schemas/operator";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { ListRow } from "@/components/common/ListRow";
import { SearchField } from "@/components/common/SearchField";
import { useFormat } from "@/i18n/useFormat";
import { space } from "@/theme/tokens";
import { matchesNames } from "@/utils/nameSearch";

/** Fewer are quicker to read than to search. */
const SEARCHABLE_FROM = 9;

interface Props {
  routes: readonly Route[];
  /** Scrolls with the routes, above them. */
  header: ReactElement;
  onChoose: (route: Route) => void;
}

export function OperatorRoutes({ routes, header, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState("");
  return (
    <List
      ruled
      data={routes.filter(({ from, to }) => matchesNames(typed, from, to))}
      keyExtractor={({ from, to, mode, currency }) => [from.id, to.id, mode, currency].join()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <AppText role="heading" aria-level={2} variant="title">
            {t("catalogue.operators.routeCount", { count: routes.length })}
          </AppText>
          {routes.length >= SEARCHABLE_FROM && (
            <SearchField label={t("catalogue.operators.searchRoutes")} value={typed} onChangeText={setTyped} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <ListRow
          title={`${format.name(item.from)} → ${format.name(item.to)}`}
          caption={t("search.fromPrice", { price: format.money(item.lowestPriceMinor, item.currency) })}
          onPress={() => onChoose(item)}
        />
      )}
      ListEmptyComponent={<EmptyState icon="search-outline" title={t("catalogue.operators.noRoutes")} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
