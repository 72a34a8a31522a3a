import { findIntegrityError } from "@/domain/integrity";
import { findRuleViolation } from "@/domain/record-rules";
import type { Household } from "@/format/current";
import { getRecordBytes } from "@/format/tables";
import { UserFacingError } from "@/lib/errors";
import { formatBytes } from "@/lib/format";
import { LIMITS } from "@/registry/limits";

/** Throws unless the edited household would load again, and would restore from its own backup. */
export function checkEdit(before: Household, after: Household, mayUseReserve: boolean): void {
  const violation = findRuleViolation(before, after);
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
