// A zone far from UTC and from the zones under test exposes any use of local Date fields.
process.env.TZ = "Pacific/Chatham";

const moduleNameMapper = {
  "\\.(css|html)$": "<rootDir>/tests/stand-ins/empty.js",
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@tests/(.*)$": "<rootDir>/tests/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
  // Node would get a build with workers; phones get this one.
  "^fflate$": "<rootDir>/node_modules/fflate/lib/browser.cjs",
  "^lucide-react-native/icons/(.*)$":
    "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
};

/** Runs the real screens and Expo adapters over stand-ins for the native libraries. */
const phone = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ["<rootDir>/tests/{screens,native}/*.test.ts"],
  globalSetup: "<rootDir>/tests/support/compile-styles.js",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: [
    "<rootDir>/tests/support/quiet-setup.ts",
    "<rootDir>/tests/support/native-setup.ts",
  ],
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|expo|@expo|@gorhom|@shopify|nativewind|standard-navigation))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper,
});

const logic = {
  displayName: "logic",
  testEnvironment: "node",
  setupFilesAfterEnv: ["<rootDir>/tests/support/quiet-setup.ts"],
  testMatch: ["<rootDir>/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/(screens|native)/"],
  transform: { "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
  moduleNameMapper,
};

module.exports = { projects: [logic, phone("ios"), phone("android")], testTimeout: 120_000 };
