import { createPacer } from "@/lib/pacer";
import { Refusal } from "@/lib/refusal";
import type { Clock } from "@/platform/clock.types";

export interface Job {
  signal: { readonly aborted: boolean };
  onProgress(fraction: number): void;
}

export class Cancelled extends Error {}

/** The message is the cause. The screen puts "Not a valid backup" over it. */
export class InvalidBackup extends Refusal {}

/** A photo or attachment that a backup or restore has to go without. */
export interface FileProblem {
  path: string;
  label: string;
  cause: "missing" | "damaged";
}

/** Counts bytes as done, lets the interface draw, and throws Cancelled once the owner cancels. */
export type Advance = (bytes?: number) => Promise<void>;

export function trackProgress(clock: Clock, job: Job, totalBytes: number): Advance {
  let done = 0;
  const pace = createPacer({
    now: clock.now,
    pause() {
      job.onProgress(Math.min(1, done / Math.max(1, totalBytes)));
      return clock.pause();
    },
  });
  return async (bytes = 0) => {
    done += bytes;
    await pace();
    if (job.signal.aborted) throw new Cancelled();
  };
}
