import { UserFacingError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import type { Disk } from "@/platform/disk.types";
import { LIMITS } from "@/registry/limits";

/** Free space is only advice, and the records and their spare copy need room too. */
const MARGIN_BYTES = 8 * 2 ** 20;

// No library has a code for a full disk. These are the texts of SQLite, POSIX and browsers, and the
// Cocoa codes that AsyncStorage passes on.
const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|No space left|Code=(640|28)\b|quota/i;

const spaceAdvice = new WeakMap<Disk, string>();

/** Adds a sentence to every full-disk message, about what the app itself could give up. */
export function setSpaceAdvice(disk: Disk, advice: string): void {
  spaceAdvice.set(disk, advice);
}

export class DiskFullError extends UserFacingError {
  constructor(disk: Disk, detail = "Free some space and try again.") {
    super(`Not enough storage. ${detail} ${spaceAdvice.get(disk) ?? ""}`.trim());
  }
}

export async function requireFreeSpace(disk: Disk, bytes: number): Promise<void> {
  const free = await disk.freeBytes();
  const needed = bytes + MARGIN_BYTES;
  if (free !== null && free < needed) {
    throw new DiskFullError(
      disk,
      `This needs ${formatBytes(needed)}, and ${formatBytes(free)} is free.`,
    );
  }
}

/** Runs a write, and reports its failure as a DiskFullError when that is the cause. */
export async function mapDiskFullError<Result>(
  disk: Disk,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    // For files, iOS gives only a text in the phone's language, and may have removed the part that
    // it wrote. So a failure counts as well when one more file might not fit.
    const isFull =
      FULL_DISK.test(String(error)) ||
      ((await disk.freeBytes()) ?? Infinity) < MARGIN_BYTES + LIMITS.fileBytes;
    throw isFull ? new DiskFullError(disk) : error;
  }
}
