import { execFileSync } from "node:child_process";

import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";

const compile = (system: string) =>
  execFileSync(
    process.execPath,
    ["node_modules/tailwindcss/lib/cli.js", "--input", "src/theme/global.css"],
    {
      env: { ...process.env, NATIVEWIND_OS: system },
      stdio: "pipe",
    },
  ).toString();

/** Tailwind also finds these in code and prose, where they are not classes. */
const PLAIN_WORDS = [
  "block",
  "inline",
  "table",
  "contents",
  "container",
  "filter",
  "fixed",
  "static",
  "transform",
  "visible",
  "resize",
  "blur",
  "outline",
  "ring",
];

test("every class that the browser draws has a meaning on a phone", () => {
  const classes = [...compile("web").matchAll(/^\.(\S+) \{/gm)]
    .map(([, name]) => name.replaceAll("\\", ""))
    .filter((name) => !PLAIN_WORDS.includes(name) && !name.startsWith("web:"));
  const { rules } = cssToReactNativeRuntime(compile("android"), cssToReactNativeRuntimeOptions);
  // A class that sets variables remounts its component when it first applies.
  const isUsable = (rule) => rule?.n?.some(({ d }) => d.length > 0) && !rule.variables;
  expect(classes).toContain("bg-danger/tint");
  expect(classes.filter((name) => !isUsable(rules[name]))).toEqual([]);
});
