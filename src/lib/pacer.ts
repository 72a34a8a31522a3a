/** Leaves part of a frame for drawing. */
const WORK_MS = 12;

export type Pacer = () => Promise<void>;

/** Long work awaits the result between steps, and so yields to the interface about once a frame. */
export function createPacer(clock: { now(): number; pause(): Promise<void> }): Pacer {
  let resumedAt = clock.now();
  return async () => {
    if (Math.abs(clock.now() - resumedAt) < WORK_MS) return;
    await clock.pause();
    resumedAt = clock.now();
  };
}
