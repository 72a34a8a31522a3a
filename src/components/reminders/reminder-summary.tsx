import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { DetailRow } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { formatDay } from "@/domain/calendar";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import { SOUND_LABELS } from "@/registry/sounds";
import {
  selectComingCount,
  selectHasSchedulingFailed,
  selectRemindersOffReason,
} from "@/store/reminder-status";
import { selectHousehold } from "@/store/state";

import { SystemPageButton } from "./system-page-button";

function Count(): ReactElement {
  const areOff = useStoreState((state) => selectRemindersOffReason(state) !== null);
  const coming = useStoreState(selectComingCount);
  const hasFollowUps = useStoreState((state) => selectHousehold(state).settings.remindWhenOverdue);
  return (
    <View>
      <AppText variant="subtitle">
        {areOff ? "No reminders will come" : `${pluralize(coming, "reminder")} scheduled`}
      </AppText>
      {hasFollowUps && coming > 0 && (
        <AppText variant="caption">
          Follow-ups take the places that are left, and stop when a job is done.
        </AppText>
      )}
    </View>
  );
}

/** Whatever keeps reminders from showing, with its remedy. */
function Obstacles(): ReactElement {
  const { reminders } = useAppStore();
  const access = useStoreState((state) => state.reminders.access);
  const offReason = useStoreState(selectRemindersOffReason);
  const hasFailed = useStoreState(selectHasSchedulingFailed);
  const advice = {
    askable: "The app is not allowed to show notifications yet.",
    blocked: `Notifications are blocked. Allow them in ${reminders.systemPages.app ? "the system's settings" : "this site's settings in your browser"}.`,
    unsupported: "This browser cannot show notifications. Check the dashboard instead.",
  };
  return (
    <>
      {hasFailed && (
        <Callout
          tone="danger"
          title="Some reminders could not be scheduled"
          actions={[{ label: "Try again", onPress: reminders.refresh }]}
        />
      )}
      {offReason && <Callout tone="danger" title="Reminders are off" detail={advice[offReason]} />}
      {access?.blockedSounds.map((sound) => (
        <Callout
          key={sound}
          tone="danger"
          title={`Reminders with the sound “${SOUND_LABELS[sound]}” are blocked`}
          detail="Switch their category on in the system's notification settings."
        />
      ))}
      {access?.permission === "askable" && (
        <Button label="Turn on reminders" variant="primary" onPress={reminders.requestPermission} />
      )}
    </>
  );
}

function PermissionRow(): ReactElement {
  const permission = useStoreState((state) => state.reminders.access?.permission);
  const areOff = useStoreState((state) => selectRemindersOffReason(state) !== null);
  return (
    <DetailRow label="Notification permission">
      {permission === "granted" ? (
        <Tag tone="success">Allowed</Tag>
      ) : areOff ? (
        <Tag tone="danger">Not allowed</Tag>
      ) : (
        <Tag>{permission ? "Not asked yet" : "Not known"}</Tag>
      )}
    </DetailRow>
  );
}

/** What the system holds, and whatever stands between that and a reminder on the screen. */
export function ReminderSummary(): ReactElement {
  const { needsOpenApp } = useAppStore().reminders;
  const openBy = useStoreState((state) => state.reminders.openBy);
  return (
    <>
      <Count />
      {openBy && (
        <Callout
          tone="warning"
          icon={BellRing}
          title="Some far reminders are not yet scheduled"
          detail={`Only the earliest ${LIMITS.scheduledReminders} can be. Open the app by ${formatDay(openBy)} to schedule more.`}
        />
      )}
      {needsOpenApp && (
        <AppText variant="caption" color="ink-soft">
          In a browser, reminders show only while this page is open.
        </AppText>
      )}
      <PermissionRow />
      <Obstacles />
      <SystemPageButton page="app" />
    </>
  );
}

/** The count and real obstacles only, for the end of a restore. */
export function RestoredReminders(): ReactElement {
  const isBlocked = useStoreState((state) => selectRemindersOffReason(state) === "blocked");
  return (
    <>
      <Count />
      <Obstacles />
      {isBlocked && <SystemPageButton page="app" />}
    </>
  );
}
