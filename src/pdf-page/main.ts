// The script of the page that draws a PDF. It is bundled with pdf.js by scripts/build-pdf-page.ts.
// Importing the worker makes pdf.js run it in the page, which may load nothing.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";

import { getDocument, type PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { unwrapEnvelopes } from "./envelope";
import type { PageCommand, PageReport } from "./messages";
import { enableZoom } from "./zoom";

declare const ReactNativeWebView: { postMessage(text: string): void } | undefined;

/** iOS refuses larger canvases. */
const MAX_PIXELS = 12_000_000;

const pieces: BlobPart[] = [];
const pages = document.createElement("main");
let redraw = (): void => undefined;

const decodeBase64 = (base64: string): Uint8Array<ArrayBuffer> => {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
};

function report(message: PageReport): void {
  if (typeof ReactNativeWebView === "undefined") parent.postMessage(message, "*");
  else ReactNativeWebView.postMessage(JSON.stringify(message));
}

const pageParsed = new Promise((resolve) => addEventListener("DOMContentLoaded", resolve));

/** Character maps, decoders and fonts follow this script as plain text, which costs no compiling. */
class BundledFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    await pageParsed;
    const base64 = document.getElementById(filename)?.textContent;
    if (!base64) throw new Error(`${filename} is not bundled.`);
    return decodeBase64(base64);
  }
}

async function draw(pdf: PDFDocumentProxy, slot: HTMLElement): Promise<void> {
  const page = await pdf.getPage(Number(slot.dataset.page));
  const { width, height } = page.getViewport({ scale: 1 });
  slot.style.aspectRatio = `${width} / ${height}`;
  // Twice as sharp as a plain screen at least, which leaves something for a pinch to show.
  const sharp = (slot.clientWidth / width) * Math.max(2, devicePixelRatio);
  const viewport = page.getViewport({
    scale: Math.min(sharp, Math.sqrt(MAX_PIXELS / width / height)),
  });
  const canvas = Object.assign(document.createElement("canvas"), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  if (slot.dataset.near === "true") slot.replaceChildren(canvas);
}

/** Only the pages near the screen hold a drawing. */
async function open(): Promise<void> {
  const data = await unwrapEnvelopes(await new Blob(pieces.splice(0)).arrayBuffer());
  const pdf = await getDocument({
    data,
    isEvalSupported: false,
    useWorkerFetch: false,
    BinaryDataFactory: BundledFiles,
  }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const slot = target as HTMLElement;
        slot.dataset.near = String(isIntersecting);
        if (!isIntersecting) slot.replaceChildren();
        else draw(pdf, slot).catch(() => slot.replaceChildren("This page cannot be shown."));
      }
    },
    { root: document, rootMargin: "100%" },
  );
  for (let number = 1; number <= pdf.numPages; number++) {
    const slot = pages.appendChild(document.createElement("div"));
    slot.dataset.page = String(number);
    slot.style.aspectRatio = `${width} / ${height}`;
    slot.setAttribute("role", "img");
    slot.setAttribute("aria-label", `Page ${number} of ${pdf.numPages}`);
  }
  redraw = () => {
    observer.disconnect();
    for (const slot of pages.children) observer.observe(slot);
  };
  redraw();
}

const zoomTo = enableZoom(
  pages,
  () => redraw(),
  (zoom) => report({ zoom }),
);

function handleCommand({ data }: MessageEvent<string | PageCommand>): void {
  const command = typeof data === "string" ? (JSON.parse(data) as PageCommand) : data;
  if (command.base64) pieces.push(decodeBase64(command.base64));
  if (command.blob) pieces.push(command.blob);
  if (command.zoom) zoomTo(command.zoom);
  if (command.open) {
    open().catch((error: unknown) =>
      report({
        error: error instanceof Error && error.name === "PasswordException" ? "locked" : "damaged",
      }),
    );
  }
}

document.body.append(pages);
// Android sends its messages to the document and iOS to the window. Capturing hears both.
addEventListener("message", handleCommand, true);
report({ ready: true });
