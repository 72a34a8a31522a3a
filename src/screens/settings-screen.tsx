import Archive from "lucide-react-native/icons/archive";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Repeat from "lucide-react-native/icons/repeat";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import { BackupCard } from "@/components/backup/backup-card";
import { NotificationsCard, ReminderDefaultsCard } from "@/components/reminders/reminder-settings";
import { CurrencyRow } from "@/components/settings/currency-row";
import { StorageWarning } from "@/components/settings/storage-warning";
import { SpreadsheetMenu } from "@/components/spreadsheets/spreadsheet-buttons";
import { AppText } from "@/components/ui/app-text";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatCount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import { DISCLAIMER } from "@/registry/disclaimer";

export function AppSettingsScreen(): ReactElement {
  const { appVersion } = useAppStore().startup;
  const earlierSets = useStoreState((state) => state.earlierSets.length);
  const { isSupported } = useAppStore().backups.automatic;
  const keptBackups = useStoreState((state) => state.backup.listed.length);
  return (
    <Screen header={<ScreenTitle title="Settings" caption="Reminders, backup and defaults" />}>
      <ScreenScrollView>
        <NotificationsCard />
        <BackupCard />
        <StorageWarning />
        <MenuGroup>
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
        <ReminderDefaultsCard />
        <MenuGroup title="Deadlines">
          <MenuRow
            icon={Repeat}
            label="Renewal intervals"
            onPress={() => goTo.settingsPage("intervals")}
          />
          <CurrencyRow />
        </MenuGroup>
        <SpreadsheetMenu />
        <MenuGroup title="About">
          <MenuRow
            icon={LifeBuoy}
            label="Not getting reminders?"
            onPress={() => goTo.settingsPage("reminder-help")}
          />
          <MenuRow
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => goTo.settingsPage("privacy")}
          />
          <AppText variant="caption" color="ink-soft" className="py-3">
            Version {appVersion}. Free, with no account and no ads. {DISCLAIMER} The app does not
            verify obligations, payments or insurance cover. Reminders depend on the system’s
            permissions and settings, and do not replace those documents.
          </AppText>
        </MenuGroup>
      </ScreenScrollView>
    </Screen>
  );
}
