import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";

/** A screen of the booking flow that was opened with nothing held. */
export function NoDraft({ title, onLeave }: { title: string; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} onBack={onLeave}>
      <EmptyState icon="ticket-outline" title={t("booking.noDraft")} message={t("booking.noDraftAdvice")}>
        <Button label={t("tickets.findTrip")} onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
