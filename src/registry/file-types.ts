export const FILE_TYPES = {
  jpg: { kind: "image", mimeType: "image/jpeg" },
  png: { kind: "image", mimeType: "image/png" },
  heic: { kind: "image", mimeType: "image/heic" },
  pdf: { kind: "pdf", mimeType: "application/pdf" },
} as const;

export type FileExtension = keyof typeof FILE_TYPES;
export type FileKind = (typeof FILE_TYPES)[FileExtension]["kind"];
