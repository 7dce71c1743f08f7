import type { Trip } from "@ttb/core/schemas/trip";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/common/Note";
import { useFormat } from "@/i18n/useFormat";
import { minutesBetween } from "@/utils/time";
import { waitsOvernight } from "@/utils/ways";

export function ChangeNote({ arriving, leaving }: { arriving: Trip; leaving: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const change = {
    place: [...new Set([format.name(arriving.to), format.name(leaving.from)])].join(" → "),
    wait: format.duration(minutesBetween(arriving.arriveAt, leaving.departAt)),
  };
  if (waitsOvernight(arriving, leaving))
    return <Note icon="bed-outline" color="warning" text={t("results.overnightAt", change)} />;
  return <Note icon="walk-outline" text={t("results.changeAt", change)} />;
}
