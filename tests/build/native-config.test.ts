import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

// Prebuild only writes project files from Expo's template. It needs neither system's SDK.
const project = mkdtempSync(join(tmpdir(), "prebuild-"));
const read = (path: string) => readFileSync(join(project, path), "utf8");
const ANDROID = "android/app/src";
const IOS = "ios/VehicleDeadlineTracker";
const PREBUILD = [
  "prebuild",
  "--no-install",
  "--template",
  resolve("node_modules/expo/template.tgz"),
];
const CONFIG = ["config", "--type", "public", "--json"];

const expo = (command: string[], APP_STORE = "") =>
  execFileSync(process.execPath, [resolve("node_modules/expo/bin/cli"), ...command], {
    cwd: project,
    env: { ...process.env, APP_STORE, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  }).toString();

beforeAll(() => {
  for (const path of [
    "package.json",
    "app.config.ts",
    "plugins",
    "assets/images",
    "assets/sounds",
    "src/theme",
  ]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  expo(PREBUILD);
});

afterAll(() => rmSync(project, { recursive: true }));

const permissionsIn = (sourceSet: string, removed: boolean) =>
  [
    ...read(`${ANDROID}/${sourceSet}/AndroidManifest.xml`).matchAll(
      /<uses-permission.*?permission\.(\w+)"(.*)/g,
    ),
  ]
    .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);

test("an Android release has no internet, microphone or overlay permission, and development reaches Metro", () => {
  const removed = permissionsIn("release", true);
  expect(removed).toEqual(
    expect.arrayContaining(["INTERNET", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]),
  );
  expect(permissionsIn("main", false)).toContain("INTERNET");
  expect(
    permissionsIn("main", false)
      .filter((name) => !removed.includes(name))
      .sort(),
  ).toEqual([
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the systems' cloud backups are off", () => {
  expect(read(`${ANDROID}/main/AndroidManifest.xml`)).toContain('android:allowBackup="false"');
  expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
    /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*return super\.application\(application, didFinishLaunching/s,
  );
});

test("iOS has no push entitlement and no microphone text", () => {
  expect(read(`${IOS}/VehicleDeadlineTracker.entitlements`)).not.toContain("aps-environment");
  expect(read(`${IOS}/Info.plist`)).toContain("NSCameraUsageDescription");
  expect(read(`${IOS}/Info.plist`)).not.toMatch(/NSMicrophoneUsageDescription|remote-notification/);
});

test("iOS may save a shared photo to the library", () => {
  expect(read(`${IOS}/Info.plist`)).toMatch(
    /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>\w/,
  );
});

test("both build numbers follow the version", () => {
  const parts = JSON.parse(read("package.json")).version.split(".");
  const number = Number(parts.map((part) => part.padStart(3, "0")).join(""));
  expect(read("android/app/build.gradle")).toContain(`versionCode ${number}\n`);
  expect(read(`${IOS}/Info.plist`)).toMatch(
    new RegExp(`CFBundleVersion</key>\\s*<string>${number}<`),
  );
});

test("both systems get the sounds, and Android its notification icon", () => {
  const sounds = expect.arrayContaining(["bell.wav", "chime.wav"]);
  expect(readdirSync(join(project, ANDROID, "main/res/raw"))).toEqual(sounds);
  expect(readdirSync(join(project, IOS))).toEqual(sounds);
  expect(read(`${ANDROID}/main/AndroidManifest.xml`)).toContain("@drawable/notification_icon");
});

test("iOS adopts the scene life cycle, and leaves the start of React Native to the scene", () => {
  expect(read(`${IOS}/Info.plist`)).toMatch(/UISceneDelegateClassName.*?EXExpoAppSceneDelegate/s);
  expect(read(`${IOS}/AppDelegate.swift`)).toContain("ExpoReactNativeFactoryProvider");
  expect(read(`${IOS}/AppDelegate.swift`)).not.toContain("startReactNative");
});

test("neither system mirrors the screens", () => {
  expect(read(`${IOS}/Info.plist`)).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false/);
  expect(read(`${ANDROID}/main/res/values/strings.xml`)).toMatch(/supportsRTL"[^>]*>false</);
});

test("the router gets no sitemap route", () => {
  expect(JSON.parse(expo(CONFIG)).extra.router.sitemap).toBe(false);
});

test("Reanimated's build keeps finished animations, through a flag that it still knows", () => {
  const flag = "FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS";
  const defaults = read("node_modules/react-native-reanimated/src/featureFlags/staticFlags.json");
  expect(JSON.parse(defaults)).toHaveProperty(flag);
  expect(JSON.parse(read("package.json")).reanimated.staticFeatureFlags[flag]).toBe(false);
});

// It generates the Android project again, so it comes last.
test("exact alarms are granted at install, except in a build for Google Play, which asks", () => {
  const alarms = () => read(`${ANDROID}/main/AndroidManifest.xml`).match(/\w+_EXACT_ALARM[^/]*/g);
  const asks = (store?: string) => JSON.parse(expo(CONFIG, store)).extra.needsAlarmConsent;
  expect(alarms().sort()).toEqual([
    'SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"',
    'USE_EXACT_ALARM"',
  ]);
  expo([...PREBUILD, "--platform", "android"], "google-play");
  expect(alarms()).toEqual(['SCHEDULE_EXACT_ALARM"']);
  expect([asks(), asks("google-play")]).toEqual([false, true]);
});
