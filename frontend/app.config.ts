import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "com.example.transportticketbooking";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Transport Ticket Booking",
  slug: "transport-ticket-booking",
  version: "1.0.0",
  scheme: "ttb",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // The session token and tickets are in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#0163CF" },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { favicon: "./assets/favicon.png", output: "single", themeColor: "#FFFFFF" },
  experiments: { baseUrl: "/app" },
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  plugins: [
    "expo-font",
    "expo-localization",
    "expo-notifications",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/icon.png", imageWidth: 120, backgroundColor: "#0163CF" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location is used only to suggest the nearest city.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
  ],
};

export default config;
