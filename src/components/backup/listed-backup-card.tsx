import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { withProgress } from "@/components/ui/progress-dialog";
import { Tag } from "@/components/ui/tag";
import { showToast } from "@/components/ui/toast";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatBytes } from "@/lib/format";
import { NoRoomToVerifyError } from "@/store/backup-list-actions";
import { selectLastFolderBackup, type ListedBackup } from "@/store/backup-status";
import type { AppStore } from "@/store/create-store";

import { startRestore } from "./restore-flow";

const KEPT_AS: Partial<Record<NonNullable<ListedBackup["keptAs"]>, string>> = {
  recent: "Last of its day",
  "earlier data": "Last before a restore",
};

export function restoreListedBackup(store: AppStore, backup: ListedBackup): Promise<void> {
  return runOrAlert("Nothing was restored", () =>
    store.backups.automatic.withFile(backup, (picked) => startRestore(store, picked)),
  );
}

async function deleteBackup(store: AppStore, backup: ListedBackup, verifies = true): Promise<void> {
  const { automatic } = store.backups;
  try {
    // Until the list is judged again, another backup may be an only copy without saying so.
    const isDeleted = await withProgress("Deleting the backup", async ({ signal }) => {
      signal.addEventListener("abort", () => void automatic.cancel());
      await automatic.remove([backup], { verifies });
      return !signal.aborted;
    });
    if (isDeleted) showToast("Backup deleted");
  } catch (error) {
    if (!(error instanceof NoRoomToVerifyError)) throw error;
    // Deleting a backup may be the owner's only way to make room.
    const isConfirmed = await confirm({
      title: "No room to check the other backups",
      body: "If one of them is damaged, this one holds more last copies than the list says.",
      confirmLabel: "Delete anyway",
    });
    if (isConfirmed) await deleteBackup(store, backup, false);
  }
}

function describeContents({ keptAs, onlyCopyOf, newestCopyOf }: ListedBackup): string {
  if (keptAs === "unreadable") {
    return "It is damaged or cannot be read now, so the app cannot tell what only it holds.";
  }
  const sentences = [
    onlyCopyOf && `Only copy of ${onlyCopyOf}.`,
    newestCopyOf && `Newest copy of ${newestCopyOf}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

function StatusTag({ backup }: { backup: ListedBackup }): ReactElement | null {
  const newest = useStoreState(selectLastFolderBackup);
  if (backup.keptAs === "unreadable") return <Tag tone="danger">Unreadable</Tag>;
  return backup.address === newest?.address ? <Tag tone="success">Newest</Tag> : null;
}

export function ListedBackupCard({ backup }: { backup: ListedBackup }): ReactElement {
  const store = useAppStore();
  const zone = useStoreState((state) => state.zone);
  const { at, size, keptAs } = backup;
  const title = at ? formatInstant(at, zone) : backup.name;
  const facts = [size && formatBytes(size), keptAs && KEPT_AS[keptAs]].filter(Boolean).join(" · ");
  const contents = describeContents(backup);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this backup?",
      body: [`${title}.`, contents, "This cannot be undone."].filter(Boolean).join(" "),
      confirmLabel: "Delete for good",
    });
    if (isConfirmed) await deleteBackup(store, backup);
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          <AppText variant="subtitle">{title}</AppText>
          {facts !== "" && <AppText variant="caption">{facts}</AppText>}
        </View>
        <StatusTag backup={backup} />
      </View>
      {contents !== "" && <AppText color="ink">{contents}</AppText>}
      <View className="flex-row flex-wrap gap-2.5 pt-1">
        <Button
          label="Restore"
          accessibilityLabel={`Restore the backup of ${title}`}
          shape="pill"
          onPress={() => restoreListedBackup(store, backup)}
        />
        <Button
          label="Delete"
          accessibilityLabel={`Delete the backup of ${title}`}
          variant="danger"
          shape="pill"
          onPress={() => runOrAlert("The backup was not deleted", remove)}
        />
      </View>
    </Card>
  );
}
