import { partition } from "es-toolkit/array/partition";
import Archive from "lucide-react-native/icons/archive";
import { useEffect, useState, type ReactElement } from "react";

import { AutomaticBackupRow } from "@/components/backup/automatic-backup-row";
import { ListedBackupCard } from "@/components/backup/listed-backup-card";
import { useBackupFailure } from "@/components/backup/use-backup-failure";
import { AppText } from "@/components/ui/app-text";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { EmptyView } from "@/components/ui/empty-view";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatBytes } from "@/lib/format";
import { goBack } from "@/navigation/routes";

function ListHeader({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const failure = useBackupFailure();
  if (failure) return <Callout {...failure} />;
  if (!isEmpty) {
    return (
      <AppText className="px-1">
        The last copy of a vehicle, deadline or file stays until you delete it here. Restore can add
        just what is missing.
      </AppText>
    );
  }
  return (
    <>
      <EmptyView
        icon={Archive}
        title="No backups here yet"
        message="Automatic backups are listed here, with what only each one holds."
      />
      <Card className="py-1">
        <AutomaticBackupRow />
      </Card>
    </>
  );
}

export function BackupListScreen(): ReactElement {
  const { automatic } = useAppStore().backups;
  const listed = useStoreState((state) => state.backup.listed);
  const folder = useStoreState((state) => state.local.backupFolder);
  const cause = useStoreState((state) => state.backup.failure?.cause);
  // The folder is read again when it is changed, or when access to it returns.
  const source = `${folder?.id} ${cause}`;
  const [sourceRead, setSourceRead] = useState<string>();
  const isReading = source !== sourceRead;
  useEffect(() => {
    void automatic.refreshList().then(() => setSourceRead(source));
  }, [automatic, source]);

  const rows = listed.map((backup) => ({ ...backup, id: backup.address }));
  const [found, own] = partition(rows, ({ isFound }) => isFound);
  const sections = [
    { key: "own", title: "Made automatically", data: own },
    { key: "found", title: "Found here, kept until you delete them", data: found },
  ]
    .filter(({ data }) => data.length > 0)
    .map((section) => {
      const bytes = section.data.reduce((sum, { size }) => sum + (size ?? 0), 0);
      return { ...section, summary: bytes > 0 ? formatBytes(bytes) : undefined };
    });
  return (
    <Screen header={<ScreenTitle title="Kept backups" caption={folder?.name} onBack={goBack} />}>
      <ScreenSectionList
        sections={sections}
        renderItem={(backup) => <ListedBackupCard backup={backup} />}
        header={<ListHeader isEmpty={rows.length === 0 && !isReading} />}
        footer={isReading && <AppText className="px-1">Reading the folder…</AppText>}
      />
    </Screen>
  );
}
