import { useRef, useState } from "react";

/** Ignores a start while the task runs: a second picker or share sheet would throw. */
export function useAsyncAction(
  task: () => Promise<void>,
): [run: () => Promise<void>, isRunning: boolean] {
  const [isRunning, setRunning] = useState(false);
  const isStarted = useRef(false);

  async function run(): Promise<void> {
    if (isStarted.current) return;
    isStarted.current = true;
    setRunning(true);
    try {
      await task();
    } finally {
      isStarted.current = false;
      setRunning(false);
    }
  }

  return [run, isRunning];
}
