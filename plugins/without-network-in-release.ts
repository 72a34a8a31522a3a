import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const REMOVED = ["INTERNET", "SYSTEM_ALERT_WINDOW", "RECORD_AUDIO"];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${REMOVED.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`).join("\n")}
</manifest>
`;

/** A release build's own manifest outranks the app's and the libraries'. Debug builds still reach Metro. */
const withoutNetworkInRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/release");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return mod;
    },
  ]);

export default withoutNetworkInRelease;
