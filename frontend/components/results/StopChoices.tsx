import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "@/components/common/Checkbox";
import { Note } from "@/components/common/Note";
import { Touchable } from "@/components/common/Touchable";
import { useFormat } from "@/i18n/useFormat";
import { size, space } from "@/theme/tokens";
import type { Way } from "@/utils/ways";

interface Props {
  pairs: readonly Way[];
  chosen: Way;
  open: boolean;
  onOpen: () => void;
  onChoose: (key: string) => void;
}

/** Where to get on and off a vehicle that stops more than once in a city. */
export function StopChoices({ pairs, chosen, open, onOpen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t("results.otherStops");

  if (!open) {
    return (
      <Touchable style={styles.offer} onPress={onOpen}>
        <Note icon="location-outline" color="accent" text={label} />
      </Touchable>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.pairs}>
      {pairs.map(({ key, first }) => (
        <Checkbox
          key={key}
          role="radio"
          label={`${format.name(first.from)} → ${format.name(first.to)}`}
          caption={`${format.time(first.departAt)} – ${format.time(first.arriveAt)}`}
          checked={key === chosen.key}
          onChange={() => onChoose(key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { minHeight: size.touch, justifyContent: "center", marginTop: -space.sm, paddingHorizontal: space.gutter },
  pairs: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.md },
});
