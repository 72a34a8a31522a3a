import { useEffect, useEffectEvent, useRef, useState } from "react";

import { withProgress } from "@/components/ui/progress-dialog";
import { useAppStore } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";
import type { ImportedFile } from "@/services/attachments/import-file";
import type { FormDraft } from "@/storage/device-state";

type PickSource = "camera" | "library" | "files";

export interface FormFiles {
  /** Copied into app storage for this form, and deleted again unless it is saved. */
  picked: readonly ImportedFile[];
  /** Those of them that the owner has not removed again. */
  added: readonly ImportedFile[];
  /** Why files of the last pick were left out. */
  errors: readonly string[];
  pick(source: PickSource): Promise<void>;
  setRemoved(path: string, isRemoved: boolean): void;
}

interface FormFilesOptions {
  /** The draft that this form resumes, if Android closed the app behind a picker. */
  draft: FormDraft | null;
  describeForm(): Omit<FormDraft, "files">;
  /** How many files the form can add. A new photo replaces the last. */
  holds: number | "one photo";
}

export function useFormFiles({ draft, describeForm, holds }: FormFilesOptions): FormFiles {
  const {
    device: { pickers },
    files,
    deviceState,
  } = useAppStore();
  const [picked, setPicked] = useState<readonly ImportedFile[]>(draft?.files ?? []);
  const [removedPaths, setRemovedPaths] = useState<readonly string[]>([]);
  const added = picked.filter(({ file }) => !removedPaths.includes(file.path));
  const [errors, setErrors] = useState<readonly string[]>([]);
  const everAdded = useRef(added.map(({ file }) => file.path));
  const isPicking = useRef(false);
  // Android can rebuild the screens behind a picker. The draft and its files then belong to the next form.
  const isHandedOn = useRef(false);
  const replaces = holds === "one photo";
  const room = replaces ? 1 : holds - added.length;

  async function take(pick: () => Promise<PickedFile[]>): Promise<void> {
    isPicking.current = true;
    try {
      if (pickers.mayCloseApp)
        await deviceState.update({ draft: { ...describeForm(), files: [...added] } });
      const chosen = await pick();
      if (chosen.length === 0 || isHandedOn.current) return;
      const result = await withProgress(
        "Adding files",
        (job) => files.importFiles(chosen, room, replaces ? "image" : undefined, job.onProgress),
        false,
      );
      everAdded.current.push(...result.imported.map(({ file }) => file.path));
      setPicked((earlier) =>
        replaces && result.imported.length > 0 ? result.imported : [...earlier, ...result.imported],
      );
      setErrors(result.errors);
    } catch (error) {
      setErrors([getErrorMessage(error)]);
    } finally {
      isPicking.current = false;
      if (pickers.mayCloseApp && !isHandedOn.current) await deviceState.update({ draft: null });
    }
  }

  const resume = useEffectEvent(() => draft && take(pickers.takeInterruptedPick));
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- state is set once the picker answers
    void resume();
    const paths = everAdded.current;
    return () => {
      isHandedOn.current = isPicking.current && pickers.mayCloseApp;
      if (!isHandedOn.current && paths.length > 0) void files.abandonFiles(paths);
    };
  }, [files, pickers]);

  const sources: Record<PickSource, () => Promise<PickedFile[]>> = {
    camera: pickers.takePhoto,
    library: () => pickers.pickImages(room),
    files: () => pickers.pickDocuments(room),
  };
  return {
    picked,
    added,
    errors,
    pick: (source) => take(sources[source]),
    setRemoved: (path, isRemoved) =>
      setRemovedPaths((paths) =>
        isRemoved ? [...paths, path] : paths.filter((other) => other !== path),
      ),
  };
}
