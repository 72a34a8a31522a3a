import type { ReactElement } from "react";

import { Banner } from "@/components/ui/callout";
import type { Agenda } from "@/domain/agenda";

import { describePressing } from "./hero-text";

interface ElsewhereBannerProps {
  counts: Agenda["elsewhere"];
  onPress(): void;
}

/** Tells of what is pressing on the vehicles that a filter hides. */
export function ElsewhereBanner({ counts, onPress }: ElsewhereBannerProps): ReactElement {
  return (
    <Banner
      tone={counts.overdue > 0 ? "danger" : "warning"}
      title={`${describePressing(counts).join(" and ")} on other vehicles`}
      onPress={onPress}
    />
  );
}
