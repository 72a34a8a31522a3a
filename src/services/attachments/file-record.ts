import type { Device } from "@/platform/platform.types";
import type { Attachment } from "@/schema/current";

import type { ImportedFile } from "./import-file";

/** What an attachment and a document both record about a newly imported file. */
export function toFileRecord(
  { newId, clock }: Device,
  { kind, fileName, file }: ImportedFile,
): Omit<Attachment, "deadlineId"> {
  return {
    id: newId(),
    kind,
    fileName,
    filePath: file.path,
    sizeBytes: file.size,
    addedAt: new Date(clock.now()).toISOString(),
  };
}
