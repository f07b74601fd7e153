const TEAL = "#3D6874";
const BLUETOOTH_REASON = {
  en: "The app uses Bluetooth to receive skin conductance from your ring.",
  de: "Die App empfängt über Bluetooth die Hautleitfähigkeit von Ihrem Ring.",
};

/** Tokens and health data must not travel in the clear, and consent must name whom to ask, so a production build stops without either. */
function checkBuildSettings({ EXPO_PUBLIC_BACKEND_URL: address = "", EXPO_PUBLIC_STUDY_CONTACT: contact = "", NODE_ENV, BUILD_FOR_WEB }) {
  if (NODE_ENV !== "production" || BUILD_FOR_WEB) return;
  if (!URL.canParse(address) || new URL(address).protocol !== "https:") {
    throw new Error(`A production build needs EXPO_PUBLIC_BACKEND_URL to be an https:// address, but it is "${address}".`);
  }
  if (!contact.trim())
    throw new Error("A production build needs EXPO_PUBLIC_STUDY_CONTACT: whom participants can ask, as the consent text shows it.");
}

module.exports = () => {
  checkBuildSettings(process.env);
  const appId = process.env.APP_ID ?? "org.example.emotionlearningstudy";

  return {
    name: "Emotion Learning Study",
    slug: "emotion-learning-study",
    scheme: "emotion-learning-study",
    version: require("../package.json").version,
    icon: "./assets/icon.png",
    userInterfaceStyle: "automatic",
    ios: { bundleIdentifier: appId, supportsTablet: true },
    android: {
      package: appId,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: TEAL },
      blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"].map((name) => `android.permission.${name}`),
    },
    web: { output: "single", favicon: "./assets/icon.png" },
    locales: {
      en: { ios: { NSBluetoothAlwaysUsageDescription: BLUETOOTH_REASON.en } },
      de: { ios: { NSBluetoothAlwaysUsageDescription: BLUETOOTH_REASON.de } },
    },
    plugins: [
      [
        "react-native-ble-plx",
        { isBackgroundEnabled: true, modes: ["central"], neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_REASON.en },
      ],
      ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
      ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: TEAL }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      "expo-sqlite",
      "expo-web-browser",
      "@react-native-community/datetimepicker",
      "./plugins/withRecordingService",
      "./plugins/withoutBackups",
    ],
  };
};
