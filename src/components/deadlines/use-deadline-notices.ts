import CalendarX from "lucide-react-native/icons/calendar-x";
import { useMemo } from "react";

import type { Notice } from "@/components/ui/notice";
import { selectActiveDeadlines } from "@/domain/active";
import { selectCompletedDeadlines } from "@/domain/agenda";
import { hasCandidate } from "@/domain/candidates";
import { getDeadlineName } from "@/domain/household";
import { selectWithoutNext } from "@/domain/series";
import { useAppStore, useHousehold } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import type { Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";

import { chooseNext, declineNext } from "./renewal-actions";

function getNoNextNotices(store: AppStore, household: Household): Notice[] {
  const deadlines = selectActiveDeadlines(household);
  return selectCompletedDeadlines(selectWithoutNext(deadlines)).map((deadline) => ({
    kind: "no next date",
    id: deadline.id,
    tone: "warning",
    icon: CalendarX,
    title: `No next date for ${getDeadlineName(household, deadline)}`,
    // Only the notices that show look for a candidate.
    get actions() {
      return [
        { label: "Prepare next", onPress: () => goTo.nextDeadline(deadline.id) },
        ...(hasCandidate(household, deadline)
          ? [{ label: "Already entered", onPress: () => chooseNext(store, deadline) }]
          : []),
        { label: "Not needed", onPress: () => declineNext(store, deadline) },
      ];
    },
  }));
}

/** They cover every vehicle in use, whatever the dashboard's filter. */
export function useDeadlineNotices(): Notice[] {
  const store = useAppStore();
  const household = useHousehold();
  return useMemo(() => getNoNextNotices(store, household), [household, store]);
}
