import BellRing from "lucide-react-native/icons/bell-ring";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { DetailRow } from "@/components/ui/card";
import { runOrAlert } from "@/components/ui/dialog";
import { Tag } from "@/components/ui/tag";
import { formatDay } from "@/domain/calendar";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { LIMITS } from "@/registry/limits";
import { SOUND_LABELS } from "@/registry/sounds";
import { selectRemindersOffReason } from "@/store/reminder-status";

function Permission(): ReactElement {
  const { reminders } = useAppStore();
  const openSystemSettings = reminders.systemPages.app;
  const access = useStoreState((state) => state.reminders.access);
  const offReason = useStoreState(selectRemindersOffReason);
  const advice = {
    askable: "The app is not allowed to show notifications yet, so none will come.",
    blocked: `Notifications are blocked, so none will come. Allow them in ${openSystemSettings ? "the system's settings" : "this site's settings in your browser"}.`,
    unsupported: "This browser cannot show notifications. Check the dashboard instead.",
  };
  const isAllowed = access?.permission === "granted";
  return (
    <>
      <DetailRow label="Notification permission">
        {isAllowed ? (
          <Tag tone="success">Allowed</Tag>
        ) : offReason ? (
          <Tag tone="danger">Not allowed</Tag>
        ) : (
          <Tag>{access ? "Not asked yet" : "Not known"}</Tag>
        )}
      </DetailRow>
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
        <Button
          label="Turn on reminders"
          variant="primary"
          onPress={() => void reminders.requestPermission()}
        />
      )}
      {openSystemSettings && (
        <Button
          label="Open system settings"
          icon={ExternalLink}
          onPress={() => runOrAlert("The settings did not open", openSystemSettings)}
        />
      )}
    </>
  );
}

/** What the system holds, and whatever stands between that and a reminder on the screen. */
export function ReminderSummary(): ReactElement {
  const { reminders } = useAppStore();
  const scheduled = useStoreState((state) => state.local.scheduled.length);
  const { openBy, hasFailed } = useStoreState((state) => state.reminders);
  return (
    <>
      <AppText variant="subtitle">{`${pluralize(scheduled, "reminder")} scheduled`}</AppText>
      {hasFailed && (
        <Callout
          tone="danger"
          title="Some reminders could not be scheduled"
          actions={[{ label: "Try again", onPress: () => void reminders.refresh() }]}
        />
      )}
      {openBy && (
        <Callout
          tone="warning"
          icon={BellRing}
          title="Some far reminders are not yet scheduled"
          detail={`Only the earliest ${LIMITS.scheduledReminders} can be. Open the app by ${formatDay(openBy)} to schedule more.`}
        />
      )}
      {reminders.needsOpenApp && (
        <AppText>In a browser, reminders show only while this page is open.</AppText>
      )}
      <Permission />
    </>
  );
}
