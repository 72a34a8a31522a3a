import { createSerialQueue } from "./serial-queue";

/** Gathers the calls that come while an earlier batch runs, and answers them with one task. */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output | undefined> {
  const queue = createSerialQueue();
  let open: { inputs: Input[]; outputs: Promise<Output[]> } | null = null;

  function openBatch(): NonNullable<typeof open> {
    const inputs: Input[] = [];
    const outputs = queue(() => {
      open = null;
      return runBatch(inputs);
    });
    return { inputs, outputs };
  }

  return async (input) => {
    const { inputs, outputs } = (open ??= openBatch());
    const index = inputs.push(input) - 1;
    return (await outputs)[index];
  };
}
