import { MAX_PASSENGERS, type TripMode } from "@ttb/core/schemas/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { DateField } from "@/components/common/DateField";
import { modeIcons } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { PickerField } from "@/components/common/PickerField";
import { Stepper } from "@/components/common/Stepper";
import { useFormat } from "@/i18n/useFormat";
import { colors, shadow, space } from "@/theme/tokens";
import { tripFormFaults, type Search, type TripForm, type TripFormFaults } from "@/utils/searches";

interface Props {
  mode: TripMode;
  form: TripForm;
  /** Today's date at the place of departure. */
  today: string;
  onChange: (changes: Partial<Pick<TripForm, "date" | "returnDate" | "passengers">>) => void;
  onPickPlace: (field: "from" | "to") => void;
  onSwap: () => void;
  onSearch: (search: Search) => void;
}

export function TripSearchForm({ mode, form, today, onChange, onPickPlace, onSwap, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to, date, returnDate, passengers } = form;
  const faults = tripFormFaults(form, today);
  const faultOf = (field: keyof TripFormFaults): string | undefined =>
    faults[field] && t(`search.faults.${faults[field]}`);

  const submit = (): void => {
    if (!from || !to) return onPickPlace(from ? "to" : "from");
    onSearch({ mode, places: [from, to], params: { mode, from: from.id, to: to.id, date, returnDate, passengers } });
  };

  return (
    <View style={styles.form}>
      <View>
        <PickerField
          label={t("search.from")}
          icon={modeIcons[mode]}
          value={from && format.name(from)}
          placeholder={t(`search.placeholders.${mode}`)}
          onPress={() => onPickPlace("from")}
        />
        <IconButton icon="swap-vertical" label={t("search.swap")} color="accent" style={styles.swap} onPress={onSwap} />
        <PickerField
          label={t("search.to")}
          icon="location-outline"
          value={to && format.name(to)}
          placeholder={t(`search.placeholders.${mode}`)}
          error={faultOf("to")}
          onPress={() => onPickPlace("to")}
        />
      </View>
      <View style={styles.dates}>
        <DateField
          label={t("search.date")}
          value={date}
          min={today}
          error={faultOf("date")}
          style={styles.date}
          onChange={(chosen) => onChange({ date: chosen })}
        />
        <DateField
          label={t("search.returnDate")}
          value={returnDate}
          placeholder={t("search.oneWay")}
          min={date}
          error={faultOf("returnDate")}
          style={styles.date}
          onChange={(chosen) => onChange({ returnDate: chosen })}
          onClear={() => onChange({ returnDate: undefined })}
        />
      </View>
      <Stepper
        label={t("search.passengers")}
        icon="people-outline"
        value={passengers}
        min={1}
        max={MAX_PASSENGERS}
        onChange={(count) => onChange({ passengers: count })}
      />
      <Button label={t("common.search")} icon="search" disabled={Object.keys(faults).length > 0} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  // It floats over the gap between the two fields.
  swap: {
    zIndex: 1,
    alignSelf: "flex-end",
    marginTop: -7,
    marginBottom: -29,
    marginRight: space.md,
    backgroundColor: colors.background,
    boxShadow: shadow.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  dates: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  date: { flexGrow: 1, width: 130 },
});
