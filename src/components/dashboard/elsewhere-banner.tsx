import type { ReactElement } from "react";

import { Banner } from "@/components/ui/callout";
import type { Agenda } from "@/domain/agenda";
import { formatCount } from "@/lib/format";

interface ElsewhereBannerProps {
  counts: Agenda["elsewhere"];
  onPress(): void;
}

/** Tells of what is pressing on the vehicles that a filter hides. */
export function ElsewhereBanner({
  counts: { overdue, dueToday },
  onPress,
}: ElsewhereBannerProps): ReactElement {
  const parts = [
    overdue > 0 && `${formatCount(overdue)} overdue`,
    dueToday > 0 && `${formatCount(dueToday)} due today`,
  ];
  return (
    <Banner
      tone={overdue > 0 ? "danger" : "warning"}
      title={`${parts.filter(Boolean).join(" and ")} on other vehicles`}
      onPress={onPress}
    />
  );
}
