import type { ReactElement } from "react";

import { PickButtons } from "@/components/forms/pick-buttons";
import type { FilePicker } from "@/components/forms/use-file-picker";
import { AppText } from "@/components/ui/app-text";
import { formatBytes } from "@/lib/format";
import { LIMITS } from "@/registry/limits";

/** The pick buttons over their limits, for a record that holds `count` files. */
export function AddFiles({ files, count }: { files: FilePicker; count: number }): ReactElement {
  return (
    <>
      <PickButtons files={files} hasRoom={count < LIMITS.filesPerRecord} />
      <AppText variant="caption">{`${count} of ${LIMITS.filesPerRecord}. JPEG, PNG, HEIC or PDF, up to ${formatBytes(LIMITS.fileBytes)} each.`}</AppText>
    </>
  );
}
