import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";

interface Props {
  /** What a guest came to see. */
  subject: "tickets" | "account";
  onSignIn: () => void;
}

export function SignInPrompt({ subject, onSignIn }: Props): ReactElement {
  const { t } = useTranslation();
  const button = <Button label={t("booking.signIn.title")} onPress={onSignIn} />;
  return subject === "tickets" ? (
    <EmptyState icon="ticket-outline" title={t("tickets.signInToSee")} message={t("tickets.signInAdvice")}>
      {button}
    </EmptyState>
  ) : (
    <EmptyState icon="person-circle-outline" title={t("account.signInNeeded")}>
      {button}
    </EmptyState>
  );
}
