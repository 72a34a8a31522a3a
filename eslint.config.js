const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only from itself and from those after it. */
const LAYERS = [
  "shell",
  "screens",
  "components",
  "navigation",
  "hooks",
  "store",
  "services",
  "storage",
  "platform",
  "domain",
  "schema",
  "registry",
  "theme",
  "lib",
];
/** The same holds among the folders of components, so none import each other in a circle. */
const AREAS = [
  "dashboard",
  "settings",
  "spreadsheets",
  "deadlines",
  "vehicles",
  "backup",
  "reminders",
  "attachments",
  "forms",
];
const RUNS_IN_PLAIN_NODE = ["store", "services", "storage", "domain", "schema", "registry", "lib"];
const TESTS = ["**/*.test.{ts,tsx}", "tests/**"];

const barrels = ["lucide-react-native", "date-fns", "es-toolkit"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import the single module: the barrel adds megabytes of bytecode.",
}));

const deviceCode = {
  regex: "^(react|expo|@react-native|@/platform/(?!.*\\.types$))",
  message: "This layer runs in plain Node and sees the platform only as interfaces.",
};

const restrictImports = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: barrels,
        patterns: [{ regex: "^(\\.\\./|@tests/)", message: "Import from @/." }, ...patterns],
      },
    ],
  },
});

const belowOthers = (order, name, prefix = "") =>
  order.slice(0, order.indexOf(name)).map((above) => ({
    regex: `^@/${prefix}${above}/`,
    message: `${name} sits below ${above}.`,
  }));

const layerRules = [
  ...LAYERS.map((layer) =>
    restrictImports(`src/${layer}/**`, [
      ...belowOthers(LAYERS, layer),
      ...(RUNS_IN_PLAIN_NODE.includes(layer) ? [deviceCode] : []),
    ]),
  ),
  ...AREAS.map((area) =>
    restrictImports(`src/components/${area}/**`, [
      ...belowOthers(LAYERS, "components"),
      ...belowOthers(AREAS, area, "components/"),
    ]),
  ),
];

const missingFromHermes = [
  { property: "toSorted" },
  { property: "groupBy" },
  { property: "toBase64" },
  { property: "fromBase64" },
  { property: "toHex" },
  { property: "fromHex" },
  { object: "Array", property: "fromAsync" },
  { object: "crypto", property: "randomUUID" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((entry) => ({ ...entry, message: "Hermes lacks this." }));

const localDateFields = [
  "FullYear",
  "Month",
  "Date",
  "Day",
  "Hours",
  "Minutes",
  "TimezoneOffset",
].map((field) => ({
  property: `get${field}`,
  message: "Hermes keeps a stale zone after travel. Use domain/wall-clock.",
}));

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "assets/", "test-results/", "android/", "ios/"] },
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,tests,assets}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["*.js", "plugins/**", "scripts/**"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
  {
    files: ["{app,src,plugins,scripts}/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "no-empty": "error",
    },
  },
  {
    files: ["{app,src}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": ["error", ...missingFromHermes, ...localDateFields],
      "no-restricted-globals": [
        "error",
        { name: "Temporal", message: "Hermes lacks this." },
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "The app makes no network call.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.property.name='formatToParts']:not(:has([name='Date']))",
          message: "Hermes on iOS has parts for dates only. Pass `new Date(…)` in the call.",
        },
      ],
    },
  },
  restrictImports("app/**", []),
  ...layerRules,
  restrictImports("src/components/ui/**", [
    {
      regex: "^@/(?!theme/|lib/|components/ui/)",
      message: "Primitives know nothing about vehicles.",
    },
  ]),
  { files: TESTS, rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
