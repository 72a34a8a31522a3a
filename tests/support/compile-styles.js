// Jest's global setup: compiles Tailwind once, as Metro does for a phone.
const { execFileSync } = require("node:child_process");

module.exports = async () => {
  process.env.COMPILED_CSS = execFileSync(
    process.execPath,
    ["node_modules/tailwindcss/lib/cli.js", "--input", "src/theme/global.css"],
    { env: { ...process.env, NATIVEWIND_OS: "android" }, stdio: "pipe" },
  ).toString();
};
