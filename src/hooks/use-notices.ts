import { useMemo } from "react";

import { getNotices, type Notice } from "@/domain/notices";
import { wallTimeAt } from "@/domain/wall-clock";
import {
  selectIsBackupCurrent,
  selectLastBackup,
  getStoreUsage,
  selectRemindersOffReason,
} from "@/store/selectors";

import { useHousehold, useStoreState } from "./use-store";

export function useNotices(): Notice[] {
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const zone = useStoreState((state) => state.zone);
  const openBy = useStoreState((state) => state.reminders.openBy);
  // Without permission iOS refuses to schedule, and the banner already says what is wrong.
  const schedulingFailed = useStoreState(
    (state) => state.reminders.hasFailed && selectRemindersOffReason(state) === null,
  );
  const skippedByZone = useStoreState((state) => state.local.skippedByZone);
  const backupNoticeDismissedOn = useStoreState((state) => state.local.backupNoticeDismissedOn);
  const overdueOfferAnswered = useStoreState((state) => state.local.overdueOfferAnswered);
  const backupAt = useStoreState((state) => selectLastBackup(state)?.at);
  const isCurrent = useStoreState(selectIsBackupCurrent);

  return useMemo(
    () =>
      getNotices(household, {
        today,
        openBy,
        schedulingFailed,
        skippedByZone,
        backupNoticeDismissedOn,
        overdueOfferAnswered,
        recordsNearlyFull: getStoreUsage(household).isNearlyFull,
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
