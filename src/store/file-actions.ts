import { getErrorMessage, logError } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";
import type { FileKind } from "@/registry/file-types";
import { LIMITS } from "@/registry/limits";
import { importFile, type ImportedFile } from "@/services/attachments/import-file";

import { requireSnapshot, type StoreDeps } from "./state";

interface ImportResult {
  imported: ImportedFile[];
  /** One sentence or two for each file that was left out, naming it and the cause. */
  errors: string[];
}

export interface FileActions {
  /** Copies up to `room` picked files into app storage, to be saved with a form. */
  importFiles(
    picked: readonly PickedFile[],
    room: number,
    only?: FileKind,
    onProgress?: (fraction: number) => void,
  ): Promise<ImportResult>;
  /** Deletes those of these imported files that were not saved. */
  abandonFiles(paths: readonly string[]): Promise<void>;
}

export function createFileActions({
  device,
  repository,
  state,
  fileQueue,
}: StoreDeps): FileActions {
  return {
    async importFiles(picked, room, only, onProgress) {
      const { folder } = requireSnapshot(state.getState());
      const result: ImportResult = { imported: [], errors: [] };
      for (const [index, file] of picked.entries()) {
        onProgress?.(index / picked.length);
        const refuse = (cause: string): number =>
          result.errors.push(
            `${file.name ? `“${file.name}”` : "The photo"} was not added. ${cause}`,
          );
        if (result.imported.length >= room) {
          refuse(`A deadline holds at most ${LIMITS.filesPerRecord} attachments.`);
          continue;
        }
        try {
          result.imported.push(await fileQueue(() => importFile(device, file, folder, only)));
        } catch (error) {
          refuse(getErrorMessage(error));
        }
      }
      return result;
    },
    abandonFiles: (paths) =>
      repository.abandon(paths).catch((error: unknown) => logError("Deleting files", error)),
  };
}
