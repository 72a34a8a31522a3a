import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { SystemPageButton } from "@/components/reminders/system-page-button";
import { SettingsSubScreen } from "@/components/settings/settings-sub-screen";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useAppStore } from "@/hooks/use-store";

type Tip = [title: string, advice: string];

const TIPS = Platform.select<Tip[]>({
  android: [
    [
      "Unused apps are paused",
      "After a few months Android pauses an app and drops its reminders. In this app's system settings, switch off “Pause app activity if unused”.",
    ],
    [
      "Battery savers",
      "Some phones stop the reminders of apps that they restrict. Set this app's battery use to “Unrestricted”.",
    ],
    [
      "After a force stop or travel",
      "Open the app once, and it schedules everything again. A reminder that falls while the phone is off, or not yet unlocked after a restart, is lost.",
    ],
  ],
  ios: [
    [
      "Focus and summaries",
      "A Focus or the Scheduled Summary can hold reminders back. Allow this app to deliver immediately.",
    ],
    [
      "Offloaded apps",
      "iOS can remove an app that you seldom use. Switch off “Offload Unused Apps” in the system's settings.",
    ],
    ["After travel", "Open the app once, and it schedules everything again for the new time zone."],
  ],
  default: [
    [
      "Keep the page open",
      "A browser shows reminders only while this page is open and the computer is awake. Phone browsers mostly show none.",
    ],
    [
      "On an Android phone",
      "In the phone app's system settings, switch off “Pause app activity if unused”, and keep battery savers from restricting it.",
    ],
  ],
});

const EXACT_ALARMS: Tip = [
  "Exact alarms",
  "Allow “Alarms & reminders” in the system's settings. Without it, a reminder can come a day or more late.",
];

const WRONG_CLOCK: Tip = [
  "A wrong clock",
  "Reminders follow this device's date and time. Let it set them automatically, then open the app once.",
];

export function ReminderHelpScreen(): ReactElement {
  const { alarms } = useAppStore().reminders.systemPages;
  return (
    <SettingsSubScreen title="Not getting reminders?">
      <Card>
        {[...TIPS, WRONG_CLOCK, ...(alarms ? [EXACT_ALARMS] : [])].map(([title, advice]) => (
          <View key={title}>
            <AppText variant="control">{title}</AppText>
            <AppText>{advice}</AppText>
          </View>
        ))}
        <SystemPageButton page="alarms" />
      </Card>
    </SettingsSubScreen>
  );
}
