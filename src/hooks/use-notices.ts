import { useMemo } from "react";

import { noticesFor, type Notice } from "@/domain/notices";
import { wallTimeAt } from "@/domain/wall-clock";
import { isBackupCurrent, lastBackupOf, recordsFill, remindersOffReason } from "@/store/selectors";

import { useHousehold, useTrackerState } from "./use-tracker";

export function useNotices(): Notice[] {
  const household = useHousehold();
  const today = useTrackerState((state) => state.today);
  const zone = useTrackerState((state) => state.zone);
  const openBy = useTrackerState((state) => state.reminders.openBy);
  // Without permission iOS refuses to schedule, and the banner already says what is wrong.
  const schedulingFailed = useTrackerState(
    (state) => state.reminders.hasFailed && remindersOffReason(state) === null,
  );
  const skippedByZone = useTrackerState((state) => state.notes.skippedByZone);
  const backupNoticeDismissedOn = useTrackerState((state) => state.notes.backupNoticeDismissedOn);
  const overdueOfferAnswered = useTrackerState((state) => state.notes.overdueOfferAnswered);
  const backupAt = useTrackerState((state) => lastBackupOf(state)?.at);
  const isCurrent = useTrackerState(isBackupCurrent);

  return useMemo(
    () =>
      noticesFor(household, {
        today,
        openBy,
        schedulingFailed,
        skippedByZone,
        backupNoticeDismissedOn,
        overdueOfferAnswered,
        recordsNearlyFull: recordsFill(household).isNearlyFull,
        lastBackup: backupAt
          ? { day: wallTimeAt(Date.parse(backupAt), zone).day, isCurrent }
          : null,
      }),
    [
      household,
      today,
      zone,
      openBy,
      schedulingFailed,
      skippedByZone,
      backupNoticeDismissedOn,
      overdueOfferAnswered,
      backupAt,
      isCurrent,
    ],
  );
}
