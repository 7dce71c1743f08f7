import { openURL } from "expo-linking";
import { Platform } from "react-native";

/** Where the bank's page sends the traveller afterwards. */
export const bankReturnsTo = Platform.OS === "web" ? "web" : "phone";

/** Opens in the phone's browser, or in place of the web app. The result screen has a button to try once more. */
export function openBankPage(url: string): void {
  openURL(url).catch(() => undefined);
}
