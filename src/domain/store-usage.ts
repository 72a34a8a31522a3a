import { LIMITS } from "@/registry/limits";
import type { Household } from "@/schema/current";
import { getRecordBytes } from "@/schema/tables";

const NEARLY_FULL = 0.8;

export function getStoreUsage(household: Household): { share: number; isNearlyFull: boolean } {
  const share = getRecordBytes(household) / LIMITS.storeBytes;
  return { share, isNearlyFull: share >= NEARLY_FULL };
}
