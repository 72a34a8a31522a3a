import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Vehicle Deadline Tracker",
  slug: "vehicle-deadline-tracker",
  scheme: "vehicledeadlines",
  version,
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router"],
};

export default config;
