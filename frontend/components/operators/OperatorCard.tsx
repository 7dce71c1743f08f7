import type { ListedOperator } from "@ttb/core/schemas/operator";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/common/ListCard";
import { Pill } from "@/components/common/Pill";
import { useFormat } from "@/i18n/useFormat";

interface Props {
  operator: ListedOperator;
  preferred: boolean;
  onPress: () => void;
}

export function OperatorCard({ operator, preferred, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    t(`common.modes.${operator.mode}`),
    operator.routeCount > 0 && t("catalogue.operators.routeCount", { count: operator.routeCount }),
    t(`trip.policy.${operator.cancelPolicy}`),
  ];
  return (
    <ListCard
      title={format.name(operator)}
      caption={facts.filter(Boolean).join(" · ")}
      right={preferred && <Pill icon="star" label={t("catalogue.operators.preferred")} />}
      onPress={onPress}
    />
  );
}
