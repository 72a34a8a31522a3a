import { addMissing, type IsChosen } from "@/domain/add-missing";
import { syncFileList } from "@/domain/edits";
import { getFileRefs, getFilesByKey, relocateFiles } from "@/domain/file-owners";
import { getFileExtension } from "@/domain/file-type";
import { findMissing, type MissingGroup, type MissingItem } from "@/domain/find-missing";
import { findCopies, mendFiles } from "@/domain/mend-files";
import { findReplacedPhotos } from "@/domain/replaced-photos";
import { logError } from "@/lib/errors";
import type { FileExtension } from "@/registry/file-types";
import type { Household } from "@/schema/current";
import { checkFile } from "@/services/backup/checked-read";
import { CancelledError, trackProgress, type Job } from "@/services/backup/job";
import type { RecordSource } from "@/services/backup/record-source";
import type { NewPath } from "@/services/backup/stage-backup";
import { checkEdit } from "@/storage/check-edit";
import { newFilePath } from "@/storage/file-store";

import type { ArchivePrompts } from "./backup-archive";
import { requireSnapshot, selectHousehold, type StoreDeps } from "./state";

export interface MissingOffer {
  groups: MissingGroup[];
  /** The phone's missing or damaged files of which there is a copy. It reads all that have one. */
  findDamaged(signal: Job["signal"]): Promise<MissingItem[]>;
  /** Throws if adding these would pass a limit. */
  checkFits(items: readonly MissingItem[]): void;
}

export interface AddMissingPrompts extends ArchivePrompts {
  /** Gives no items if the owner backs out. */
  chooseMissing(offer: MissingOffer): Promise<readonly MissingItem[]>;
}

const merge = (present: Household, source: Household, isChosen?: IsChosen): Household =>
  addMissing(mendFiles(present, source), source, isChosen);

const getKeys = (items: readonly MissingItem[]): Set<string> =>
  new Set(items.map(({ key }) => key));

/** Throws as `commitMissing` would if the result passed a limit, and writes nothing. */
export function checkMissingFits(present: Household, source: Household, isChosen?: IsChosen): void {
  checkEdit(present, syncFileList(merge(present, source, isChosen), source.files), false);
}

/** Adds, in one commit, what `source` has and the phone lacks. Its files must lie in the live set. */
export function commitMissing(
  { repository }: Pick<StoreDeps, "repository">,
  source: Household,
  isChosen?: IsChosen,
): Promise<void> {
  return repository.edit((present) => merge(present, source, isChosen), { newFiles: source.files });
}

/** What to merge. `staged` holds only the chosen files, so each of its documents is wanted. */
function getAddition(
  { device, state }: StoreDeps,
  staged: Household,
  keys: ReadonlySet<string>,
): [Household, IsChosen] {
  const photos = findReplacedPhotos(selectHousehold(state.getState()), staged);
  const documents = [
    ...staged.documents,
    ...photos.map((photo) => ({ id: device.newId(), ...photo })),
  ];
  return [{ ...staged, documents }, (key) => keys.has(key) || key.startsWith("documents/")];
}

function createOffer(deps: StoreDeps, source: Household): MissingOffer {
  const { device, state } = deps;
  const { household: present, dataSet } = requireSnapshot(state.getState());
  return {
    groups: findMissing(present, source),
    async findDamaged(signal) {
      const advance = trackProgress(device.clock, { signal, onProgress() {} }, 0);
      const [own, copies] = [getFilesByKey(present), findCopies(present, source)];
      const damaged: MissingItem[] = [];
      for (const { key, label } of getFileRefs(present)) {
        const file = copies.has(key) && own.get(key);
        const cause = file && (await checkFile(device.disk.documents, file, advance));
        if (cause)
          damaged.push({ key, kind: "file", label, detail: `Yours is ${cause}`, needs: [] });
      }
      return damaged;
    },
    checkFits(items) {
      const keys = getKeys(items);
      const places = [...getFilesByKey(source)]
        .filter(([key]) => keys.has(key))
        .map(([key, file]) => {
          const path = newFilePath(
            dataSet,
            device.newId(),
            getFileExtension(file.path) as FileExtension,
          );
          return [key, { ...file, path }] as const;
        });
      const asStored = relocateFiles(source, new Map(places));
      checkMissingFits(selectHousehold(state.getState()), ...getAddition(deps, asStored, keys));
    },
  };
}

/** Lets the owner choose among what the phone lacks, and gives what was added. Backing out rejects with CancelledError. */
export async function addMissingFrom(
  deps: StoreDeps,
  source: RecordSource,
  { chooseMissing, withProgress, acceptProblems }: AddMissingPrompts,
): Promise<MissingItem[]> {
  const { device, repository, state, fileQueue } = deps;
  const offer = createOffer(deps, source.household);
  const chosen = await chooseMissing(offer);
  if (chosen.length === 0) throw new CancelledError();
  offer.checkFits(chosen);

  const keys = getKeys(chosen);
  const written: string[] = [];
  const newPath: NewPath = (extension) => {
    const path = newFilePath(requireSnapshot(state.getState()).dataSet, device.newId(), extension);
    written.push(path);
    return path;
  };
  try {
    const { household, problems } = await withProgress("Copying the files", (job) =>
      fileQueue(() => source.stage(keys, newPath, job)),
    );
    if (problems.length > 0 && !(await acceptProblems(problems))) throw new CancelledError();
    const commit = (): Promise<void> => commitMissing(deps, ...getAddition(deps, household, keys));
    await withProgress("Adding", commit, false);
    const staged = getFilesByKey(household);
    return chosen.filter(({ key, kind }) => kind !== "file" || staged.has(key));
  } finally {
    await repository
      .abandon(written)
      .catch((error: unknown) => logError("Clearing up after adding", error));
  }
}
