import type { Household } from "@/domain/household";
import type { StoredFile } from "@/domain/records";

import type { Snapshot, Unreadable } from "./snapshot";
import type { Dataset } from "./transitions";

export interface Recovery extends Unreadable {
  /** The newest whole spare copy. */
  spare: Snapshot | null;
}

/**
 * Every change runs in one queue, and listeners hear of it only once it is committed,
 * so a failed write changes nothing.
 */
export interface Repository {
  /** Gives null once the data is loaded. Otherwise nothing is written until the owner chooses. */
  open(): Promise<Recovery | null>;
  onLoad(listener: (snapshot: Snapshot) => void): void;
  /** `newFiles` are the files, already written, that the edit begins to name. */
  edit(
    change: (household: Household) => Household,
    newFiles?: readonly StoredFile[],
  ): Promise<void>;
  /** A name for a folder in which to stage a restore. */
  newFolder(): string;
  /** Commits a staged restore, from the recovery screen too. */
  restore(staged: Dataset): Promise<void>;
  undoRestore(): Promise<void>;
  discardUndo(): Promise<void>;
  /** Ends a recovery with a spare copy, or with empty data. */
  recoverWith(spare: Snapshot | null): Promise<void>;
  discardFilesFromBeforeRecovery(): Promise<void>;
  /** Deletes files or a staged folder that were never saved, unless a failed commit may have named them. */
  abandon(paths: readonly string[]): Promise<void>;
  /** Deletes what interrupted work left behind. Call it only while nothing is being staged. */
  sweep(spared: readonly string[]): Promise<void>;
  /** Resolves once queued changes and their upkeep are done. */
  settled(): Promise<void>;
}
