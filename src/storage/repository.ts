import { syncFileList } from "@/domain/edits";
import { EMPTY_HOUSEHOLD, findIntegrityError } from "@/domain/household";
import { logError, UserFacingError } from "@/lib/errors";
import { createSerialQueue, type SerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { LIMITS } from "@/registry/limits";

import { mapDiskFullError } from "./free-space";
import { foldersOf, removeDropped, removeUnnamed } from "./leftovers";
import type { Repository } from "./repository.types";
import { encodeSnapshot, recordBytes, type Snapshot } from "./snapshot";
import {
  ensureSpare,
  listSpares,
  newestWholeSpare,
  readSpare,
  removeOutdatedSpares,
} from "./spare-copies";
import { createStoredValue, RECORDS_KEY, StoreFullError, type Stored } from "./stored-value";
import { afterEdit, afterRestore, afterUndo, startedWith, type Content } from "./transitions";

export function createRepository(device: Device): Repository {
  const { clock, disk, otherTabs } = device;
  const { documents } = disk;
  const storedValue = createStoredValue(device);
  const queue = createSerialQueue();
  const listeners: ((snapshot: Snapshot) => void)[] = [];
  /** Named by a commit that reported failure. The next launch sees whether it took effect. */
  const inDoubt = new Set<string>();
  let current: Stored | null = null;

  const now = (): string => new Date(clock.now()).toISOString();
  const newFolder = (): string => `data-${device.newId().slice(0, 8)}`;

  function publish(snapshot: Snapshot, text: string): void {
    current = { snapshot, text };
    for (const listener of listeners) listener(snapshot);
  }

  function loaded(): Stored {
    if (!current) throw new Error("The data is not loaded.");
    return current;
  }

  async function adoptOtherTabsChanges(): Promise<void> {
    if (!current || (await device.keyValue.read(RECORDS_KEY)) === current.text) return;
    const found = await storedValue.read();
    if (found === "fresh install" || "cause" in found) {
      throw new UserFacingError("The stored data changed outside this tab. Reload the page.");
    }
    publish(found.snapshot, found.text);
  }

  const withLock: SerialQueue = (task) =>
    queue(() => otherTabs?.exclusively(() => adoptOtherTabsChanges().then(task)) ?? task());

  /** Runs after the caller has its answer. Whatever fails here is done again at the next launch. */
  function queueUpkeep(before: Snapshot | null): void {
    const after = loaded().snapshot;
    withLock(async () => {
      await clock.pause();
      // Dropping files comes first, since on a full disk it makes the room for the spare copy.
      if (before) await removeDropped(documents, before, after);
      const { snapshot, text } = loaded();
      await ensureSpare(documents, snapshot.commit, text);
      await removeOutdatedSpares(documents, snapshot);
    }).catch((error: unknown) => logError("Tidying storage", error));
  }

  async function commit(content: Content, newPaths: readonly string[] = []): Promise<void> {
    const before = current;
    const number = (before?.snapshot.commit ?? (await listSpares(documents))[0] ?? 0) + 1;
    const isRecovery = !before && content.recoveredAt !== null;
    const recoveredAt = isRecovery ? number : content.recoveredAt;
    const snapshot: Snapshot = { ...content, commit: number, savedAt: now(), recoveredAt };
    const text = encodeSnapshot(snapshot);
    try {
      await (before ? storedValue.replace(text) : storedValue.establish(text));
    } catch (error) {
      for (const path of newPaths) inDoubt.add(path);
      throw error;
    }
    publish(snapshot, text);
    queueUpkeep(before?.snapshot ?? null);
  }

  const emptyContent = (): Content =>
    startedWith({
      folder: newFolder(),
      household: EMPTY_HOUSEHOLD,
      revision: device.newId(),
      changedAt: now(),
    });

  const endingRecovery = (content: Content): Content => ({ ...content, recoveredAt: 0 });

  /** The spare copy is all that an undo has of the records. */
  async function secureForUndo(): Promise<Snapshot> {
    const { snapshot, text } = loaded();
    await mapDiskFullError(disk, () => ensureSpare(documents, snapshot.commit, text));
    return snapshot;
  }

  otherTabs?.onWrite((key) => {
    if (key !== RECORDS_KEY) return;
    queue(adoptOtherTabsChanges).catch((error: unknown) => logError("Following a tab", error));
  });

  return {
    newFolder,
    onLoad: (listener) => void listeners.push(listener),
    settled: () => queue(async () => undefined).then(() => queue(async () => undefined)),

    open: () =>
      withLock(async () => {
        const found = await storedValue.read();
        if (found === "fresh install") return commit(emptyContent()).then(() => null);
        if ("cause" in found) return { ...found, spare: await newestWholeSpare(documents) };
        // A spare copy is written only after its commit, so a newer one means that the system
        // rolled the value back, as it can after a power cut.
        const newer = await newestWholeSpare(documents, found.snapshot.commit);
        const text = newer ? encodeSnapshot(newer) : found.text;
        if (newer) await storedValue.replace(text);
        publish(newer ?? found.snapshot, text);
        queueUpkeep(null);
        return null;
      }),

    edit: (change, newFiles = []) =>
      withLock(async () => {
        const { snapshot } = loaded();
        const usable = newFiles.filter((file) => file.path.startsWith(`${snapshot.folder}/`));
        const household = syncFileList(change(snapshot.household), usable);
        const integrityError = findIntegrityError(household);
        if (integrityError) throw new UserFacingError(integrityError);
        const bytes = recordBytes(household);
        if (bytes > LIMITS.storeBytes && bytes > recordBytes(snapshot.household)) {
          throw new StoreFullError();
        }
        const paths = usable.map((file) => file.path);
        await commit(afterEdit(snapshot, household, device.newId(), now()), paths);
      }),

    restore: (staged) =>
      withLock(async () => {
        // During a recovery, the spare copy stands for the data that the restore replaces.
        const present = current ? await secureForUndo() : await newestWholeSpare(documents);
        const restored = present ? afterRestore(present, staged) : startedWith(staged);
        const content = current ? restored : endingRecovery(restored);
        await commit(content, [staged.folder]);
      }),

    undoRestore: () =>
      withLock(async () => {
        const snapshot = await secureForUndo();
        const earlier = snapshot.undo && (await readSpare(documents, snapshot.undo.commit));
        if (!earlier)
          throw new UserFacingError("The earlier data cannot be read. Nothing has changed.");
        await commit(afterUndo(snapshot, earlier));
      }),

    discardUndo: () => withLock(() => commit({ ...loaded().snapshot, undo: null })),

    recoverWith: (spare) =>
      withLock(async () => {
        if (!current) await commit(endingRecovery(spare ?? emptyContent()));
      }),

    discardFilesFromBeforeRecovery: () =>
      withLock(() => commit({ ...loaded().snapshot, recoveredAt: null })),

    abandon: (paths) =>
      withLock(async () => {
        const saved = new Set(current?.snapshot.household.files.map((file) => file.path));
        const savedFolders = current ? foldersOf(current.snapshot) : [];
        for (const path of paths) {
          const isSaved = saved.has(path) || savedFolders.includes(path);
          if (!isSaved && !inDoubt.has(path)) await documents.remove(path);
        }
      }),

    sweep: (spared) =>
      withLock(async () => {
        // Another tab may have a form or a restore open.
        if (await otherTabs?.anyOpen()) return;
        await removeUnnamed(documents, loaded().snapshot, [...spared, ...inDoubt]);
      }),
  };
}
