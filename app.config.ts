// Lets Expo load the TypeScript plugins.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { COLORS } from "./src/theme/tokens.ts";

const APP_ID = "org.vehicledeadlines.tracker";

/** Google Play accepts USE_EXACT_ALARM from calendar and alarm apps only, so there the owner is asked. */
const needsAlarmConsent = process.env.APP_STORE === "google-play";

// The stores refuse a build whose number is not above the last one's. 1.2.3 gives 1002003.
const BUILD_NUMBER = version
  .split(".", 3)
  .reduce((number, part) => number * 1000 + parseInt(part), 0);

const config: ExpoConfig = {
  name: "Vehicle Deadline Tracker",
  slug: "vehicle-deadline-tracker",
  scheme: "vehicledeadlines",
  version,
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Without it, Save Image in the share sheet stops the app.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        "A photo is added to your library when you choose Save Image.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Otherwise Android uploads the app's data to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: COLORS.dark.panel,
    },
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/images/icon.png" },
  extra: { needsAlarmConsent },
  plugins: [
    // A plugin's changes run after those of the plugins below it, so this one must stay first.
    "./plugins/without-push.ts",
    "./plugins/without-network-in-release.ts",
    "./plugins/without-icloud-backup.ts",
    ["./plugins/with-exact-alarms.ts", { needsAlarmConsent }],
    // The sitemap screen reads `window.location`, which a release build on a phone lacks.
    ["expo-router", { sitemap: false }],
    // Built for iOS 27, an app without the scene life cycle stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // The screens are in English, so they must not be mirrored.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: COLORS.light.success,
        sounds: ["./assets/sounds/chime.wav", "./assets/sounds/bell.wav"],
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "The camera takes photos of your vehicles and documents. They stay on this device.",
        photosPermission:
          "Photos that you choose are kept with your vehicles and deadlines, on this device.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: COLORS.light.page,
        dark: { backgroundColor: COLORS.dark.page },
      },
    ],
  ],
};

export default config;
