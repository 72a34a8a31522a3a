import { memoizeByRef } from "@/lib/collections";
import { LIMITS } from "@/registry/limits";
import type { Household } from "@/schema/current";
import { estimateRecordBytes } from "@/schema/tables";

const NEARLY_FULL = 0.8;

export const getStoreUsage = memoizeByRef((household: Household) => {
  const share = estimateRecordBytes(household) / LIMITS.storeBytes;
  return { share, isNearlyFull: share >= NEARLY_FULL };
});
