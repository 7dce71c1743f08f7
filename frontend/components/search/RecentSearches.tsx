import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { modeIcons } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { useFormat } from "@/i18n/useFormat";
import { searchKey, type Search } from "@/utils/searches";

interface Props {
  searches: readonly Search[];
  onRepeat: (search: Search) => void;
  onClear: () => void;
}

export function RecentSearches({ searches, onRepeat, onClear }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (searches.length === 0) return null;

  const span = (start: string, end?: string): string => format.day(start) + (end ? ` – ${format.day(end)}` : "");
  const describe = ({ mode, params }: Search): string => {
    if (mode === "car") return span(params.pickupAt, params.returnAt);
    if (mode === "tour") return span(params.date);
    return `${span(params.date, params.returnDate)} · ${t("common.passengers", { count: params.passengers })}`;
  };

  return (
    <Section title={t("search.recent")} action={{ label: t("common.clear"), onPress: onClear }}>
      <View>
        {searches.map((search) => (
          <ListRow
            key={searchKey(search)}
            testID="recent-search"
            icon={modeIcons[search.mode]}
            title={search.places.map(format.name).join(" → ")}
            caption={`${t(`common.modes.${search.mode}`)} · ${describe(search)}`}
            onPress={() => onRepeat(search)}
          />
        ))}
      </View>
    </Section>
  );
}
