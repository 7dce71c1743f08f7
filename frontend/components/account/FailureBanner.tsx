import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/common/Banner";
import { describeError } from "@/i18n/describeError";

/** Why a change was not saved; nothing while there is no error. */
export function FailureBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Banner tone="danger" title={describeError(error, t)} />;
}
