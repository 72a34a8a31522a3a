import type { FileExtension } from "@/registry/file-types";

type SharedExtension = FileExtension | "p7m";

const ENDINGS: Record<SharedExtension, RegExp> = {
  jpg: /\.(jpe?g|jfif)$/i,
  png: /\.png$/i,
  heic: /\.hei[cf]$/i,
  pdf: /\.pdf$/i,
  p7m: /\.p7m$/i,
};

/** File systems allow 255 bytes, and iOS adds some when it decomposes accents. */
const MAX_STEM_BYTES = 240;

function makeSafe(stem: string): string {
  const safe = stem
    // Android's file layer also refuses square brackets and the caret.
    .replaceAll("[", "(")
    .replaceAll("]", ")")
    .replace(/[/\\:*?"<>|^\p{Cc}\p{Cs}]/gu, "_")
    // A leading dot would hide the file.
    .replace(/^[.\s]+/, "");
  const encoder = new TextEncoder();
  let bytes = 0;
  return [...safe]
    .filter(
      (character) => (bytes += encoder.encode(character.normalize("NFD")).length) <= MAX_STEM_BYTES,
    )
    .join("");
}

/** The owner's name for a file, changed only where a file system or the file's real type demands it. */
export function getShareName(fileName: string, extension: SharedExtension): string {
  const ownEnding = ENDINGS[extension].exec(fileName)?.[0];
  // Pickers call a HEIC photo a JPEG. An envelope is rightly named after its content: "policy.pdf.p7m".
  const wrongEndings = extension === "p7m" ? [] : Object.values(ENDINGS);
  const ending =
    ownEnding ?? wrongEndings.map((pattern) => pattern.exec(fileName)?.[0]).find(Boolean);
  const stem = makeSafe(ending ? fileName.slice(0, -ending.length) : fileName);
  return `${stem || "attachment"}${ownEnding ?? `.${extension}`}`;
}
