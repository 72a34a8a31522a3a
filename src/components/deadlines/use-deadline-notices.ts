import CalendarX from "lucide-react-native/icons/calendar-x";
import Gauge from "lucide-react-native/icons/gauge";
import { useMemo } from "react";

import type { Notice } from "@/components/ui/notice";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { selectActiveDeadlines } from "@/domain/active";
import { sortOpenDeadlines } from "@/domain/agenda";
import type { Day } from "@/domain/calendar";
import { hasCandidate } from "@/domain/candidates";
import { estimateThresholdDay, getKmRemaining } from "@/domain/distance";
import { getDeadlineName, getVehicleFor } from "@/domain/household";
import { getOdometer } from "@/domain/readings";
import { selectWithoutNext } from "@/domain/series";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import type { Household } from "@/schema/current";
import type { AppStore } from "@/store/create-store";

import { chooseNext, declineNext } from "./renewal-actions";

function getMileageNotices(store: AppStore, household: Household, today: Day): Notice[] {
  const reached: Notice[] = [];
  const estimated: Notice[] = [];
  for (const deadline of sortOpenDeadlines(selectActiveDeadlines(household))) {
    const vehicle = getVehicleFor(household.vehicles, deadline);
    const odometer = getOdometer(household, vehicle);
    const isReached = (getKmRemaining(deadline, odometer) ?? Infinity) <= 0;
    const estimate = estimateThresholdDay(deadline, odometer);
    if (!isReached && (!estimate || estimate > today)) continue;
    const name = getDeadlineName(household, deadline);
    (isReached ? reached : estimated).push({
      kind: isReached ? "mileage reached" : "mileage estimated",
      id: deadline.id,
      tone: "warning",
      icon: Gauge,
      title: isReached ? `Mileage reached for ${name}` : `Check the odometer for ${name}`,
      actions: [
        { label: "Open", onPress: () => goTo.deadline(deadline.id) },
        { label: "Update mileage", onPress: () => promptForMileage(store, vehicle) },
      ],
    });
  }
  return [...reached, ...estimated];
}

function getNoNextNotices(store: AppStore, household: Household): Notice[] {
  const deadlines = selectActiveDeadlines(household);
  return selectWithoutNext(deadlines).map((deadline) => ({
    kind: "no next date",
    id: deadline.id,
    tone: "warning",
    icon: CalendarX,
    title: `No next date for ${getDeadlineName(household, deadline)}`,
    actions: [
      { label: "Prepare next", onPress: () => goTo.nextDeadline(deadline.id) },
      ...(hasCandidate(household, deadline)
        ? [{ label: "Already entered", onPress: () => chooseNext(store, deadline) }]
        : []),
      { label: "Not needed", onPress: () => declineNext(store, deadline) },
    ],
  }));
}

/** Most urgent first. They cover every vehicle in use, whatever the dashboard's filter. */
export function useDeadlineNotices(): Notice[] {
  const store = useAppStore();
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  return useMemo(
    () => [...getMileageNotices(store, household, today), ...getNoNextNotices(store, household)],
    [household, store, today],
  );
}
