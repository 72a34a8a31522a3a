import BellRing from "lucide-react-native/icons/bell-ring";
import { useMemo, type ReactElement } from "react";

import { DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { goBack, goTo } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Copy } from "@/components/ui/copy";
import { attempt } from "@/components/ui/dialog";
import { GlyphTile } from "@/components/ui/glyph";
import { Page, PageTitle } from "@/components/ui/page";
import { line, ListBody, titled, type Line } from "@/components/ui/page-body";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { showToast } from "@/components/ui/toast";
import { deadlineName } from "@/domain/household";
import type { Deadline } from "@/domain/records";
import { describeOffset, planReminders } from "@/domain/reminder-plan";
import { formatWallTime, wallTimeAt } from "@/domain/wall-clock";
import { useHousehold, useTracker, useTrackerState } from "@/hooks/use-tracker";
import { indexById } from "@/lib/collections";
import { formatCount } from "@/lib/format";
import { reminderId } from "@/services/reminders/notification";

import { ReminderHelp } from "./reminder-help";
import { ReminderSummary } from "./reminder-summary";

/** The scheduled reminders and the first of the waiting ones. Each deadline shows all of its own. */
const MOST_LISTED = 200;

function StatusPanel(): ReactElement {
  const { reminders } = useTracker();
  const isAllowed = useTrackerState((state) => state.reminders.access?.permission === "granted");
  const sendTest = (): void =>
    attempt("The test was not sent", () =>
      reminders.sendTest().then(() => showToast("Test reminder sent")),
    );
  return (
    <Panel className="gap-3">
      <ReminderSummary />
      {isAllowed && <Button label="Send a test reminder" icon={BellRing} onPress={sendTest} />}
      <ReminderHelp />
    </Panel>
  );
}

export function RemindersPage(): ReactElement {
  const { clock } = useTracker().device;
  const household = useHousehold();
  const zone = useTrackerState((state) => state.zone);
  const scheduled = useTrackerState((state) => state.notes.scheduled);

  const lines = useMemo(() => {
    const reminderLine = (
      deadline: Deadline,
      offsetDays: number,
      fireAt: number,
      tone: "done" | "calm",
    ): Line =>
      line(reminderId(deadline.id, offsetDays), () => (
        <Row
          leading={<GlyphTile icon={DEADLINE_ICONS[deadline.type]} tone={tone} />}
          title={deadlineName(household, deadline)}
          onPress={() => goTo.deadline(deadline.id)}
        >
          <Copy kind="caption">{`${formatWallTime(wallTimeAt(fireAt, zone))} · ${describeOffset(offsetDays)}`}</Copy>
        </Row>
      ));
    const held = scheduled.flatMap(({ deadlineId, offsetDays, fireAt }) => {
      const deadline = indexById(household.deadlines).get(deadlineId);
      return deadline ? reminderLine(deadline, offsetDays, Date.parse(fireAt), "done") : [];
    });
    const heldIds = new Set(scheduled.map(({ systemId }) => systemId));
    const { earliest, total } = planReminders(
      household.deadlines,
      household.settings,
      { now: clock.now(), zone },
      MOST_LISTED,
    );
    const waiting = earliest
      .filter(({ deadline, offsetDays }) => !heldIds.has(reminderId(deadline.id, offsetDays)))
      .map(({ deadline, offsetDays, fireAt }) =>
        reminderLine(deadline, offsetDays, fireAt, "calm"),
      );
    const unlisted = total - earliest.length;
    return [
      line("status", () => <StatusPanel />),
      ...titled("Scheduled", held),
      ...titled("Waiting", waiting),
      ...(unlisted > 0
        ? [
            line("rest", () => (
              <Copy className="text-center">{`${formatCount(unlisted)} more are waiting.`}</Copy>
            )),
          ]
        : []),
    ];
  }, [clock, household, scheduled, zone]);

  return (
    <Page
      header={
        <PageTitle
          title="Reminders"
          caption="What this device will show, and when"
          onBack={goBack}
        />
      }
    >
      <ListBody lines={lines} />
    </Page>
  );
}
