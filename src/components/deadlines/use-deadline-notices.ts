import CalendarX from "lucide-react-native/icons/calendar-x";
import { useMemo } from "react";

import type { Notice } from "@/components/ui/notice";
import { selectActiveDeadlines } from "@/domain/active";
import { selectCompletedDeadlines } from "@/domain/agenda";
import { hasCandidate } from "@/domain/candidates";
import { getDeadlineName } from "@/domain/household";
import { selectWithoutNext } from "@/domain/series";
import { useAppStore, useHousehold } from "@/hooks/use-store";
import { memoizeByRef } from "@/lib/collections";
import { goTo } from "@/navigation/routes";
import type { Deadline, Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

import { chooseNext, declineNext } from "./renewal-actions";

function createNotice(store: AppStore, deadline: Deadline): Notice {
  const getHousehold = (): Household => selectHousehold(store.state.getState());
  return {
    kind: "no next date",
    id: deadline.id,
    tone: "warning",
    icon: CalendarX,
    // Old history can hold hundreds, so only those that show are worded and look for a candidate.
    get title() {
      return `No next date for ${getDeadlineName(getHousehold(), deadline)}`;
    },
    get actions() {
      return [
        { label: "Prepare next", onPress: () => goTo.nextDeadline(deadline.id) },
        ...(hasCandidate(getHousehold(), deadline)
          ? [{ label: "Already entered", onPress: () => chooseNext(store, deadline) }]
          : []),
        { label: "Not needed", onPress: () => declineNext(store, deadline) },
      ];
    },
  };
}

/** They cover every vehicle in use, whatever the dashboard's filter. */
export function useDeadlineNotices(): Notice[] {
  const store = useAppStore();
  const deadlines = selectActiveDeadlines(useHousehold());
  const getNotice = useMemo(
    () => memoizeByRef((deadline: Deadline) => createNotice(store, deadline)),
    [store],
  );
  return selectCompletedDeadlines(selectWithoutNext(deadlines)).map(getNotice);
}
