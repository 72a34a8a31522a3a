const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Without inlineRem, spacing on a phone is smaller than in a browser.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./src/theme/global.css",
  inlineRem: 16,
});
