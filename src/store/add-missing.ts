import { addMissing, type IsChosen } from "@/domain/add-missing";
import { syncFileList } from "@/domain/edits";
import type { Household } from "@/schema/current";
import { checkEdit } from "@/storage/check-edit";

import type { StoreDeps } from "./state";

/** Throws as `commitMissing` would if the result passed a limit, and writes nothing. */
export function checkMissingFits(present: Household, source: Household, isChosen?: IsChosen): void {
  checkEdit(present, syncFileList(addMissing(present, source, isChosen), source.files), false);
}

/** Adds, in one commit, what `source` has and the phone lacks. Its files must lie in the live set. */
export function commitMissing(
  { repository }: Pick<StoreDeps, "repository">,
  source: Household,
  isChosen?: IsChosen,
): Promise<void> {
  return repository.edit((present) => addMissing(present, source, isChosen), {
    newFiles: source.files,
  });
}
