import { useRef, useState } from "react";

import { useAppStore } from "@/hooks/use-store";
import type { FormDraft } from "@/schema/device-state";
import type { ImportedFile } from "@/services/attachments/import-file";

import { useFilePicker, type FilePicker } from "./use-file-picker";

export interface FormFiles extends FilePicker {
  /** Copied into app storage for this form, and deleted again unless it is saved. */
  picked: readonly ImportedFile[];
  /** Those of them that the owner has not removed again. */
  added: readonly ImportedFile[];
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
  const { files } = useAppStore();
  const [picked, setPicked] = useState<readonly ImportedFile[]>(draft?.files ?? []);
  const [removedPaths, setRemovedPaths] = useState<readonly string[]>([]);
  const added = picked.filter(({ file }) => !removedPaths.includes(file.path));
  const everPicked = useRef([...picked]);
  const isPhoto = holds === "one photo";

  const { pick } = useFilePicker({
    draft,
    getDraft: () => ({ ...describeForm(), files: added }),
    use: isPhoto ? "photo" : "attachment",
    room: isPhoto ? 1 : holds - added.length,
    onImported(imported) {
      everPicked.current.push(...imported);
      setPicked((earlier) => (isPhoto ? imported : [...earlier, ...imported]));
    },
    onClose() {
      const paths = everPicked.current.map(({ file }) => file.path);
      if (paths.length > 0) void files.abandonFiles(paths);
    },
  });

  return {
    picked,
    added,
    pick,
    setRemoved: (path, isRemoved) =>
      setRemovedPaths((paths) =>
        isRemoved ? [...paths, path] : paths.filter((other) => other !== path),
      ),
  };
}
