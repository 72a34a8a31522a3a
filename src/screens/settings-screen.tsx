import Repeat from "lucide-react-native/icons/repeat";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { BackupCard } from "@/components/backup/backup-card";
import { NotificationsCard, ReminderDefaults } from "@/components/reminders/reminder-settings";
import { CurrencyRow } from "@/components/settings/currency-row";
import { StorageWarning } from "@/components/settings/storage-warning";
import { SpreadsheetMenu } from "@/components/spreadsheets/spreadsheet-buttons";
import { AppText } from "@/components/ui/app-text";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useAppStore } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import { DISCLAIMER } from "@/registry/disclaimer";

export function AppSettingsScreen(): ReactElement {
  const { appVersion } = useAppStore().startup;
  return (
    <Screen header={<ScreenTitle title="Settings" caption="Reminders, backup and defaults" />}>
      <ScreenScrollView>
        <StorageWarning />
        <NotificationsCard />
        <BackupCard />
        <MenuGroup title="Defaults">
          <ReminderDefaults />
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
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => goTo.settingsPage("privacy")}
          />
          <AppText variant="caption" color="ink-soft" className="py-3">
            Version {appVersion}. {DISCLAIMER} Obligations, payments and insurance cover are not
            verified, and reminders depend on the system’s settings.
          </AppText>
        </MenuGroup>
      </ScreenScrollView>
    </Screen>
  );
}
