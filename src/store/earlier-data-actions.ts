import { isEqual } from "es-toolkit/predicate/isEqual";

import { formatPlates } from "@/domain/household";
import { logError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { describeEarlier, type EarlierSet } from "@/storage/earlier-data";
import { setSpaceAdvice } from "@/storage/free-space";

import type { StoreDeps } from "./state";

const MAX_SETS_NAMED = 3;

export interface EarlierDataActions {
  bringBack(dataSet: string): Promise<void>;
  discard(dataSet: string): Promise<void>;
  /** Resolves once `earlierSets` is up to date. */
  settled(): Promise<void>;
}

/** "AB123CD, GF482KL", or what the set is if it has no vehicle. */
export function getEarlierSetName({ records }: EarlierSet): string {
  if (!records) return "Files without records";
  return records.plates.length > 0 ? formatPlates(records.plates) : "Settings only";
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

export function createEarlierDataActions({
  device: { disk, clock },
  repository,
  state,
}: StoreDeps): EarlierDataActions {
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

  return {
    bringBack: (dataSet) => repository.bringBack(dataSet).then(() => refreshing),
    discard: (dataSet) => repository.discard(dataSet).then(() => refreshing),
    settled: () => refreshing,
  };
}
