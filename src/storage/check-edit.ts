import { isEqual } from "es-toolkit/predicate/isEqual";
import type { z } from "zod";

import { findIntegrityError } from "@/domain/integrity";
import { UserFacingError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import { schemas, TABLE_NAMES, type Household } from "@/schema/current";
import { getRecordBytes } from "@/schema/tables";

function findProblem(limits: z.ZodType<object>, record: object): string | null {
  const { data, error } = limits.safeParse(record);
  if (error) return `${error.issues[0]?.path.join(".")}: ${error.issues[0]?.message}`;
  return isEqual(data, record) ? null : "A restore would not give it back unchanged.";
}

/** Checks the records that an edit added or changed. Gives the first problem, or null. */
export function findLimitViolation(before: Household, after: Household): string | null {
  const { tables, settings } = schemas.household;
  for (const table of TABLE_NAMES) {
    if (after[table] === before[table]) continue;
    const unchanged = new Set<object>(before[table]);
    for (const row of after[table]) {
      const problem = unchanged.has(row) ? null : findProblem(tables[table].limits, row);
      if (problem) return problem;
    }
  }
  return after.settings === before.settings ? null : findProblem(settings.limits, after.settings);
}

/** Throws unless the edited household would load again, and would restore from its own backup. */
export function checkEdit(before: Household, after: Household, mayUseReserve: boolean): void {
  const violation = findLimitViolation(before, after);
  if (violation) throw new UserFacingError(`This cannot be saved. ${violation}`);
  const integrityError = findIntegrityError(after);
  if (integrityError) throw new UserFacingError(integrityError);

  const bytes = getRecordBytes(after);
  const limit = mayUseReserve ? LIMITS.storeBytesWithReserve : LIMITS.storeBytes;
  if (bytes > limit && bytes > getRecordBytes(before)) {
    throw new UserFacingError(
      `The records would pass the app's limit of ${formatBytes(limit)}. Create a backup, then delete old deadlines or shorten their notes.`,
    );
  }
}
