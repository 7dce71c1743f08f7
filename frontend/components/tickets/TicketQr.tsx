import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

const SIZE = 184;
/** At least the four modules of blank margin that scanners need. */
const QUIET_ZONE = 28;

/** Black on white whatever the theme. */
export function TicketQr({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("tickets.qr")} style={styles.margin}>
      <QRCode value={code} size={SIZE} color="black" backgroundColor="white" />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { alignSelf: "center", padding: QUIET_ZONE, backgroundColor: "white" } });
