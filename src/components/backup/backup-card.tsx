import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card, DetailRow } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { selectIsBackupCurrent, selectLastBackup } from "@/store/backup-status";

import { AutomaticBackupCard } from "./automatic-backup-card";
import { startBackup } from "./backup-flow";
import { LeftOutFiles } from "./left-out-files";
import { RestoreButton } from "./restore-button";

export function BackupCard(): ReactElement {
  const store = useAppStore();
  const last = useStoreState(selectLastBackup);
  const isCurrent = useStoreState(selectIsBackupCurrent);
  const zone = useStoreState((state) => state.zone);
  const hasStopped = useStoreState((state) => state.backup.failure !== null);
  const none = hasStopped ? "None found" : "Never";
  return (
    <>
      <Card title="Backup" className="gap-3">
        <DetailRow label="Last backup">{last ? formatInstant(last.at, zone) : none}</DetailRow>
        {last?.leftOut && <LeftOutFiles {...last.leftOut} />}
        {last && !(isCurrent && last.leftOut) && (
          <DetailRow label="Since then">
            {isCurrent ? (
              <Tag tone="success">Nothing changed</Tag>
            ) : (
              <Tag tone="warning">Your data changed</Tag>
            )}
          </DetailRow>
        )}
        <AppText>
          A backup takes your data to a new phone. Anyone who holds the file can read it.
        </AppText>
        <Button
          label="Create backup"
          icon={Archive}
          variant="primary"
          onPress={() => startBackup(store)}
        />
        <RestoreButton />
      </Card>
      <AutomaticBackupCard />
    </>
  );
}
