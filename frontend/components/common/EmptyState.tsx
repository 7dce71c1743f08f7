import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={80} color="listBorder" />
      <AppText variant="heading" color="secondary" center>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" center>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xl },
  actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.md },
});
