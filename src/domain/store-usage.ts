import type { Household } from "@/format/current";
import { getRecordBytes } from "@/format/tables";
import { LIMITS } from "@/registry/limits";

const NEARLY_FULL = 0.8;

export function getStoreUsage(household: Household): { share: number; isNearlyFull: boolean } {
  const share = getRecordBytes(household) / LIMITS.storeBytes;
  return { share, isNearlyFull: share >= NEARLY_FULL };
}
