import { BANKS } from "@ttb/core/rules/banks";
import type { Currency } from "@ttb/core/schemas/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/common/Chip";
import { Note } from "@/components/common/Note";
import { Row } from "@/components/common/Row";

interface Props {
  currency: Currency;
  bank: string | undefined;
  onChange: (bank: string) => void;
}

export function BankList({ currency, bank, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap role="radiogroup" aria-label={t("booking.yourBank")}>
        {Object.entries(BANKS[currency]).map(([id, name]) => (
          <Chip key={id} role="radio" label={name} selected={id === bank} onPress={() => onChange(id)} />
        ))}
      </Row>
      <Note icon="open-outline" text={t("booking.bankAdvice")} />
    </>
  );
}
