import type { ReactElement } from "react";

import { confirm, runOrAlert } from "@/components/ui/dialog";
import { Toggle } from "@/components/ui/toggle";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import type { AppStore } from "@/store/create-store";

export const SYSTEM_BACKUP_LABEL = "Include in this iPhone’s backup";

const WHERE_IT_GOES =
  "A copy of your records and files goes wherever this iPhone’s backup goes: iCloud, a computer or your next iPhone.";

const turnOn = ({ backups }: AppStore): Promise<void> =>
  runOrAlert("It was not turned on", backups.automatic.chooseFolder);

/** For a place that has no room to say where the copy goes. */
export async function offerSystemBackup(store: AppStore): Promise<void> {
  const question = { title: `${SYSTEM_BACKUP_LABEL}?`, body: WHERE_IT_GOES };
  if (await confirm({ ...question, confirmLabel: "Include it", variant: "primary" })) {
    await turnOn(store);
  }
}

async function turnOff({ backups: { automatic }, state }: AppStore): Promise<void> {
  await automatic.turnOff();
  // The question must name what was deleted a moment ago too.
  await automatic.refreshList();
  const { listed } = state.getState().backup;
  if (listed.length === 0) return;
  const lastCopies = listed.flatMap(({ onlyCopyOf, newestCopyOf }) => [onlyCopyOf, newestCopyOf]);
  const lost = lastCopies.filter(Boolean).join("; ");
  const isConfirmed = await confirm({
    title: "Delete the backups made so far?",
    body: `No new ones are made. These stay in this iPhone’s backup until you delete them.${lost && ` They hold the last copy of ${lost}.`}`,
    confirmLabel: "Delete for good",
    cancelLabel: "Keep them",
  });
  if (isConfirmed) await automatic.remove(listed);
}

export function SystemBackupSwitch(): ReactElement {
  const store = useAppStore();
  const isOn = useStoreState((state) => state.local.backupFolder !== null);
  const kept = useStoreState((state) => state.backup.listed.length);
  const leftOver = !isOn && kept > 0 ? ` It still includes ${pluralize(kept, "kept backup")}.` : "";
  return (
    <Toggle
      label={SYSTEM_BACKUP_LABEL}
      detail={WHERE_IT_GOES + leftOver}
      isOn={isOn}
      onChange={(wanted) =>
        void (wanted ? turnOn(store) : runOrAlert("That did not finish", () => turnOff(store)))
      }
    />
  );
}
