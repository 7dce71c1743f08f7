import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";

export function SignInPrompt({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="ticket-outline" title={t("tickets.signInToSee")} message={t("tickets.signInAdvice")}>
      <Button label={t("booking.signIn.title")} onPress={onSignIn} />
    </EmptyState>
  );
}
