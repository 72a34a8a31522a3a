import { isEqual } from "es-toolkit/predicate/isEqual";

import { describeDifferences } from "@/domain/differences";
import type { MissingItem } from "@/domain/find-missing";
import { formatPlates } from "@/domain/household";
import { logError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { createSerialQueue } from "@/lib/serial-queue";
import type { Household } from "@/schema/current";
import { createEarlierSource } from "@/services/backup/record-source";
import { describeEarlier, requireEarlier, type EarlierSet } from "@/storage/earlier-data";
import { setSpaceAdvice } from "@/storage/free-space";

import { addMissingFrom, type AddMissingPrompts } from "./add-missing";
import { requireSnapshot, type StoreDeps, type StoreState } from "./state";

const MAX_SETS_NAMED = 3;

export interface EarlierDataActions {
  bringBack(dataSet: string): Promise<void>;
  addMissing(dataSet: string, prompts: AddMissingPrompts): Promise<MissingItem[]>;
  /** Says in a few sentences how the set differs from `present`. */
  compare(dataSet: string, present: Household): Promise<string[]>;
  discard(dataSet: string): Promise<void>;
  /** Resolves once `earlierSets` is up to date. */
  settled(): Promise<void>;
}

/** "AB123CD, GF482KL", or what the set is if it has no vehicle. */
export function getEarlierSetName({ records }: EarlierSet): string {
  if (!records) return "Files without records";
  return records.plates.length > 0 ? formatPlates(records.plates) : "Settings only";
}

/** The set that Undo restore brings back: the one that the present data replaced when it was restored. */
export function selectSetBeforeRestore({ snapshot }: StoreState): string | undefined {
  return snapshot?.earlier.find(({ replacedBy }) => replacedBy === snapshot.dataSet)?.dataSet;
}

function describeReclaimable(sets: readonly EarlierSet[]): string {
  const largest = sets
    .filter(({ bytes }) => bytes > 0)
    .sort((left, right) => right.bytes - left.bytes)
    .slice(0, MAX_SETS_NAMED)
    .map((set) => `${getEarlierSetName(set)} (${formatBytes(set.bytes)})`);
  return largest.length > 0
    ? `Discarding earlier data in Settings would make room: ${largest.join("; ")}.`
    : "";
}

/** If the task lacks space, the advice must not be to discard the very set that it needs. */
export async function withSetInUse<Result>(
  { device: { disk }, state }: StoreDeps,
  dataSet: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const others = state.getState().earlierSets.filter((set) => set.dataSet !== dataSet);
  setSpaceAdvice(disk, describeReclaimable(others));
  try {
    return await task();
  } finally {
    setSpaceAdvice(disk, describeReclaimable(state.getState().earlierSets));
  }
}

export function createEarlierDataActions(deps: StoreDeps): EarlierDataActions {
  const { device, repository, state } = deps;
  const { disk, clock } = device;
  // One set is in memory at a time.
  const comparisons = createSerialQueue();
  let refreshing = Promise.resolve();

  async function refresh(): Promise<void> {
    const earlierSets: EarlierSet[] = [];
    for (const entry of state.getState().snapshot?.earlier ?? []) {
      await clock.pause();
      earlierSets.push(await describeEarlier(disk.documents, entry));
    }
    setSpaceAdvice(disk, describeReclaimable(earlierSets));
    state.setState({ earlierSets });
  }

  state.subscribe((next, previous) => {
    if (isEqual(next.snapshot?.earlier ?? [], previous.snapshot?.earlier ?? [])) return;
    refreshing = refreshing
      .then(refresh)
      .catch((error: unknown) => logError("Listing earlier data", error));
  });

  async function readHousehold(dataSet: string): Promise<Household> {
    const present = requireSnapshot(state.getState());
    return (await requireEarlier(disk.documents, present, dataSet)).snapshot.household;
  }

  return {
    bringBack: (dataSet) =>
      withSetInUse(deps, dataSet, () => repository.bringBack(dataSet)).then(() => refreshing),
    async addMissing(dataSet, prompts) {
      const source = createEarlierSource(device, await readHousehold(dataSet));
      return withSetInUse(deps, dataSet, () => addMissingFrom(deps, source, prompts));
    },
    compare: (dataSet, present) =>
      comparisons(async () => {
        await clock.pause();
        return describeDifferences(await readHousehold(dataSet), present);
      }),
    discard: (dataSet) => repository.discard(dataSet).then(() => refreshing),
    settled: () => refreshing,
  };
}
