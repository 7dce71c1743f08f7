import type { Booking } from "@ttb/core/schemas/booking";
import type { Quote } from "@ttb/core/schemas/payment";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PointsPicker } from "@/components/checkout/PointsPicker";
import { PromoField } from "@/components/checkout/PromoField";
import { Note } from "@/components/common/Note";
import { Section } from "@/components/common/Section";
import { usePoints } from "@/hooks/usePoints";
import { useApplyPromo } from "@/hooks/useQuote";
import { describeError } from "@/i18n/describeError";
import { useDraft } from "@/stores/draft";
import { useSession } from "@/stores/session";

interface Props {
  booking: Booking;
  quote: Quote | undefined;
  /** Set when the code in the draft has stopped being valid. */
  promoError: unknown;
}

/** Checkout's promo code and points. */
export function Savings({ booking, quote, promoError }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = booking;
  const choices = useDraft((draft) => draft.choices[currency]);
  const choose = useDraft((draft) => draft.choose);
  const signedIn = useSession((session) => session.token !== null);
  const balance = usePoints().data?.balances[currency];
  const promo = useApplyPromo(booking);
  const refusal = promo.error ?? promoError;

  return (
    <Section title={t("booking.savings")}>
      <PromoField
        applied={choices?.promoCode}
        refusal={refusal ? describeError(refusal, t) : undefined}
        busy={promo.isPending}
        onEdit={promo.reset}
        onApply={promo.mutate}
        onRemove={() => choose(currency, { promoCode: undefined })}
      />
      {!signedIn && <Note icon="star-outline" text={t("booking.signInForPoints")} />}
      {signedIn && quote?.maxPoints === 0 && <Note icon="star-outline" text={t("booking.noPoints", { currency })} />}
      {signedIn && quote && quote.maxPoints > 0 && (
        <PointsPicker
          points={Math.min(choices?.points ?? 0, quote.maxPoints)}
          max={quote.maxPoints}
          balance={balance ?? quote.maxPoints}
          currency={currency}
          onChange={(points) => choose(currency, { points })}
        />
      )}
    </Section>
  );
}
