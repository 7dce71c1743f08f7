import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, size, space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { selectedStyle } from "./Chip";
import { Touchable } from "./Touchable";

export interface Choice {
  value: string;
  title: string;
  caption?: string;
  /** Draws the caption as good news. */
  highlighted?: boolean;
}

interface Props {
  label: string;
  choices: readonly Choice[];
  value: string;
  onChange: (value: string) => void;
}

/** A row of two-line choices that scrolls sideways, and keeps the chosen one in view. */
export function ChoiceStrip({ label, choices, value, onChange }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // The choices are of nearly equal width, so the index is enough to find the middle of one.
  const middle = (contentWidth * (choices.findIndex((choice) => choice.value === value) + 0.5)) / choices.length || 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, middle - viewWidth / 2), animated: false });
  }, [middle, viewWidth]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.choices}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            style={[styles.choice, chosen && selectedStyle]}
            onPress={() => onChange(choice.value)}
          >
            <AppText variant="row" weight="semibold" color={chosen ? "accent" : "text"}>
              {choice.title}
            </AppText>
            {choice.caption ? (
              <AppText variant="caption" color={choice.highlighted ? "success" : "secondary"}>
                {choice.caption}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  choices: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter },
  choice: {
    flexGrow: 1,
    minWidth: 92,
    minHeight: size.control,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
});
