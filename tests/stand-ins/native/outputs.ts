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
    const file = new File(CACHE, "Print", `${phone.printed.length}.pdf`);
    file.create({ intermediates: true });
    file.write(`%PDF-1.4\n${html}`);
    return { uri: file.uri };
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: () => ({
        async renderAsync() {
          const base64 = await new File(uri).base64();
          return {
            saveAsync: async (options) => ({ uri, base64: options.base64 ? base64 : undefined }),
          };
        },
      }),
    }),
  },
};
