import type { ReactElement } from "react";

import { BackupCard } from "@/components/backup/backup-card";
import { IntervalsCard } from "@/components/deadlines/intervals-card";
import { NotificationsCard, ReminderDefaultsCard } from "@/components/reminders/reminder-settings";
import { CurrencyCard } from "@/components/settings/currency-card";
import { EarlierDataCard } from "@/components/settings/earlier-data-card";
import { StorageWarning } from "@/components/settings/storage-warning";
import { AppText } from "@/components/ui/app-text";
import { Card, DetailRow } from "@/components/ui/card";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { useAppStore } from "@/hooks/use-store";
import { DISCLAIMER } from "@/registry/disclaimer";

export function AppSettingsScreen(): ReactElement {
  const { appVersion } = useAppStore().startup;
  return (
    <Screen header={<ScreenTitle title="Settings" caption="Reminders, backup and defaults" />}>
      <ScreenScrollView>
        <NotificationsCard />
        <BackupCard />
        <EarlierDataCard />
        <StorageWarning />
        <ReminderDefaultsCard />
        <IntervalsCard />
        <CurrencyCard />
        <Card title="About" className="gap-3">
          <DetailRow label="Vehicle Deadline Tracker">{`Version ${appVersion}`}</DetailRow>
          <AppText>
            Free, with no account and no ads. Your data stays on this device, and a file leaves it
            only when you share it.
          </AppText>
          <AppText>
            {DISCLAIMER} The app does not verify obligations, payments or insurance cover. Reminders
            depend on the system’s permissions and settings, and do not replace those documents.
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
