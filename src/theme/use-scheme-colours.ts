import { useColorScheme } from "react-native";

import { COLOURS, type Colour } from "./tokens";

export function useSchemeColours(): Record<Colour, string> {
  return COLOURS[useColorScheme() === "dark" ? "dark" : "light"];
}
