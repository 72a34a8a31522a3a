// Replaces each native library with a stand-in, so that the app's own adapters run unchanged.
import "react-native-gesture-handler/jestSetup";

import { Platform } from "react-native";

import { isAndroid, phone, resetPhone } from "@tests/stand-ins/native/phone";

import { NOW } from "./now";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@tests/stand-ins/native/async-storage"),
);
jest.mock("expo-file-system", () => require("@tests/stand-ins/native/file-system"));
jest.mock("expo-file-system/legacy", () => require("@tests/stand-ins/native/file-system").legacy);
jest.mock("expo-notifications", () => require("@tests/stand-ins/native/notifications"));
jest.mock("expo-document-picker", () => require("@tests/stand-ins/native/pickers").documentPicker);
jest.mock("expo-image-picker", () => require("@tests/stand-ins/native/pickers").imagePicker);
jest.mock("expo-sharing", () => require("@tests/stand-ins/native/outputs").sharing);
jest.mock("expo-print", () => require("@tests/stand-ins/native/outputs").print);
jest.mock(
  "expo-image-manipulator",
  () => require("@tests/stand-ins/native/outputs").imageManipulator,
);
jest.mock(
  "@react-native-community/datetimepicker",
  () => require("@tests/stand-ins/native/views").datePicker,
);
jest.mock("react-native-webview", () => require("@tests/stand-ins/native/views"));
jest.mock("expo-localization", () => {
  const { phone } = require("@tests/stand-ins/native/phone");
  return {
    getLocales: () => [phone.locale],
    getCalendars: () => [{ uses24hourClock: phone.uses24hourClock }],
  };
});
jest.mock("expo-image", () => {
  const actual = jest.requireActual("expo-image");
  Object.assign(actual.Image, require("@tests/stand-ins/native/outputs").imageLoader);
  return actual;
});
jest.mock("expo-crypto", () => ({
  randomUUID: require("./ids").nextId,
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digest: async (algorithm: string, data: Uint8Array) =>
    new Uint8Array(require("node:crypto").createHash(algorithm).update(data).digest()).buffer,
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("expo-asset", () => ({
  ...jest.requireActual("expo-asset"),
  useAssets: () => [[{ localUri: "file:///app/cache/pdf-page.html" }], undefined],
}));
// The router's test library swaps in this mock, which lacks two functions.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// A test can start several processes, and modules load only once.
jest.mock("@/hooks/app-store", () => ({
  get appStore() {
    const { device } = require("@/platform/device");
    return (require("@tests/stand-ins/native/phone").phone.store ??=
      require("@/store/create-store").createAppStore(device));
  },
}));

// Intl follows the phone's zone, while Date keeps the engine's own, as on Hermes after travel.
const EngineFormat = Intl.DateTimeFormat;
Intl.DateTimeFormat = function (locale, options) {
  return new EngineFormat(locale, { timeZone: phone.zone, ...options });
} as typeof Intl.DateTimeFormat;

beforeEach(() => {
  resetPhone();
  jest.useFakeTimers({ now: Date.parse(NOW) });
  if (isAndroid) jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
});
