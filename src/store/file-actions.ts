import { renameFile, type AttachedFile } from "@/domain/documents";
import { getErrorMessage, logError } from "@/lib/errors";
import type { PickedFile, Volume } from "@/platform/disk.types";
import { LIMITS } from "@/registry/limits";
import type { Vehicle } from "@/schema/current";
import type { FormDraft } from "@/schema/device-state";
import { toFileRecord } from "@/services/attachments/file-record";
import { importFile, type ImportedFile } from "@/services/attachments/import-file";
import { shareAttachment } from "@/services/share-file";
import { exportSheet } from "@/services/sheet/export-sheet";

import { requireSnapshot, selectHousehold, type StoreDeps } from "./state";

/** "interrupted" asks for what was picked while Android had closed the app. */
export type PickSource = "camera" | "library" | "files" | "interrupted";

/** What a picked file is to become. */
export type FileUse = "attachment" | "document" | "photo";

const NO_ROOM: Record<FileUse, string> = {
  attachment: `A deadline holds at most ${LIMITS.filesPerRecord} attachments.`,
  document: `A vehicle holds at most ${LIMITS.filesPerRecord} documents.`,
  photo: "A vehicle has one photo.",
};

interface ImportResult {
  imported: ImportedFile[];
  /** One sentence or two for each file that was left out, naming it and the cause. */
  errors: string[];
}

export interface FileActions {
  /** Whether the system may close the app behind a picker, so that a form must leave a draft. */
  needsDrafts: boolean;
  saveDraft(draft: FormDraft | null): Promise<void>;
  /** Gives no files if the owner cancels. */
  pickFiles(source: PickSource, limit: number): Promise<PickedFile[]>;
  /** Copies up to `room` picked files into app storage, to be saved with a record. */
  importFiles(
    picked: readonly PickedFile[],
    room: number,
    use?: FileUse,
    onProgress?: (fraction: number) => void,
  ): Promise<ImportResult>;
  /** Deletes those of these imported files that were not saved. */
  abandonFiles(paths: readonly string[]): Promise<void>;
  /** If the save fails, the imported files are deleted again. */
  addDocuments(vehicleId: string, imported: readonly ImportedFile[]): Promise<void>;
  removeDocument(id: string): Promise<void>;
  /** For an attachment or a document. The stored file stays as it is. */
  renameFile(id: string, fileName: string): Promise<void>;
  /** Null if the file is missing or cannot be reached. */
  getFileUri: Volume["getUri"];
  shareFile(file: AttachedFile): Promise<void>;
  exportSheet(vehicle: Vehicle): Promise<{ isPhotoLeftOut: boolean }>;
}

export function createFileActions({
  device,
  repository,
  deviceState,
  state,
  fileQueue,
}: StoreDeps): FileActions {
  const { pickers } = device;
  const sources: Record<PickSource, (limit: number) => Promise<PickedFile[]>> = {
    camera: () => pickers.takePhoto(),
    library: (limit) => pickers.pickImages(limit),
    files: (limit) => pickers.pickDocuments(limit),
    interrupted: () => pickers.takeInterruptedPick(),
  };

  const abandonFiles: FileActions["abandonFiles"] = (paths) =>
    repository.abandon(paths).catch((error: unknown) => logError("Deleting files", error));

  return {
    needsDrafts: pickers.mayCloseApp,
    saveDraft: (draft) => deviceState.saveQuietly({ draft }),
    pickFiles: (source, limit) => sources[source](limit),

    async importFiles(picked, room, use = "attachment", onProgress) {
      const { dataSet } = requireSnapshot(state.getState());
      const only = use === "photo" ? "image" : undefined;
      const result: ImportResult = { imported: [], errors: [] };
      for (const [index, file] of picked.entries()) {
        onProgress?.(index / picked.length);
        const refuse = (cause: string): number =>
          result.errors.push(
            `${file.name ? `“${file.name}”` : "The photo"} was not added. ${cause}`,
          );
        if (result.imported.length >= room) {
          refuse(NO_ROOM[use]);
          continue;
        }
        try {
          result.imported.push(await fileQueue(() => importFile(device, file, dataSet, only)));
        } catch (error) {
          refuse(getErrorMessage(error));
        }
      }
      return result;
    },
    abandonFiles,

    async addDocuments(vehicleId, imported) {
      const added = imported.map((file) => ({ ...toFileRecord(device, file), vehicleId }));
      const newFiles = imported.map(({ file }) => file);
      try {
        await repository.edit(
          (household) => ({ ...household, documents: [...household.documents, ...added] }),
          { newFiles },
        );
      } catch (error) {
        await abandonFiles(newFiles.map(({ path }) => path));
        throw error;
      }
    },
    removeDocument: (id) =>
      repository.edit((household) => ({
        ...household,
        documents: household.documents.filter((document) => document.id !== id),
      })),
    renameFile: (id, fileName) =>
      repository.edit((household) => renameFile(household, id, fileName)),

    getFileUri: (path) =>
      device.disk.documents.getUri(path).catch((error: unknown) => {
        logError(`Finding ${path}`, error);
        return null;
      }),
    shareFile: (file) => shareAttachment(device, file),
    exportSheet: (vehicle) =>
      exportSheet(device, selectHousehold(state.getState()), vehicle, state.getState().today),
  };
}
