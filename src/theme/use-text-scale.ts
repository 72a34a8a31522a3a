import { useWindowDimensions } from "react-native";

/** How much larger than usual the owner has set text, for layouts that must make room for it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
