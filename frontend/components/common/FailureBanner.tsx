import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/i18n/describeError";
import { Banner } from "./Banner";

/** Why a change was not saved; nothing while there is no error. */
export function FailureBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Banner tone="danger" title={describeError(error, t)} />;
}
