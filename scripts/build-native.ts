// Bundles the app for both phones, which catches imports that only a browser accepts.
import { execSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";

const OUTPUT = "dist/native";
const LARGEST_BYTECODE = 7_000_000;

// The Hermes compiler has no build for Linux on Arm.
const hasCompiler = !(process.platform === "linux" && process.arch === "arm64");

execSync(
  `npx expo export --platform android --platform ios --output-dir ${OUTPUT}${hasCompiler ? "" : " --no-bytecode"}`,
  { stdio: "inherit" },
);

if (hasCompiler) {
  const folder = `${OUTPUT}/_expo/static/js/android`;
  const bytes = readdirSync(folder).reduce(
    (sum, name) => sum + statSync(`${folder}/${name}`).size,
    0,
  );
  console.log(`Android bytecode: ${(bytes / 1e6).toFixed(2)} MB`);
  if (bytes > LARGEST_BYTECODE)
    throw new Error(`The bytecode is over ${LARGEST_BYTECODE / 1e6} MB.`);
}
