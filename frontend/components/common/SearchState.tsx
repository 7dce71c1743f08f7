import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/i18n/describeError";
import { ApiError } from "@/utils/ApiError";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { QueryState } from "./QueryState";

type Props<Data> = ComponentProps<typeof QueryState<Data>> & { onChangeSearch: () => void };

const REFUSALS = [400, 404, 409];

/** A QueryState for a search that the server may refuse as it stands, where Retry would be a dead end. */
export function SearchState<Data>({ onChangeSearch, ...state }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const { error } = state.query;
  if (!(error instanceof ApiError && error.problem && REFUSALS.includes(error.problem.status))) {
    return <QueryState {...state} />;
  }
  return (
    <EmptyState icon="calendar-outline" title={describeError(error, t)}>
      <Button label={t("common.changeSearch")} variant="secondary" onPress={() => onChangeSearch()} />
    </EmptyState>
  );
}
