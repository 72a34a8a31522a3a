import { useEffect, useEffectEvent, useRef } from "react";

import { showAlert } from "@/components/ui/dialog";
import { withOverlaysHidden } from "@/components/ui/overlay-host";
import { withProgress } from "@/components/ui/progress-dialog";
import { useAppStore } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/errors";
import { pluralize } from "@/lib/format";
import type { FormDraft } from "@/schema/device-state";
import type { ImportedFile } from "@/services/attachments/import-file";
import type { FileUse, PickSource } from "@/store/file-actions";

export interface FilePicker {
  pick(source: PickSource): Promise<void>;
}

interface FilePickerOptions {
  /** The draft that this screen resumes, if Android closed the app behind a picker. */
  draft: FormDraft | null;
  getDraft(): FormDraft;
  use: FileUse;
  room: number;
  onImported(files: readonly ImportedFile[]): Promise<void> | void;
  /** The screen is gone, and no later one takes over its files. */
  onClose?(): void;
}

const NOTHING_ADDED = "Nothing was added";
const PICK_WAS_LOST = "The system closed the app while the picker was open. Choose the file again.";

/** Picks and imports files. Whatever is left out is reported in a dialog, where it cannot be missed. */
export function useFilePicker(options: FilePickerOptions): FilePicker {
  const { draft, getDraft, use, room, onImported, onClose } = options;
  const { files } = useAppStore();
  const isPicking = useRef(false);
  // Android can rebuild the screens behind a picker. The draft and its files then belong to the next screen.
  const isHandedOn = useRef(false);

  /** Gives the title and text of what the owner must be told, if anything. */
  async function pickAndImport(source: PickSource): Promise<[string, string] | null> {
    if (files.needsDrafts) await files.saveDraft(getDraft());
    const picked = await withOverlaysHidden(() => files.pickFiles(source, room));
    if (isHandedOn.current) return null;
    if (picked.length === 0) {
      return source === "interrupted" && files.needsDrafts ? [NOTHING_ADDED, PICK_WAS_LOST] : null;
    }
    const { imported, errors } = await withProgress(
      "Adding files",
      async ({ onProgress }) => {
        const result = await files.importFiles(picked, room, use, onProgress);
        if (result.imported.length > 0) await onImported(result.imported);
        return result;
      },
      false,
    );
    if (errors.length === 0) return null;
    const title =
      imported.length > 0 ? `${pluralize(errors.length, "file")} left out` : NOTHING_ADDED;
    return [title, errors.join("\n\n")];
  }

  async function pick(source: PickSource): Promise<void> {
    isPicking.current = true;
    const problem = await pickAndImport(source).catch((error: unknown): [string, string] => [
      NOTHING_ADDED,
      getErrorMessage(error),
    ]);
    isPicking.current = false;
    if (isHandedOn.current) return;
    if (problem) void showAlert(...problem);
    if (files.needsDrafts) await files.saveDraft(null);
  }

  const resume = useEffectEvent(() => draft && pick("interrupted"));
  const close = useEffectEvent(() => {
    isHandedOn.current = isPicking.current && files.needsDrafts;
    if (!isHandedOn.current) onClose?.();
  });
  useEffect(() => {
    void resume();
    return () => close();
  }, []);

  return { pick };
}
