import type { ReactElement } from "react";

import { Callout } from "@/components/ui/callout";
import { formatCount, pluralize } from "@/lib/format";

const MAX_NAMED = 10;
/** More than any real label has. A foreign manifest can hold one of megabytes. */
const MAX_LABEL_LENGTH = 400;

interface LeftOutFilesProps {
  count: number;
  /** Of the first few at least. */
  labels: readonly string[];
}

export function LeftOutFiles({ count, labels }: LeftOutFilesProps): ReactElement {
  const named = labels.slice(0, MAX_NAMED).map((label) => label.slice(0, MAX_LABEL_LENGTH));
  const rest = count > named.length ? [`${formatCount(count - named.length)} more`] : [];
  return (
    <Callout
      tone="warning"
      title={`This backup lacks ${pluralize(count, "file")}`}
      detail={`Missing or damaged when it was made: ${[...named, ...rest].join(", ")}.`}
    />
  );
}
