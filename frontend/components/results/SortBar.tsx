import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { selectedStyle } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { Segments } from "@/components/common/Segments";
import { Touchable } from "@/components/common/Touchable";
import { colors, radius, size, space } from "@/theme/tokens";
import { SORT_ORDERS, type SortOrder } from "@/utils/ways";

interface Props {
  order: SortOrder;
  filterCount: number;
  onSort: (order: SortOrder) => void;
  onOpenFilters: () => void;
}

export function SortBar({ order, filterCount, onSort, onOpenFilters }: Props): ReactElement {
  const { t } = useTranslation();
  const options = SORT_ORDERS.map((value) => ({ value, label: t(`results.sorts.${value}`) }));
  const filtered = filterCount > 0;
  return (
    <Row wrap>
      <Segments label={t("results.sortBy")} options={options} value={order} style={styles.sort} onChange={onSort} />
      <Touchable
        aria-label={t("results.filters.title") + (filtered ? `: ${filterCount}` : "")}
        style={[styles.filters, filtered && selectedStyle]}
        onPress={onOpenFilters}
      >
        <Icon name="options-outline" size={22} color="accent" />
        {filtered && (
          <AppText variant="label" color="accent">
            {filterCount}
          </AppText>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  sort: { flexGrow: 1, flexShrink: 1, width: 200 },
  filters: {
    alignSelf: "stretch",
    minWidth: size.control,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.listBorder,
  },
});
