import { File } from "./file-system";
import { CACHE, phone } from "./phone";

export const sharing = {
  /** It takes only local files, and resolves alike whether the owner saves or cancels. */
  async shareAsync(uri: string, { mimeType }) {
    if (!uri.startsWith("file:") || !phone.files.has(uri))
      throw new Error("Only local file URLs are supported.");
    phone.shared.push({ uri, mimeType, bytes: phone.files.get(uri) });
  },
};

export const print = {
  /** The "PDF" holds the page's HTML, under a name that means nothing. */
  async printToFileAsync({ html, ...options }) {
    phone.printed.push(options);
    if (phone.isPrinterStuck) await new Promise(() => {});
    const file = new File(CACHE, "Print", `${phone.printed.length}.pdf`);
    file.create({ intermediates: true });
    file.write(`%PDF-1.4\n${html}`);
    return { uri: file.uri };
  },
};

/** The static functions of expo-image's `Image`. */
export const imageLoader = {
  async loadAsync(uri: string, { maxWidth = Infinity } = {}) {
    const base64 = await new File(uri).base64();
    phone.imageDiskCache.push(uri);
    return { base64, width: Math.min(maxWidth, 8000) };
  },
  clearDiskCache: async () => void (phone.imageDiskCache = []),
};

export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate(source) {
      if (typeof source === "string" || source.width > 4000) throw new Error("OutOfMemoryError");
      const saveAsync = async ({ base64 }) => ({ base64: base64 ? source.base64 : undefined });
      return { resize: () => ({ renderAsync: async () => ({ saveAsync }) }) };
    },
  },
};
