import type { ReactElement } from "react";
import { Linking } from "react-native";
import { ListRow } from "@/components/common/ListRow";
import { contactLink } from "@/utils/contactLink";

/** An operator's contact note. A tap dials the number in it, or else writes to its address. */
export function ContactRow({ contact, caption }: { contact: string; caption?: string }): ReactElement {
  const link = contactLink(contact);
  return (
    <ListRow
      icon={link?.startsWith("tel:") ? "call-outline" : "mail-outline"}
      title={contact}
      caption={caption}
      // A device without a dialler or a mail app refuses, and the text is still there to read.
      onPress={link ? () => void Linking.openURL(link).catch(() => undefined) : undefined}
    />
  );
}
