import { useColorScheme } from "react-native";

import { COLORS, type Color } from "./tokens";

export function useThemeColors(): Record<Color, string> {
  return COLORS[useColorScheme() === "dark" ? "dark" : "light"];
}
