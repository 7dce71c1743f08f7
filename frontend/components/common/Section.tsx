import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Row";

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Row spread>
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { flexShrink: 1 },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
});
