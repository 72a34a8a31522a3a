import type { Change } from "@/domain/revert";
import type { Household, StoredFile } from "@/schema/current";

import type { Snapshot, Unreadable } from "./snapshot";

export interface Recovery extends Unreadable {
  /** The newest spare copy that can be read. */
  spare: Snapshot | null;
}

export interface EditOptions {
  /** The files, already written, that the edit begins to name. */
  newFiles?: readonly StoredFile[];
  /** True for what a full store must still allow: completing, renewing, snoozing and settings. */
  mayUseReserve?: boolean;
}

/** A committed edit that can be taken back. The files that it dropped stay until it is released. */
export interface UndoableEdit extends Change {
  dataSet: string;
  droppedFiles: readonly StoredFile[];
  release(): void;
}

/** A household whose files all lie in one data set. */
export type Replacement = Pick<Snapshot, "dataSet" | "household" | "revision" | "changedAt">;

/**
 * Every change runs in one queue, and listeners hear of it only once it is committed,
 * so a failed write changes nothing.
 */
export interface Repository {
  /** Gives null once the data is loaded. Otherwise nothing is written until the owner chooses. */
  open(): Promise<Recovery | null>;
  subscribe(listener: (snapshot: Snapshot) => void): void;
  edit(change: (household: Household) => Household, options?: EditOptions): Promise<void>;
  /** Runs an action that starts one edit before it awaits anything, and hands that edit over once it is committed. */
  withUndo<Result>(
    action: () => Promise<Result>,
    onCommitted: (edit: UndoableEdit) => void,
  ): Promise<Result>;
  /** Takes edits back in one commit, newest first. Gives false if a later edit made part of them stay. */
  revert(edits: readonly UndoableEdit[]): Promise<boolean>;
  /** A name for a data set in which to stage a restore. */
  newDataSet(): string;
  /** Commits a staged restore, from the recovery screen too. What it replaces is kept. */
  restore(staged: Replacement): Promise<void>;
  /** Makes an earlier set the live one. What it replaces is kept. */
  bringBack(dataSet: string): Promise<void>;
  discard(dataSet: string): Promise<void>;
  /** Ends a recovery with a spare copy or with blank data, unless the stored records open after all. */
  recoverWith(spare: Snapshot | null): Promise<void>;
  /** Runs a task on the present data. Edits go on, but this process deletes no file until it ends. */
  withFilesHeld<Result>(task: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  /** Deletes files or a staged data set that were never saved, unless a failed commit may have named them. */
  abandon(paths: readonly string[]): Promise<void>;
  /** Deletes what interrupted work left behind. Call it only while nothing is being staged. */
  sweep(keptPaths: readonly string[]): Promise<void>;
  /** Resolves once queued changes and their cleanup are done. */
  settled(): Promise<void>;
}
