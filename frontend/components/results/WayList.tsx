import type { Trip } from "@ttb/core/schemas/trip";
import { useCallback, useEffect, useRef, useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { space } from "@/theme/tokens";
import { toggled } from "@/utils/lists";
import type { Traveller } from "@/utils/wayFilters";
import type { Way } from "@/utils/ways";
import { WayCard } from "./WayCard";

interface Props {
  ways: readonly Way[];
  traveller: Traveller;
  Details: ComponentType<{ way: Way; now: number }>;
  onChoose: (legs: Trip[]) => void;
}

/** Direct departures first, then journeys with changes, each under its heading. */
export function WayList({ ways, traveller, Details, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  // Kept here, since a card that scrolls far out of view is unmounted.
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const [pairKeys, setPairKeys] = useState<Record<string, string>>({});
  const choosePair = useCallback((key: string, pair: string) => setPairKeys((keys) => ({ ...keys, [key]: pair })), []);
  const toggle = useCallback((key: string) => setOpenKeys((keys) => toggled(keys, key)), []);
  // A callback that never changes spares the cards a redraw whenever the screen has one.
  const latestOnChoose = useRef(onChoose);
  useEffect(() => {
    latestOnChoose.current = onChoose;
  });
  const choose = useCallback((legs: Trip[]) => latestOnChoose.current(legs), []);
  const direct = ways.filter((way) => way.kind === "direct");
  const journeys = ways.filter((way) => way.kind === "journey");
  const rows: (Way | string)[] = [
    ...(direct.length > 0 ? [t("results.departures", { count: direct.length }), ...direct] : []),
    ...(journeys.length > 0 ? [t("results.withChanges"), ...journeys] : []),
  ];

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.key)}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={7}
      contentContainerStyle={styles.list}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <AppText role="heading" aria-level={2} variant="caption" color="secondary">
            {item} · {t("results.perAdult")}
          </AppText>
        ) : (
          <WayCard
            way={item}
            pairKey={pairKeys[item.key]}
            passengers={traveller.passengers}
            preferred={item.trips.every((trip) => traveller.preferredOperatorIds.includes(trip.operatorId))}
            open={openKeys.includes(item.key)}
            now={traveller.now}
            Details={Details}
            onToggle={toggle}
            onChoosePair={choosePair}
            onChoose={choose}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ list: { gap: space.md, padding: space.gutter, paddingTop: space.xs } });
