import { difference } from "es-toolkit/array/difference";

import { syncFileList } from "@/domain/edits";
import { createBlankHousehold } from "@/domain/household";
import { revertChanges, type Change } from "@/domain/revert";
import { UserFacingError } from "@/lib/errors";
import type { Device } from "@/platform/platform.types";
import { LIMITS } from "@/registry/limits";
import type { Household } from "@/schema/current";

import { checkEdit } from "./check-edit";
import { isWorthKeeping, requireEarlier } from "./earlier-data";
import { getPathsInUse, listUnnamed } from "./file-cleaner";
import { newDataSetName } from "./file-store";
import type { EditOptions, Replacement, Repository, UndoableEdit } from "./repository.types";
import type { Snapshot } from "./snapshot";
import { createSnapshotStore } from "./snapshot-store";
import { readNewestSpare } from "./spare-copies";

const NEEDS_UPDATE = "The records were saved by a newer version. Update the app.";

interface SwitchOptions {
  isKept: boolean;
  /** Given by a restore, which can then be undone. */
  replacedBy?: string | null;
  hasLeftovers?: boolean;
}

export function createRepository(device: Device): Repository {
  const { documents } = device.disk;
  const store = createSnapshotStore(device);
  const { withLock } = store;
  const newDataSet = (): string => newDataSetName(device.newId());
  let onNextEdit: ((edit: UndoableEdit) => void) | null = null;

  const stampChange = (): Pick<Snapshot, "revision" | "changedAt"> => ({
    revision: device.newId(),
    changedAt: new Date(device.clock.now()).toISOString(),
  });

  const createBlank = (): Replacement => ({
    dataSet: newDataSet(),
    household: createBlankHousehold(device.getLocale().currency),
    ...stampChange(),
  });

  function requireLoaded(): Snapshot {
    const snapshot = store.get();
    if (!snapshot) throw new Error("The data is not loaded.");
    return snapshot;
  }

  async function commitEdit(
    change: (household: Household) => Household,
    { newFiles = [], mayUseReserve = false }: EditOptions = {},
  ): Promise<Change> {
    const before = requireLoaded();
    const usable = newFiles.filter((file) => file.path.startsWith(`${before.dataSet}/`));
    const household = syncFileList(change(before.household), usable);
    checkEdit(before.household, household, mayUseReserve);
    const paths = usable.map((file) => file.path);
    await store.commit({ ...before, household, ...stampChange() }, paths);
    return { before: before.household, after: household };
  }

  /** Called under the edit's own lock, before the cleanup can delete the files that it dropped. */
  function makeUndoable(change: Change): UndoableEdit {
    const droppedFiles = difference(change.before.files, change.after.files);
    const release = store.holdFiles(new Set(droppedFiles.map(({ path }) => path)));
    return { ...change, dataSet: requireLoaded().dataSet, droppedFiles, release };
  }

  /** Makes another set the live one, and keeps the present one unless dropping it loses nothing. */
  async function switchTo(
    next: Replacement,
    { isKept, replacedBy = null, hasLeftovers = false }: SwitchOptions,
  ): Promise<void> {
    const present = requireLoaded();
    const others = present.earlier.filter(({ dataSet }) => dataSet !== next.dataSet);
    const earlier = isKept
      ? [{ dataSet: present.dataSet, commits: [present.commit], replacedBy }, ...others]
      : others.map((set) => (set.replacedBy === present.dataSet ? { ...set, replacedBy } : set));
    if (earlier.length > LIMITS.earlierSets) {
      throw new UserFacingError("Discard some of the earlier data in Settings first.");
    }
    // The spare copy is all that an earlier set has of its records.
    if (isKept) await store.requireSpare();
    await store.commit({ ...next, earlier, hasLeftovers: hasLeftovers || present.hasLeftovers }, [
      next.dataSet,
    ]);
  }

  /** Before a recovery replaces anything: the data may open by now, or another tab may have recovered it. */
  const loadAgain = async (): ReturnType<typeof store.load> =>
    store.get() ? "loaded" : store.load();

  async function removeUnsaved(
    paths: readonly string[],
    keptPaths: readonly string[],
  ): Promise<void> {
    const snapshot = store.get();
    const inUse = snapshot ? getPathsInUse(snapshot) : [];
    const kept = new Set([...inUse, ...keptPaths, ...(await store.getProtectedPaths())]);
    for (const path of paths) {
      if (!kept.has(path)) await documents.remove(path);
    }
  }

  return {
    newDataSet,
    subscribe: store.subscribe,
    settled: () => withLock(async () => undefined),

    open: () =>
      withLock(async () => {
        const found = await store.load();
        if (typeof found === "object") {
          // An older spare copy would take the data set, and so the place, of a newer version's records.
          const spare = found.cause === "newer" ? null : await readNewestSpare(documents);
          return { ...found, spare: spare?.snapshot ?? null };
        }
        if (found === "fresh install") {
          await store.commit({ ...createBlank(), earlier: [], hasLeftovers: false });
        }
        return null;
      }),

    edit(change, options) {
      const onCommitted = onNextEdit;
      onNextEdit = null;
      return withLock(async () => {
        const made = await commitEdit(change, options);
        onCommitted?.(makeUndoable(made));
      });
    },

    withUndo(action, onCommitted) {
      onNextEdit = onCommitted;
      try {
        return action();
      } finally {
        // While the action waits, any edit could be another's.
        onNextEdit = null;
      }
    },

    revert(edits) {
      // The offer can end while this waits for the lock.
      const release = store.holdFiles();
      return withLock(async () => {
        const present = requireLoaded();
        if (edits.some(({ dataSet }) => dataSet !== present.dataSet)) {
          throw new UserFacingError("The data has been replaced since.");
        }
        const { household, isWhole } = revertChanges(present.household, edits);
        const newFiles = edits.flatMap(({ droppedFiles }) => droppedFiles);
        await commitEdit(() => household, { newFiles, mayUseReserve: true });
        return isWhole;
      }).finally(release);
    },

    restore: (staged) =>
      withLock(async () => {
        await loadAgain();
        const present = store.get();
        return present
          ? switchTo(staged, {
              isKept: isWorthKeeping(device, present.household, [staged.household]),
              replacedBy: staged.dataSet,
            })
          : store.commit({ ...staged, earlier: [], hasLeftovers: true }, [staged.dataSet]);
      }),

    bringBack: (dataSet) =>
      withLock(async () => {
        const present = requireLoaded();
        const { snapshot, isOlderCopy, needsNewerApp } = await requireEarlier(
          documents,
          present,
          dataSet,
        );
        if (needsNewerApp) throw new UserFacingError(NEEDS_UPDATE);
        // Its files are not verified, so equal records do not make the present files needless.
        const staying = present.household.files.length > 0 ? [] : [snapshot.household];
        const isKept = isWorthKeeping(device, present.household, staying);
        await switchTo(snapshot, { isKept, hasLeftovers: isOlderCopy });
      }),

    discard: (dataSet) =>
      withLock(() => {
        const present = requireLoaded();
        const earlier = present.earlier.filter((set) => set.dataSet !== dataSet);
        return store.commit({ ...present, earlier });
      }),

    recoverWith: (spare) =>
      withLock(async () => {
        const found = await loadAgain();
        if (found === "loaded") return;
        if (spare && found !== "fresh install" && found.cause === "newer") {
          throw new UserFacingError(NEEDS_UPDATE);
        }
        await store.commit({ earlier: [], ...(spare ?? createBlank()), hasLeftovers: true });
      }),

    async withFilesHeld(task) {
      const release = store.holdFiles();
      try {
        return await task(requireLoaded());
      } finally {
        release();
      }
    },

    abandon: (paths) => withLock(() => removeUnsaved(paths, [])),

    sweep: (keptPaths) =>
      withLock(async () => {
        const snapshot = requireLoaded();
        // Another tab may have a form or a restore open.
        if (snapshot.hasLeftovers || (await device.otherTabs?.anyOpen())) return;
        const { dataSets, files } = await listUnnamed(documents, snapshot);
        await removeUnsaved([...dataSets, ...files], keptPaths);
      }),
  };
}
