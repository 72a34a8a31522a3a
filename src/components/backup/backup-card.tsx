import Archive from "lucide-react-native/icons/archive";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { AppText } from "@/components/ui/app-text";
import { runOrAlert, confirm } from "@/components/ui/dialog";
import { DetailRow, Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { showToast } from "@/components/ui/toast";
import { formatRecordCounts } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatBytes } from "@/lib/format";
import type { Snapshot } from "@/storage/snapshot";
import { selectIsBackupCurrent, selectLastBackup } from "@/store/selectors";

import { startBackup } from "./backup-flow";
import { RestoreButton } from "./restore-button";

function UndoCard({
  undo,
  zone,
}: {
  undo: NonNullable<Snapshot["undo"]>;
  zone: string;
}): ReactElement {
  const { repository } = useAppStore();
  const contents = `${formatRecordCounts(undo.vehicles, undo.deadlines)}, as of ${formatInstant(undo.changedAt, zone)}`;

  async function undoRestore(): Promise<void> {
    const body = `This brings back ${contents}. What you have now is kept in its place, so you can switch back.`;
    if (
      !(await confirm({
        title: "Undo the restore?",
        body,
        confirmLabel: "Bring it back",
        variant: "primary",
      }))
    )
      return;
    await repository.undoRestore();
    showToast("Earlier data is back");
  }

  async function discard(): Promise<void> {
    const body = `${contents}, will be deleted for good.`;
    if (await confirm({ title: "Discard the earlier data?", body, confirmLabel: "Discard" }))
      await repository.discardUndo();
  }

  return (
    <Card title="Earlier data" className="gap-3">
      <AppText>{`${contents}. Its files take ${formatBytes(undo.bytes)}.`}</AppText>
      <Button
        label="Undo restore"
        icon={Undo2}
        onPress={() => runOrAlert("Not undone", undoRestore)}
      />
      <Button
        label="Discard earlier data"
        variant="danger"
        onPress={() => runOrAlert("Not discarded", discard)}
      />
    </Card>
  );
}

export function BackupCard(): ReactElement {
  const store = useAppStore();
  const last = useStoreState(selectLastBackup);
  const isCurrent = useStoreState(selectIsBackupCurrent);
  const undo = useStoreState((state) => state.snapshot?.undo);
  const zone = useStoreState((state) => state.zone);
  return (
    <>
      <Card title="Backup" className="gap-3">
        <DetailRow label="Last backup">{last ? formatInstant(last.at, zone) : "Never"}</DetailRow>
        {last && (
          <DetailRow label="Since then">
            {isCurrent ? (
              <Tag tone="success">Nothing changed</Tag>
            ) : (
              <Tag tone="warning">Your data changed</Tag>
            )}
          </DetailRow>
        )}
        <AppText>
          Your data is kept out of the system’s cloud backup, so a backup file is the only way to a
          new phone. Anyone who holds the file can read it.
        </AppText>
        <Button
          label="Create backup"
          icon={Archive}
          variant="primary"
          onPress={() => startBackup(store)}
        />
        <RestoreButton />
      </Card>
      {undo && <UndoCard undo={undo} zone={zone} />}
    </>
  );
}
