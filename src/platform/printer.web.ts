import { inlineImage } from "./inline-image";
import type { Printer } from "./printer.types";

let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
  inlineImage,
  // expo-print would print the app's own page, so the sheet gets a frame to itself.
  print: (html) =>
    new Promise((resolve) => {
      frame?.remove();
      frame = Object.assign(document.createElement("iframe"), {
        srcdoc: html,
        title: "Sheet",
        inert: true,
      });
      frame.sandbox.add("allow-same-origin", "allow-modals");
      frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
      frame.onload = () => {
        frame?.contentWindow?.print();
        resolve(null);
      };
      document.body.append(frame);
    }),
};
