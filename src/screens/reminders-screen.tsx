import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";

import { DEADLINE_HUES, DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { ReminderSummary } from "@/components/reminders/reminder-summary";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { runOrAlert } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import { showToast } from "@/components/ui/toast";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { describeReminder } from "@/domain/reminder-schedule";
import { formatWallTime, wallTimeAt } from "@/domain/wall-clock";
import { useClockReading } from "@/hooks/use-clock-reading";
import { useReminderList, type ReminderEntry } from "@/hooks/use-reminder-list";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { goBack, goTo } from "@/navigation/routes";

const SECTIONS = [
  { delivery: "coming", title: "Scheduled" },
  { delivery: "waiting", title: "Waiting" },
  { delivery: "off", title: "Will not show" },
] as const;

function StatusCard(): ReactElement {
  const { reminders } = useAppStore();
  const isAllowed = useStoreState((state) => state.reminders.access?.permission === "granted");
  const sendTest = (): Promise<void> =>
    runOrAlert("The test was not sent", () =>
      reminders.sendTest().then(() => showToast("Test reminder sent")),
    );
  return (
    <Card className="gap-3">
      <ReminderSummary />
      {isAllowed && <Button label="Send a test reminder" icon={BellRing} onPress={sendTest} />}
      <Button
        variant="link"
        label="Not getting reminders?"
        onPress={() => goTo.settingsPage("reminder-help")}
      />
    </Card>
  );
}

function ReminderRow({ entry }: { entry: ReminderEntry }): ReactElement {
  const { schedule, offsetDays, fireAt, delivery, vehicle } = entry;
  const { deadline } = schedule;
  const time = formatWallTime(wallTimeAt(fireAt, useClockReading().zone));
  const hue = delivery === "coming" ? DEADLINE_HUES[deadline.type] : undefined;
  return (
    <ListRow
      leading={<IconTile icon={DEADLINE_ICONS[deadline.type]} hue={hue} />}
      title={deadline.title}
      onPress={() => goTo.deadline(deadline.id)}
    >
      <AppText variant="caption" color="ink-soft">
        <VehicleLabel vehicle={vehicle} />
      </AppText>
      <AppText variant="caption">{`${time} · ${describeReminder(schedule, offsetDays)}`}</AppText>
    </ListRow>
  );
}

export function RemindersScreen(): ReactElement {
  const { entries, unlisted } = useReminderList();
  const sections = SECTIONS.map(({ delivery, title }) => ({
    key: delivery,
    title,
    data: entries.filter((entry) => entry.delivery === delivery),
  })).filter(({ data }) => data.length > 0);
  return (
    <Screen
      header={
        <ScreenTitle
          title="Reminders"
          caption="What this device will show, and when"
          onBack={goBack}
        />
      }
    >
      <ScreenSectionList
        header={<StatusCard />}
        sections={sections}
        renderItem={(entry) => <ReminderRow entry={entry} />}
        footer={
          unlisted > 0 && (
            <AppText className="text-center">{`${formatCount(unlisted)} more are waiting.`}</AppText>
          )
        }
      />
    </Screen>
  );
}
