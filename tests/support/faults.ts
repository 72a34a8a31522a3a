import { fullDiskError, phone } from "@tests/stand-ins/native/phone";

/** Whether a step fails, given the number of steps since the fault began. */
export const FAULTS = {
  "the app is killed": () => true,
  "the disk fills up": (step: string) => !step.startsWith("delete"),
  "one write fails": (_step: string, since: number) => since === 0,
};

export const NO_FAULT = () => false;

/** Makes storage fail from a step on. Gives a function that counts the steps so far. */
export function injectFault(fault, firstStep: number) {
  let steps = 0;
  phone.beforeWrite = (step) => {
    const since = steps++ - firstStep;
    if (since >= 0 && fault(step, since)) throw fullDiskError(step);
  };
  return () => steps;
}
