import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Android 12 and 13 grant it at install. From 14 on, the owner must find its switch. */
const WITH_CONSENT = { "android:name": "android.permission.SCHEDULE_EXACT_ALARM" };
/** Always granted, from Android 13 on. */
const AT_INSTALL = { "android:name": "android.permission.USE_EXACT_ALARM" };

/** Without one of these permissions, a reminder can come a day late. */
const withExactAlarms: ConfigPlugin<{ needsAlarmConsent: boolean }> = (config, options) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const wanted = options.needsAlarmConsent
      ? [WITH_CONSENT]
      : [AT_INSTALL, { ...WITH_CONSENT, "android:maxSdkVersion": "32" }];
    // The project may have been generated for the other kind of build.
    const others = (manifest["uses-permission"] ?? []).filter(
      ({ $ }) => !$["android:name"].endsWith("_EXACT_ALARM"),
    );
    manifest["uses-permission"] = [...others, ...wanted.map(($) => ({ $ }))];
    return mod;
  });

export default withExactAlarms;
