import Archive from "lucide-react-native/icons/archive";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Tag } from "@/components/ui/tag";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatCount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import { selectIsBackupCurrent, selectLastBackup } from "@/store/backup-status";

import { AutomaticBackupRow } from "./automatic-backup-row";
import { startBackup } from "./backup-flow";
import { LeftOutFiles } from "./left-out-files";
import { startRestore } from "./restore-flow";

const BUTTON_WIDTH = 142;

export function BackupCard(): ReactElement {
  const store = useAppStore();
  const last = useStoreState(selectLastBackup);
  const isCurrent = useStoreState(selectIsBackupCurrent);
  const zone = useStoreState((state) => state.zone);
  const hasStopped = useStoreState((state) => state.backup.failure !== null);
  const none = hasStopped ? "None found" : "Never";
  const earlierSets = useStoreState((state) => state.earlierSets.length);
  const { isSupported, hasSystemFolder } = store.backups.automatic;
  const isAutomatic = useStoreState((state) => state.local.backupFolder !== null);
  // While automatic backup works, its own row says whether the data has changed.
  const showsChanges = (!isAutomatic || hasStopped) && !(isCurrent && last?.leftOut);
  const advice =
    isAutomatic && !hasSystemFolder
      ? "A folder on this device is lost with it, so keep a copy elsewhere."
      : "A backup takes your data to a new phone.";
  const keptBackups = useStoreState((state) => state.backup.listed.length);
  return (
    <MenuGroup title="Backup">
      <View className="gap-2 py-3">
        <DetailRow label="Last backup">{last ? formatInstant(last.at, zone) : none}</DetailRow>
        {last?.leftOut && <LeftOutFiles {...last.leftOut} />}
        {last && showsChanges && (
          <DetailRow label="Since then">
            {isCurrent ? (
              <Tag tone="success">Nothing changed</Tag>
            ) : (
              <Tag tone="warning">Your data changed</Tag>
            )}
          </DetailRow>
        )}
        <Columns minWidth={BUTTON_WIDTH}>
          <Button label="Create backup" variant="primary" onPress={() => startBackup(store)} />
          <Button label="Restore backup" onPress={() => startRestore(store)} />
        </Columns>
        <AppText variant="caption">{`${advice} Anyone who holds the file can read it.`} </AppText>
      </View>
      <AutomaticBackupRow />
      {isSupported && (
        <MenuRow
          icon={Archive}
          label="Kept backups"
          value={keptBackups > 0 ? formatCount(keptBackups) : undefined}
          onPress={() => goTo.settingsPage("backups")}
        />
      )}
      <MenuRow
        icon={Undo2}
        label="Earlier data"
        value={earlierSets > 0 ? pluralize(earlierSets, "set") : "None"}
        onPress={() => goTo.settingsPage("earlier-data")}
      />
    </MenuGroup>
  );
}
