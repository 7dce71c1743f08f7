import { shiftDate } from "@ttb/core/rules/time";
import type { TripMode } from "@ttb/core/schemas/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { modeIcons } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { useFormat } from "@/i18n/useFormat";
import type { NoWays } from "@/utils/ways";

interface Props {
  mode: TripMode;
  date: string;
  earliestDate: string;
  why: NoWays | undefined;
  onDate: (date: string) => void;
  onNewSearch: () => void;
}

export function NoTrips({ mode, date, earliestDate, why, onDate, onNewSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nearest = why?.nearestDate;
  return (
    <EmptyState
      icon={modeIcons[mode]}
      title={t("results.empty.title")}
      message={why && t(`results.empty.${why.reason}`)}
    >
      {nearest && nearest >= earliestDate ? (
        <Button label={t("results.empty.nearest", { day: format.day(nearest) })} onPress={() => onDate(nearest)} />
      ) : null}
      {why?.reason === "no_route" && <Button label={t("common.changeSearch")} onPress={onNewSearch} />}
      <Row>
        <Button
          variant="secondary"
          label={t("results.empty.previous")}
          disabled={date <= earliestDate}
          style={styles.day}
          onPress={() => onDate(shiftDate(date, -1))}
        />
        <Button
          variant="secondary"
          label={t("results.empty.next")}
          style={styles.day}
          onPress={() => onDate(shiftDate(date, 1))}
        />
      </Row>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, alignSelf: "stretch" } });
