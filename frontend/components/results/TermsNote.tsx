import type { Trip } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/common/Note";
import { useFormat } from "@/i18n/useFormat";
import { refundableUntil } from "@/utils/wayFilters";

interface Props {
  trip: Trip;
  now: number;
  withDeadline?: boolean;
}

/** The cancellation terms as they would stand if the trip were booked now. */
export function TermsNote({ trip, now, withDeadline }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const until = refundableUntil(trip, now);
  const policy = t(`trip.policy.${trip.cancelPolicy}`);
  if (!until) {
    return (
      <Note icon="close-circle-outline" text={trip.cancelPolicy === "none" ? policy : t("results.tooLateToCancel")} />
    );
  }
  const text = withDeadline ? t("results.refundUntil", { policy, time: format.dayTime(until) }) : format.terms(trip);
  return <Note icon="refresh" color="success" text={text} />;
}
