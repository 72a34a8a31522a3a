import { printToFileAsync } from "expo-print";

import { inlineImage } from "./inline-image";
import type { Printer } from "./printer.types";

const A4_POINTS = { width: 595, height: 842 };

export const printer: Printer = {
  inlineImage,
  async print(html, margin) {
    // Only iOS reads `margins`. Android follows the page rule in the HTML.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, margins, ...A4_POINTS });
    return uri;
  },
};
