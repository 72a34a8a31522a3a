import BellRing from "lucide-react-native/icons/bell-ring";
import { useMemo, type ReactElement } from "react";

import { DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { ReminderHelp } from "@/components/reminders/reminder-help";
import { ReminderSummary } from "@/components/reminders/reminder-summary";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { runOrAlert } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { listItem, listSection, ScreenList, type ListItem } from "@/components/ui/screen-content";
import { showToast } from "@/components/ui/toast";
import { getDeadlineName } from "@/domain/household";
import { formatOffset, planReminders } from "@/domain/reminder-plan";
import { formatWallTime, wallTimeAt } from "@/domain/wall-clock";
import type { Deadline } from "@/format/current";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { formatCount } from "@/lib/format";
import { goBack, goTo } from "@/navigation/routes";
import { getReminderId } from "@/services/reminders/notification";

/** The scheduled reminders and the first of the waiting ones. Each deadline shows all of its own. */
const MAX_LISTED = 200;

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
      <ReminderHelp />
    </Card>
  );
}

export function RemindersScreen(): ReactElement {
  const { clock } = useAppStore().device;
  const household = useHousehold();
  const zone = useStoreState((state) => state.zone);
  const scheduled = useStoreState((state) => state.local.scheduled);

  const items = useMemo(() => {
    const reminderItem = (
      deadline: Deadline,
      offsetDays: number,
      fireAt: number,
      tone: "success" | "neutral",
    ): ListItem =>
      listItem(getReminderId(deadline.id, offsetDays), () => (
        <ListRow
          leading={<IconTile icon={DEADLINE_ICONS[deadline.type]} tone={tone} />}
          title={getDeadlineName(household, deadline)}
          onPress={() => goTo.deadline(deadline.id)}
        >
          <AppText variant="caption">{`${formatWallTime(wallTimeAt(fireAt, zone))} · ${formatOffset(offsetDays)}`}</AppText>
        </ListRow>
      ));
    const held = scheduled.flatMap(({ deadlineId, offsetDays, fireAt }) => {
      const deadline = indexById(household.deadlines).get(deadlineId);
      return deadline ? reminderItem(deadline, offsetDays, Date.parse(fireAt), "success") : [];
    });
    const heldIds = new Set(scheduled.map(({ systemId }) => systemId));
    const { earliest, total } = planReminders(
      household.deadlines,
      household.settings,
      { now: clock.now(), zone },
      MAX_LISTED,
    );
    const waiting = earliest
      .filter(({ deadline, offsetDays }) => !heldIds.has(getReminderId(deadline.id, offsetDays)))
      .map(({ deadline, offsetDays, fireAt }) =>
        reminderItem(deadline, offsetDays, fireAt, "neutral"),
      );
    const unlisted = total - earliest.length;
    return [
      listItem("status", () => <StatusCard />),
      ...listSection("Scheduled", held),
      ...listSection("Waiting", waiting),
      ...(unlisted > 0
        ? [
            listItem("rest", () => (
              <AppText className="text-center">{`${formatCount(unlisted)} more are waiting.`}</AppText>
            )),
          ]
        : []),
    ];
  }, [clock, household, scheduled, zone]);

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
      <ScreenList items={items} />
    </Screen>
  );
}
