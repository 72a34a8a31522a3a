import { logError, UserFacingError } from "@/lib/errors";
import { createSerialQueue, type SerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { STORE_VERSION } from "@/schema/current";

import { collectLeftovers } from "./earlier-data";
import { createFileCleaner } from "./file-cleaner";
import { newDataSetName } from "./file-store";
import { mapDiskFullError } from "./free-space";
import { encodeSnapshot, type SavedSnapshot, type Snapshot, type Unreadable } from "./snapshot";
import { ensureSpare, listSpares, readNewestSpare, removeOutdatedSpares } from "./spare-copies";
import { createStoredValue, RECORDS_KEY } from "./stored-value";

type NextSnapshot = Omit<Snapshot, "commit" | "savedAt">;

/** How a snapshot is loaded, committed and copied. The repository decides what is in it. */
interface SnapshotStore {
  /** Runs a task alone, across browser tabs too. Every call that touches storage needs it. */
  withLock: SerialQueue;
  load(): Promise<Unreadable | "fresh install" | "loaded">;
  /** Null until the data is loaded. */
  get(): Snapshot | null;
  subscribe(listener: (snapshot: Snapshot) => void): void;
  /** `newPaths` are the files or the data set that this commit begins to name. */
  commit(next: NextSnapshot, newPaths?: readonly string[]): Promise<void>;
  /** Rejects unless the present snapshot has a spare copy that reads back. */
  requireSpare(): Promise<void>;
  /** The paths held by name, and those of a failed commit that may have taken effect after all. */
  getProtectedPaths(): Promise<string[]>;
  /** Delays deleting these dropped files, or all, until the function that it gives is called. */
  holdFiles(paths?: ReadonlySet<string>): () => void;
}

export function createSnapshotStore(device: Device): SnapshotStore {
  const { clock, disk, otherTabs } = device;
  const { documents } = disk;
  const storedValue = createStoredValue(device);
  const cleaner = createFileCleaner(documents);
  const queue = createSerialQueue();
  const listeners: ((snapshot: Snapshot) => void)[] = [];
  let current: SavedSnapshot | null = null;
  let inDoubt: string[] = [];
  let needsCleanup = false;
  /** Whether the stored value is of an older version, or older than its spare copy. */
  let isValueOutdated = false;

  function publish(saved: SavedSnapshot): void {
    current = saved;
    for (const listener of listeners) listener(saved.snapshot);
  }

  async function catchUpWithOtherTabs(): Promise<void> {
    if (!current) return;
    const found = (await storedValue.hasChanged()) ? await storedValue.read() : current;
    if (found === "fresh install" || "cause" in found) {
      throw new UserFacingError("The stored data changed outside this tab. Reload the page.");
    }
    // A tab sees another's localStorage write late, but its spare copy as soon as the lock is free.
    const known = found.snapshot.commit > current.snapshot.commit ? found : current;
    const newest = (await readNewestSpare(documents, known.snapshot.commit)) ?? known;
    if (newest !== current) publish(newest);
  }

  async function requireSpare(): Promise<void> {
    const saved = current;
    if (saved) await mapDiskFullError(disk, () => ensureSpare(documents, saved));
  }

  async function commit(next: NextSnapshot, newPaths: readonly string[] = []): Promise<void> {
    const before = current;
    // An older version's value stays on disk, as its spare copy, until the new one has read back.
    if (before && before.version < STORE_VERSION) await requireSpare();
    const last = before?.snapshot.commit ?? (await listSpares(documents))[0] ?? 0;
    const snapshot = { ...next, commit: last + 1, savedAt: new Date(clock.now()).toISOString() };
    const text = encodeSnapshot(snapshot);
    try {
      await (before ? storedValue.replace(text) : storedValue.create(text));
    } catch (error) {
      inDoubt = (await storedValue.rollBack()) ? [] : [...inDoubt, ...newPaths];
      throw error;
    }
    inDoubt = [];
    isValueOutdated = false;
    needsCleanup = true;
    if (before) cleaner.noteDropped(before.snapshot, snapshot);
    publish({ snapshot, text, version: STORE_VERSION });
  }

  /** Whatever fails here is done again after the next commit or launch. */
  async function cleanUp(snapshot: Snapshot): Promise<void> {
    await clock.pause();
    // Deleting comes first, since on a full disk it makes the room for the spare copy.
    await cleaner.flush(inDoubt);
    await requireSpare();
    if (snapshot.hasLeftovers) {
      const earlier = await collectLeftovers(device, snapshot, newDataSetName(device.newId()));
      await commit({ ...snapshot, earlier, hasLeftovers: false });
    } else if (isValueOutdated) await commit(snapshot);
    else await removeOutdatedSpares(documents, snapshot);
  }

  // The caller has its answer as soon as its task is done. The lock is held through the cleanup.
  const withLock: SerialQueue = (task) =>
    new Promise((resolve, reject) => {
      async function run(): Promise<void> {
        if (otherTabs) await catchUpWithOtherTabs();
        await task().then(resolve, reject);
        while (needsCleanup && current) {
          needsCleanup = false;
          await cleanUp(current.snapshot).catch((error: unknown) => logError("Cleaning up", error));
        }
      }
      queue(() => otherTabs?.exclusively(run) ?? run()).catch(reject);
    });

  const runCleanup = (): void =>
    void withLock(async () => undefined).catch((error: unknown) => logError("Catching up", error));

  otherTabs?.onWrite((key) => key === RECORDS_KEY && runCleanup());

  return {
    withLock,
    commit,
    requireSpare,
    get: () => current?.snapshot ?? null,
    subscribe: (listener) => void listeners.push(listener),
    async load() {
      const found = await storedValue.read();
      if (found === "fresh install" || "cause" in found) return found;
      // A spare copy is written only after its commit, so a newer one means that the system
      // rolled the value back, as it can after a power cut.
      const newer = await readNewestSpare(documents, found.snapshot.commit);
      isValueOutdated = newer !== null || found.version < STORE_VERSION;
      needsCleanup = true;
      publish(newer ?? found);
      return "loaded";
    },
    async getProtectedPaths() {
      if (inDoubt.length > 0 && (await storedValue.rollBack())) inDoubt = [];
      return [...inDoubt, ...cleaner.getHeldPaths()];
    },
    holdFiles(paths) {
      const release = cleaner.hold(paths);
      return () => {
        release();
        needsCleanup = true;
        runCleanup();
      };
    },
  };
}
