import Archive from "lucide-react-native/icons/archive";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Copy } from "@/components/ui/copy";
import { attempt, confirm } from "@/components/ui/dialog";
import { Fact, Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { showToast } from "@/components/ui/toast";
import { describeSize } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useTracker, useTrackerState } from "@/hooks/use-tracker";
import { formatBytes } from "@/lib/format";
import type { Snapshot } from "@/storage/snapshot";
import { isBackupCurrent, lastBackupOf } from "@/store/selectors";

import { startBackup } from "./backup-flow";
import { RestoreButton } from "./restore-button";

function UndoPanel({
  undo,
  zone,
}: {
  undo: NonNullable<Snapshot["undo"]>;
  zone: string;
}): ReactElement {
  const { repository } = useTracker();
  const contents = `${describeSize(undo.vehicles, undo.deadlines)}, as of ${formatInstant(undo.changedAt, zone)}`;

  async function undoRestore(): Promise<void> {
    const body = `This brings back ${contents}. What you have now is kept in its place, so you can switch back.`;
    if (
      !(await confirm({ title: "Undo the restore?", body, action: "Bring it back", look: "main" }))
    )
      return;
    await repository.undoRestore();
    showToast("Earlier data is back");
  }

  async function discard(): Promise<void> {
    const body = `${contents}, will be deleted for good.`;
    if (await confirm({ title: "Discard the earlier data?", body, action: "Discard" }))
      await repository.discardUndo();
  }

  return (
    <Panel title="Earlier data" className="gap-3">
      <Copy>{`${contents}. Its files take ${formatBytes(undo.bytes)}.`}</Copy>
      <Button
        label="Undo restore"
        icon={Undo2}
        onPress={() => attempt("Not undone", undoRestore)}
      />
      <Button
        label="Discard earlier data"
        look="danger"
        onPress={() => attempt("Not discarded", discard)}
      />
    </Panel>
  );
}

export function BackupPanel(): ReactElement {
  const tracker = useTracker();
  const last = useTrackerState(lastBackupOf);
  const isCurrent = useTrackerState(isBackupCurrent);
  const undo = useTrackerState((state) => state.snapshot?.undo);
  const zone = useTrackerState((state) => state.zone);
  return (
    <>
      <Panel title="Backup" className="gap-3">
        <Fact label="Last backup">{last ? formatInstant(last.at, zone) : "Never"}</Fact>
        {last && (
          <Fact label="Since then">
            {isCurrent ? (
              <Tag tone="done">Nothing changed</Tag>
            ) : (
              <Tag tone="soon">Your data changed</Tag>
            )}
          </Fact>
        )}
        <Copy>
          Your data is kept out of the system’s cloud backup, so a backup file is the only way to a
          new phone. Anyone who holds the file can read it.
        </Copy>
        <Button
          label="Create backup"
          icon={Archive}
          look="main"
          onPress={() => startBackup(tracker)}
        />
        <RestoreButton />
      </Panel>
      {undo && <UndoPanel undo={undo} zone={zone} />}
    </>
  );
}
