import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { RADII, TYPE_SCALE } from "./tokens";

// Unless it is told the font sizes, tailwind-merge drops them as colours.
const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { "font-size": [{ text: Object.keys(TYPE_SCALE) }] },
  },
});

export function mergeClasses(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
