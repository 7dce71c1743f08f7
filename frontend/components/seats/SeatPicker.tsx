import type { TripMode } from "@ttb/core/schemas/common";
import type { Seat, SeatMap } from "@ttb/core/schemas/seat";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { ChoiceStrip } from "@/components/common/ChoiceStrip";
import { space } from "@/theme/tokens";
import { useLargeText } from "@/theme/useLargeText";
import { bestGroup } from "@/utils/seatGroups";
import { Cabin } from "./Cabin";
import { SeatLegend } from "./SeatLegend";

interface Props {
  /** Stays above the map, unless large text would leave the map no room. */
  header: ReactNode;
  mode: TripMode;
  map: SeatMap;
  passengers: number;
  picks: readonly string[];
  onToggle: (code: string) => void;
  onPickAll: (codes: string[]) => void;
}

const freeCount = (seats: readonly Seat[]): number => seats.filter((seat) => seat.state === "free").length;

export function SeatPicker({ header, mode, map, passengers, picks, onToggle, onPickAll }: Props): ReactElement {
  const { t } = useTranslation();
  const seatsIn = (id: string): Seat[] => map.seats.filter((seat) => seat.section === id);
  const [sectionId, setSectionId] = useState(
    () =>
      map.seats.find((seat) => picks.includes(seat.code))?.section ??
      map.sections.find(({ id }) => freeCount(seatsIn(id)) >= passengers)?.id,
  );
  const section = map.sections.find(({ id }) => id === sectionId) ?? map.sections[0];

  const scroller = useRef<ScrollView>(null);
  const rowTops = useRef(new Map<number, number>());
  const frame = useRef({ height: 0, cabinTop: 0 });
  const pinned = !useLargeText();

  // The deck or coach on show is the traveller's choice, so it is tried first.
  const seatTogether = (): void => {
    const here = bestGroup({ ...map, sections: section ? [section] : [] }, passengers);
    const group = here.length > 0 ? here : bestGroup(map, passengers);
    onPickAll(group.map((seat) => seat.code));
    setSectionId(group[0]?.section);
    const { height, cabinTop } = frame.current;
    const top = cabinTop + (rowTops.current.get(group[0]?.row ?? 0) ?? 0);
    if (top > height * 0.7) scroller.current?.scrollTo({ y: top - height / 3 });
  };

  const choices = map.sections.map(({ id, kind }) => {
    const seats = seatsIn(id);
    const picked = seats.filter((seat) => picks.includes(seat.code)).length;
    return {
      value: id,
      title: t(`seats.sections.${kind}`, { id }) + (picked > 0 ? ` ✓${picked}` : ""),
      caption: t("seats.freeCount", { free: freeCount(seats) }),
    };
  });

  const head = (
    <View style={styles.head}>
      {header}
      {section && choices.length > 1 && (
        <ChoiceStrip label={t("seats.sectionPicker")} choices={choices} value={section.id} onChange={setSectionId} />
      )}
    </View>
  );

  return (
    <>
      {pinned && <View style={styles.pinned}>{head}</View>}
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.map}
        onLayout={({ nativeEvent }) => (frame.current.height = nativeEvent.layout.height)}
      >
        {!pinned && head}
        {freeCount(map.seats) < passengers ? (
          <Banner tone="warning" title={t("seats.tooFew")} message={t("results.justSoldOutAdvice")} />
        ) : (
          <Button
            variant="secondary"
            icon={passengers > 1 ? "people-outline" : "person-outline"}
            label={t(passengers > 1 ? "seats.together" : "seats.pickForMe")}
            onPress={seatTogether}
          />
        )}
        {section && (
          <>
            <SeatLegend seats={seatsIn(section.id)} />
            <ScrollView
              horizontal
              contentContainerStyle={styles.cabin}
              onLayout={({ nativeEvent }) => (frame.current.cabinTop = nativeEvent.layout.y)}
            >
              <Cabin
                mode={mode}
                section={section}
                seats={seatsIn(section.id)}
                picks={picks}
                onToggle={onToggle}
                onRowLayout={(row, y) => rowTops.current.set(row, y)}
              />
            </ScrollView>
          </>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm },
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  cabin: { flexGrow: 1, justifyContent: "center" },
  map: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
});
