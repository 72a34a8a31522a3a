import type { ReactElement } from "react";

import { confirm, runOrAlert, showDialog } from "@/components/ui/dialog";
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
  const { listed } = state.getState().backup;
  if (listed.length === 0) return automatic.turnOff();
  const lastCopies = listed.flatMap(({ onlyCopyOf, newestCopyOf }) => [onlyCopyOf, newestCopyOf]);
  const lost = lastCopies.filter(Boolean).join("; ");
  const answer = await showDialog<"keep" | "delete">({
    title: "Turn it off?",
    body: `The backups made so far stay in this iPhone’s backup until you delete them.${lost && ` They hold the last copy of ${lost}.`}`,
    buttons: [
      { value: "keep", label: "Turn off and keep them", variant: "secondary" },
      { value: "delete", label: "Turn off and delete them", variant: "danger" },
    ],
  });
  if (!answer) return;
  await automatic.turnOff();
  await automatic.refreshList();
  if (answer === "delete") await automatic.remove(state.getState().backup.listed);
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
