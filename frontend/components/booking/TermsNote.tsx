import type { CancelTerms } from "@ttb/core/schemas/operator";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/common/Note";
import { useFormat } from "@/i18n/useFormat";
import { refundableUntil } from "@/utils/refundableUntil";

interface Props {
  terms: CancelTerms;
  startAt: string;
  now: number;
  withDeadline?: boolean;
}

/** The cancellation terms as they would stand if it were booked now. */
export function TermsNote({ terms, startAt, now, withDeadline }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const until = refundableUntil(terms, startAt, now);
  const policy = t(`trip.policy.${terms.cancelPolicy}`);
  if (!until) {
    return (
      <Note icon="close-circle-outline" text={terms.cancelPolicy === "none" ? policy : t("results.tooLateToCancel")} />
    );
  }
  const text = withDeadline ? t("results.refundUntil", { policy, time: format.dayTime(until) }) : format.terms(terms);
  return <Note icon="arrow-undo-outline" color="success" text={text} />;
}
