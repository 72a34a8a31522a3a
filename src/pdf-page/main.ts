// The script of the page that draws a PDF. It is bundled with pdf.js by scripts/build-pdf-page.ts.
// Importing the worker makes pdf.js run it in the page, which may load nothing.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";

import { getDocument, type PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import type { PageCommand, PageReport } from "./messages";

/** Decoders for scanned images, and the symbol fonts, as base64 by file name. */
declare const SUPPORT_FILES: Record<string, string>;
declare const ReactNativeWebView: { postMessage(text: string): void } | undefined;

/** iOS refuses larger canvases. */
const MAX_PIXELS = 12_000_000;

const pieces: BlobPart[] = [];
const sheets = document.createElement("main");
let drawAgain = (): void => undefined;

const bytesOf = (base64: string): Uint8Array<ArrayBuffer> => {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
};

function report(message: PageReport): void {
  if (typeof ReactNativeWebView === "undefined") parent.postMessage(message, "*");
  else ReactNativeWebView.postMessage(message);
}

class BundledFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = SUPPORT_FILES[filename];
    if (!base64) throw new Error(`${filename} is not bundled.`);
    return bytesOf(base64);
  }
}

async function draw(pdf: PDFDocumentProxy, sheet: HTMLElement): Promise<void> {
  const page = await pdf.getPage(Number(sheet.dataset.page));
  const { width, height } = page.getViewport({ scale: 1 });
  sheet.style.aspectRatio = `${width} / ${height}`;
  // Twice as sharp as a plain screen at least, which leaves something for a pinch to show.
  const sharp = (sheet.clientWidth / width) * Math.max(2, devicePixelRatio);
  const viewport = page.getViewport({
    scale: Math.min(sharp, Math.sqrt(MAX_PIXELS / width / height)),
  });
  const canvas = Object.assign(document.createElement("canvas"), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  if (sheet.dataset.near === "true") sheet.replaceChildren(canvas);
}

/** Only the pages near the screen hold a drawing. */
async function open(): Promise<void> {
  const data = await new Blob(pieces.splice(0)).arrayBuffer();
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
        const sheet = target as HTMLElement;
        sheet.dataset.near = String(isIntersecting);
        if (!isIntersecting) sheet.replaceChildren();
        else draw(pdf, sheet).catch(() => sheet.replaceChildren("This page cannot be shown."));
      }
    },
    { root: document, rootMargin: "100%" },
  );
  for (let number = 1; number <= pdf.numPages; number++) {
    const sheet = sheets.appendChild(document.createElement("div"));
    sheet.dataset.page = String(number);
    sheet.style.aspectRatio = `${width} / ${height}`;
    sheet.setAttribute("role", "img");
    sheet.setAttribute("aria-label", `Page ${number} of ${pdf.numPages}`);
  }
  drawAgain = () => {
    observer.disconnect();
    for (const sheet of sheets.children) observer.observe(sheet);
  };
  drawAgain();
}

function zoomTo(zoom: number): void {
  const { scrollTop, scrollHeight, clientHeight, clientWidth } = document.documentElement;
  const middle = (scrollTop + (scrollTop > 0 ? clientHeight / 2 : 0)) / scrollHeight;
  sheets.style.setProperty("--zoom", String(zoom));
  const grown = document.documentElement;
  scrollTo((grown.scrollWidth - clientWidth) / 2, middle * grown.scrollHeight - clientHeight / 2);
  drawAgain();
}

function handleCommand({ data }: MessageEvent<string | PageCommand>): void {
  const command = typeof data === "string" ? (JSON.parse(data) as PageCommand) : data;
  if (command.base64) pieces.push(bytesOf(command.base64));
  if (command.blob) pieces.push(command.blob);
  if (command.zoom) zoomTo(command.zoom);
  if (command.open) {
    open().catch((error: unknown) =>
      report(error instanceof Error && error.name === "PasswordException" ? "locked" : "damaged"),
    );
  }
}

document.body.append(sheets);
// Android sends its messages to the document and iOS to the window. Capturing hears both.
addEventListener("message", handleCommand, true);
report("ready");
