import type { Currency } from "@ttb/core/schemas/common";
import type { ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import { Row } from "@/components/common/Row";
import { useFormat } from "@/i18n/useFormat";
import type { PromoOffer } from "@/utils/promotions";

const SHOWN = 3;

interface Props {
  offers: readonly PromoOffer[];
  currency: Currency;
  onApply: (code: string) => void;
}

/** Spares the traveller leaving a ticking hold to look up a code. */
export function PromoOffers({ offers, currency, onApply }: Props): ReactElement | null {
  const format = useFormat();
  if (offers.length === 0) return null;
  return (
    <Row wrap>
      {offers.slice(0, SHOWN).map(({ code, savingMinor }) => (
        <Chip
          key={code}
          icon="pricetag-outline"
          label={`${code} ${format.money(-savingMinor, currency)}`}
          onPress={() => onApply(code)}
        />
      ))}
    </Row>
  );
}
