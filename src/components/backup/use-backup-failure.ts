import { runOrAlert } from "@/components/ui/dialog";
import type { Notice } from "@/components/ui/notice";
import { useAppStore, useStoreState } from "@/hooks/use-store";

import { useDeviceStateNotice } from "./use-device-state-notice";

export const CHOOSE_FAILED = "The folder was not chosen";

/** Why automatic backups have stopped, with the one action that mends it. */
export function useBackupFailure(): Notice | null {
  const { automatic } = useAppStore().backups;
  const failure = useStoreState((state) => state.backup.failure);
  const folder = useStoreState((state) => state.local.backupFolder?.name);
  const unreadable = useDeviceStateNotice();
  if (unreadable) return unreadable;
  if (!failure || folder === undefined) return null;

  const notice = (detail: string, label: string, onPress: () => Promise<void>): Notice => ({
    kind: "automatic backup",
    tone: "danger",
    title: "Automatic backup has stopped",
    detail,
    actions: [{ label, onPress }],
  });
  switch (failure.cause) {
    case "missing":
      return notice(`“${folder}” is gone, or the app may no longer use it.`, "Choose folder", () =>
        runOrAlert(CHOOSE_FAILED, automatic.chooseFolder),
      );
    case "denied":
      return notice(`The browser needs your permission to use “${folder}”.`, "Allow access", () =>
        runOrAlert("Access was not given", automatic.allowAccess),
      );
    case "full":
    case "failed":
      return notice(failure.message, "Try again", automatic.run);
  }
}
