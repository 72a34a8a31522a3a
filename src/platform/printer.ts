import { printToFileAsync } from "expo-print";

import { UserFacingError } from "@/lib/errors";

import { inlineImage } from "./inline-image";
import type { Printer } from "./printer.types";

const A4_POINTS = { width: 595, height: 842 };
const TIME_LIMIT_MS = 30_000;

export const printer: Printer = {
  inlineImage,
  print(html, margin) {
    // Only iOS reads `margins`. Android follows the page rule in the HTML.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return new Promise((resolve, reject) => {
      // Android's print task never answers if its web view is collected or fails to load.
      const timer = setTimeout(
        () => reject(new UserFacingError("Making the PDF took too long. Try again.")),
        TIME_LIMIT_MS,
      );
      // Without `textZoom`, Android's sheet follows the phone's font size.
      void printToFileAsync({ html, margins, textZoom: 100, ...A4_POINTS })
        .then(({ uri }) => resolve(uri), reject)
        .finally(() => clearTimeout(timer));
    });
  },
};
