import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import type { Notice } from "@/components/ui/notice";
import type { Tone } from "@/components/ui/tone";
import { formatCount, pluralize } from "@/lib/format";

const NOTICES_PER_TAP = 10;
const URGENCY: Record<Tone, number> = { danger: 2, warning: 1, accent: 0, success: 0, neutral: 0 };

/** Shows the most urgent notice, or all that tell of a failure. The others are a tap away. */
export function NoticeList({ notices }: { notices: readonly Notice[] }): ReactElement {
  const [unfolded, setUnfolded] = useState(0);
  const alwaysShown = Math.max(1, notices.filter(({ tone }) => tone === "danger").length);
  const shown = [...notices]
    .sort((left, right) => URGENCY[right.tone] - URGENCY[left.tone])
    .slice(0, alwaysShown + unfolded);
  const hidden = notices.length - shown.length;
  const moreButton = hidden > 0 && (
    <Button
      variant="link"
      label={`+${formatCount(hidden)}`}
      accessibilityLabel={`Show ${pluralize(hidden, "more notice")}`}
      onPress={() => setUnfolded(unfolded + NOTICES_PER_TAP)}
    />
  );
  return (
    <>
      {shown.map((notice) => (
        <Callout
          key={`${notice.kind} ${notice.id}`}
          {...notice}
          variant={notice.tone === "danger" ? "tinted" : "outline"}
          accessory={notice === shown.at(-1) && moreButton}
        />
      ))}
      {shown.length > alwaysShown && (
        <Button variant="link" label="Show fewer notices" onPress={() => setUnfolded(0)} />
      )}
    </>
  );
}
