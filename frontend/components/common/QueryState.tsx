import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { describeError } from "@/i18n/describeError";
import { colors, space } from "@/theme/tokens";
import { errorCode } from "@/utils/ApiError";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t("common.loading")} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const offline = errorCode(error) === "offline";
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={describeError(error, t)}
      message={offline ? t("common.offlineAdvice") : undefined}
    >
      <Button label={t("common.retry")} variant="secondary" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t("common.offline")}
      message={t("common.offlineAdvice")}
    />
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** The content once it has come. Until then a spinner, which gives way to Retry when the call fails or times out. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Loading />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
});
