import type { Operator } from "@ttb/core/schemas/operator";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "@/components/common/ListRow";
import { useFormat } from "@/i18n/useFormat";
import { ContactRow } from "./ContactRow";

type Props = Pick<Operator, "cancelPolicy" | "cancelCutoffHours" | "contact">;

export function OperatorFacts({ contact, ...terms }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      <ListRow icon="arrow-undo-outline" title={format.terms(terms)} caption={t("catalogue.terms.title")} />
      {contact ? <ContactRow contact={contact} caption={t("catalogue.contact")} /> : null}
    </View>
  );
}
