import Archive from "lucide-react-native/icons/archive";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Gauge from "lucide-react-native/icons/gauge";
import Globe from "lucide-react-native/icons/globe";
import type { ReactElement } from "react";

import { startBackup } from "@/components/backup/backup-flow";
import { goTo } from "@/navigation/routes";
import { Callout, type CalloutProps } from "@/components/ui/callout";
import { runOrAlert } from "@/components/ui/dialog";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { formatDay } from "@/domain/calendar";
import { getDeadlineName, getVehicleFor, type Household } from "@/domain/household";
import type { Notice } from "@/domain/notices";
import { useAppStore } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { selectLastBackup } from "@/store/selectors";
import type { AppStore } from "@/store/create-store";

type Action = NonNullable<CalloutProps["actions"]>[number];

const action = (label: string, onPress: () => void): Action => ({ label, onPress });

const DOUBLE_TAP_MS = 400;
let lastPressAt = 0;

/** The next notice takes an answered one's place at once, so a double tap would answer both. */
const answer = (label: string, act: () => void): Action => ({
  label,
  onPress() {
    const isRepeat = Math.abs(Date.now() - lastPressAt) < DOUBLE_TAP_MS;
    lastPressAt = Date.now();
    if (!isRepeat) act();
  },
});

function describe(notice: Notice, household: Household, store: AppStore): CalloutProps {
  const { records, reminders, deviceState, state } = store;
  switch (notice.kind) {
    case "scheduling failed":
      return {
        tone: "danger",
        title: "Some reminders could not be scheduled",
        actions: [
          action("Try again", () => void reminders.refresh()),
          action("See reminders", goTo.reminders),
        ],
      };
    case "reminders run out":
      return {
        tone: "warning",
        icon: BellRing,
        title: `Reminders run out soon. Open the app again by ${formatDay(notice.openBy)}`,
        actions: [action("See reminders", goTo.reminders)],
      };
    case "skipped by zone": {
      const { id } = notice.deadline;
      const forget = (): void =>
        void deviceState.update({
          skippedByZone: state.getState().local.skippedByZone.filter((other) => other !== id),
        });
      return {
        tone: "warning",
        icon: Globe,
        title: `A time zone change skipped a reminder for ${getDeadlineName(household, notice.deadline)}`,
        actions: [action("Open", () => goTo.deadline(id)), answer("Dismiss", forget)],
      };
    }
    case "mileage reached":
      return {
        tone: "warning",
        icon: Gauge,
        title: `Mileage reached for ${getDeadlineName(household, notice.deadline)}`,
        actions: [
          action("Open", () => goTo.deadline(notice.deadline.id)),
          action("Update mileage", () =>
            promptForMileage(records, getVehicleFor(household.vehicles, notice.deadline)),
          ),
        ],
      };
    case "no next date":
      return {
        tone: "warning",
        icon: CalendarX,
        title: `No next date for ${getDeadlineName(household, notice.deadline)}`,
        actions: [
          action("Prepare next", () => goTo.nextDeadline(notice.deadline.id)),
          answer("Not needed", () =>
            runOrAlert("Not saved", () => records.declineNextDeadline(notice.deadline.id)),
          ),
        ],
      };
    case "records nearly full":
      return {
        tone: "warning",
        title: "Room for records is running out",
        actions: [action("See Settings", goTo.settings)],
      };
    case "backup due":
      return {
        tone: "neutral",
        icon: Archive,
        title: selectLastBackup(state.getState())
          ? "Your last backup is out of date"
          : "You have no backup yet",
        actions: [
          action("Create backup", () => startBackup(store)),
          action(
            "Dismiss",
            () => void deviceState.update({ backupNoticeDismissedOn: state.getState().today }),
          ),
        ],
      };
    case "overdue offer":
      return {
        tone: "neutral",
        icon: BellRing,
        title: "Keep reminding you when overdue?",
        actions: [
          action("Yes, keep reminding", () =>
            runOrAlert("Not saved", () => reminders.setRemindWhenOverdue(true)),
          ),
          action("No thanks", () => void deviceState.update({ overdueOfferAnswered: true })),
        ],
      };
  }
}

interface NoticeCardProps {
  notice: Notice;
  household: Household;
  /** How many more of its kind are folded away. */
  others: number;
}

export function NoticeCard({ notice, household, others }: NoticeCardProps): ReactElement {
  const detail = others > 0 ? `And ${formatCount(others)} like it.` : undefined;
  return <Callout {...describe(notice, household, useAppStore())} detail={detail} />;
}
