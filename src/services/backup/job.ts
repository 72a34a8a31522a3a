import { UserFacingError } from "@/lib/errors";
import { createPacer } from "@/lib/pacer";
import type { Clock } from "@/platform/clock.types";

/** Drawing the progress at every pause would take a good part of the time. */
const REPORT_EVERY_MS = 200;

export interface Job {
  signal: { readonly aborted: boolean };
  onProgress(fraction: number): void;
}

export class CancelledError extends Error {}

/** The message is the cause. The screen puts "Not a valid backup" over it. */
export class InvalidBackupError extends UserFacingError {}

/** Runs one named step of a backup or restore, as a progress dialog does. */
export type WithProgress = <Result>(
  title: string,
  task: (job: Job) => Promise<Result>,
  isCancellable?: boolean,
) => Promise<Result>;

/** A photo or attachment that a backup or restore has to go without. */
export interface FileProblem {
  path: string;
  label: string;
  cause: "missing" | "damaged";
}

/** Counts bytes as done, lets the interface draw, and throws CancelledError once the owner cancels. */
export type ReportProgress = (bytes?: number) => Promise<void>;

export function trackProgress(clock: Clock, job: Job, totalBytes: number): ReportProgress {
  let done = 0;
  let reportedAt = clock.now();
  const pace = createPacer({
    now: clock.now,
    pause() {
      if (Math.abs(clock.now() - reportedAt) >= REPORT_EVERY_MS) {
        reportedAt = clock.now();
        job.onProgress(Math.min(1, done / Math.max(1, totalBytes)));
      }
      return clock.pause();
    },
  });
  return async (bytes = 0) => {
    done += bytes;
    await pace();
    if (job.signal.aborted) throw new CancelledError();
  };
}
