import CalendarX from "lucide-react-native/icons/calendar-x";
import Gauge from "lucide-react-native/icons/gauge";
import { useMemo } from "react";

import { runOrAlert } from "@/components/ui/dialog";
import type { Notice } from "@/components/ui/notice";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { selectActiveDeadlines } from "@/domain/active";
import { sortOpenDeadlines } from "@/domain/agenda";
import { getKmRemaining } from "@/domain/distance";
import { getDeadlineName, getVehicleFor } from "@/domain/household";
import { selectWithoutNext } from "@/domain/series";
import { useAppStore, useHousehold } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

/** Most urgent first. They cover every vehicle, whatever the dashboard's filter. */
export function useDeadlineNotices(): Notice[] {
  const { records } = useAppStore();
  const household = useHousehold();
  return useMemo(() => {
    const deadlines = selectActiveDeadlines(household);
    const reached = sortOpenDeadlines(deadlines).flatMap((deadline): Notice[] => {
      const vehicle = getVehicleFor(household.vehicles, deadline);
      if ((getKmRemaining(deadline, vehicle) ?? Infinity) > 0) return [];
      return [
        {
          kind: "mileage reached",
          id: deadline.id,
          tone: "warning",
          icon: Gauge,
          title: `Mileage reached for ${getDeadlineName(household, deadline)}`,
          actions: [
            { label: "Open", onPress: () => goTo.deadline(deadline.id) },
            { label: "Update mileage", onPress: () => promptForMileage(records, vehicle) },
          ],
        },
      ];
    });
    const withoutNext = selectWithoutNext(deadlines).map((deadline): Notice => ({
      kind: "no next date",
      id: deadline.id,
      tone: "warning",
      icon: CalendarX,
      title: `No next date for ${getDeadlineName(household, deadline)}`,
      actions: [
        { label: "Prepare next", onPress: () => goTo.nextDeadline(deadline.id) },
        {
          label: "Not needed",
          onPress: () => runOrAlert("Not saved", () => records.declineNextDeadline(deadline.id)),
        },
      ],
    }));
    return [...reached, ...withoutNext];
  }, [household, records]);
}
