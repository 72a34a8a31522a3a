import { formatBytes } from "@/lib/format";
import { getErrorMessage, UserFacingError } from "@/lib/errors";
import type { Disk } from "@/platform/disk.types";

/** Free space is only advice, and the records and their spare copy need room too. */
const MARGIN_BYTES = 8 * 2 ** 20;

// No library has a code for a full disk. These are the texts of SQLite, POSIX, Cocoa and browsers.
const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|No space left|Code=(640|28)\b|quota/i;

class DiskFullError extends UserFacingError {
  constructor(advice = "Free some space and try again.") {
    super(`Not enough storage. ${advice}`);
  }
}

export async function requireFreeSpace(disk: Disk, bytes: number): Promise<void> {
  const free = await disk.freeBytes();
  const needed = bytes + MARGIN_BYTES;
  if (free !== null && free < needed) {
    throw new DiskFullError(`This needs ${formatBytes(needed)}, and ${formatBytes(free)} is free.`);
  }
}

/** Runs a write, and reports its failure as StorageFull when that is the cause. */
export async function mapDiskFullError<Result>(
  disk: Disk,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    const text = `${error instanceof Error ? error.name : ""} ${getErrorMessage(error)}`;
    // iOS translates its message, so the free space is asked as well.
    const isFull = FULL_DISK.test(text) || ((await disk.freeBytes()) ?? Infinity) < MARGIN_BYTES;
    throw isFull ? new DiskFullError() : error;
  }
}
