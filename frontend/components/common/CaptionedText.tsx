import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, type AppTextProps } from "./AppText";

interface Props extends AppTextProps {
  caption: string | undefined;
}

/** A line over its grey caption, which takes the free width of a row. */
export function CaptionedText({ caption, ...text }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <AppText {...text} />
      {caption ? (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
