import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";

export function SignInNeeded({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="person-circle-outline" title={t("account.signInNeeded")}>
      <Button label={t("account.signIn")} onPress={onSignIn} />
    </EmptyState>
  );
}
