import { useEffect } from "react";

import { startBackup } from "@/components/backup/backup-flow";
import { offerSystemBackup, SYSTEM_BACKUP_LABEL } from "@/components/backup/system-backup-switch";
import { useAllowNotifications } from "@/components/reminders/use-allow-notifications";
import { runOrAlert } from "@/components/ui/dialog";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { selectLastBackup } from "@/store/backup-status";
import { selectHousehold } from "@/store/state";

export interface SetupStep {
  title: string;
  detail: string;
  isDone: boolean;
  onPress(): unknown;
}

const ANDROID_STEPS = [
  {
    page: "alarms",
    field: "hasOpenedAlarmsPage",
    title: "Allow “Alarms & reminders”",
    detail: "Or reminders can come a day late",
  },
  {
    page: "unusedApp",
    field: "hasOpenedUnusedAppPage",
    title: "Turn off “Pause app activity if unused”",
    detail: "Or reminders stop after some months",
  },
] as const;

function useAndroidSteps(): SetupStep[] {
  const { reminders, setup } = useAppStore();
  const local = useStoreState((state) => state.local);
  return ANDROID_STEPS.flatMap(({ page, field, title, detail }) => {
    const openPage = reminders.systemPages[page];
    if (!openPage) return [];
    const onPress = (): Promise<void> =>
      runOrAlert("The settings did not open", () =>
        openPage().then(() => setup.markPageOpened(field)),
      );
    return { title, detail, isDone: local[field], onPress };
  });
}

function useAllSteps(): SetupStep[] {
  const store = useAppStore();
  const permission = useStoreState((state) => state.reminders.access?.permission);
  const isReminding = useStoreState((state) => selectHousehold(state).settings.remindWhenOverdue);
  const hasDeclined = useStoreState((state) => state.local.overdueOfferAnswered);
  const notifications: SetupStep = {
    title: "Allow notifications",
    detail: "So that reminders can reach you",
    isDone: permission === "granted",
    onPress: useAllowNotifications(),
  };
  const keepReminding: SetupStep = {
    title: "Keep reminding me",
    detail: "Also after a due date, until it is done",
    isDone: isReminding,
    onPress: () => runOrAlert("Not saved", () => store.settings.edit({ remindWhenOverdue: true })),
  };
  const backup: SetupStep = {
    title: "Create a first backup",
    detail: "Your data is only on this device",
    isDone: useStoreState((state) => selectLastBackup(state) !== undefined),
    onPress: () => startBackup(store),
  };
  const systemBackup: SetupStep = {
    title: SYSTEM_BACKUP_LABEL,
    detail: "Or the app is empty on your next iPhone",
    isDone: useStoreState((state) => state.local.backupFolder !== null),
    onPress: () => offerSystemBackup(store),
  };
  return [
    ...(permission === "unsupported" ? [] : [notifications]),
    ...useAndroidSteps(),
    ...(hasDeclined ? [] : [keepReminding]),
    ...(store.backups.automatic.hasSystemFolder ? [systemBackup] : []),
    backup,
  ];
}

/** The steps of the set-up checklist, or none once it is done or dismissed. */
export function useSetupSteps(): SetupStep[] {
  const { setup } = useAppStore();
  const isClosed = useStoreState((state) => state.local.isSetupClosed);
  const steps = useAllSteps();
  const isDone = steps.every((step) => step.isDone);
  // Once done it stays closed, so that switching a setting off again does not bring it back.
  useEffect(() => {
    if (isDone && !isClosed) void setup.closeChecklist();
  }, [isDone, isClosed, setup]);
  return isClosed || isDone ? [] : steps;
}
