import { isEqual } from "es-toolkit/predicate/isEqual";

import type { MissingItem } from "@/domain/find-missing";
import { formatPlates } from "@/domain/household";
import { logError, UserFacingError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { createEarlierSource } from "@/services/backup/record-source";
import { describeEarlier, readEarlier, type EarlierSet } from "@/storage/earlier-data";
import { setSpaceAdvice } from "@/storage/free-space";

import { addMissingFrom, type AddMissingPrompts } from "./add-missing";
import type { StoreDeps } from "./state";

const MAX_SETS_NAMED = 3;

export interface EarlierDataActions {
  bringBack(dataSet: string): Promise<void>;
  addMissing(dataSet: string, prompts: AddMissingPrompts): Promise<MissingItem[]>;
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

export function createEarlierDataActions(deps: StoreDeps): EarlierDataActions {
  const { device, repository, state } = deps;
  const { disk, clock } = device;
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
    async addMissing(dataSet, prompts) {
      const entry = state.getState().snapshot?.earlier.find((set) => set.dataSet === dataSet);
      const found = entry && (await readEarlier(disk.documents, entry));
      if (!found) throw new UserFacingError("The earlier data cannot be read.");
      return addMissingFrom(deps, createEarlierSource(device, found.household), prompts);
    },
    discard: (dataSet) => repository.discard(dataSet).then(() => refreshing),
    settled: () => refreshing,
  };
}
