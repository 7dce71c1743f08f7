import type { Operator } from "@ttb/core/schemas/operator";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { ListRow } from "@/components/common/ListRow";
import { useFormat } from "@/i18n/useFormat";
import { contactLink } from "@/utils/contactLink";

type Props = Pick<Operator, "cancelPolicy" | "cancelCutoffHours" | "contact">;

export function OperatorFacts({ contact, ...terms }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const link = contact && contactLink(contact);
  return (
    <View>
      <ListRow icon="arrow-undo-outline" title={format.terms(terms)} caption={t("catalogue.terms.title")} />
      {contact ? (
        <ListRow
          icon={link?.startsWith("tel:") ? "call-outline" : "mail-outline"}
          title={contact}
          caption={t("catalogue.contact")}
          // A device without a dialler or a mail app refuses, and the text is still there to read.
          onPress={link ? () => void Linking.openURL(link).catch(() => undefined) : undefined}
        />
      ) : null}
    </View>
  );
}
