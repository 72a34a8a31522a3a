/** Leaves part of a frame for drawing. */
const WORK_MS = 12;

export type Pacer = () => Promise<void>;

/** Long work awaits the result between steps, and so yields to the interface about once a frame. */
export function createPacer(clock: { now(): number; pause(): Promise<void> }): Pacer {
  let resumedAt = clock.now();
  let pausing: Promise<void> | null = null;
  return async () => {
    if (Math.abs(clock.now() - resumedAt) < WORK_MS) return;
    // Tasks that run side by side share one pause.
    pausing ??= clock.pause().finally(() => {
      resumedAt = clock.now();
      pausing = null;
    });
    await pausing;
  };
}
