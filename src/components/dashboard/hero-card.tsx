import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, PlateText } from "@/components/ui/app-text";
import { CARD_CLASSES } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { Agenda } from "@/domain/agenda";
import { daysBetween, formatDay } from "@/domain/calendar";
import { getVehicleName } from "@/domain/household";
import { formatWallTime } from "@/domain/wall-clock";
import type { Deadline } from "@/format/current";
import { useReminderLister } from "@/hooks/use-reminder-lister";
import { useRecord, useStoreState } from "@/hooks/use-store";
import { formatCount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import { selectRemindersOffReason } from "@/store/reminder-status";
import { mergeClasses } from "@/theme/merge-classes";

function NextReminder({ deadline }: { deadline: Deadline }): ReactElement {
  const next = useReminderLister()(deadline).find(({ hasPassed }) => !hasPassed);
  const areOff = useStoreState((state) => selectRemindersOffReason(state) !== null);
  const willCome = next !== undefined && !areOff;
  const color = willCome ? "ink-soft" : "warning";
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <Icon icon={willCome ? Bell : BellOff} color={color} size={14} />
      <AppText variant="caption" color={color} className="shrink">
        {willCome ? `Next reminder ${formatWallTime(next)}` : "You will not be reminded"}
      </AppText>
    </View>
  );
}

/** `first` is the oldest overdue deadline, or else the next one. */
export function HeroCard({ first, overdue }: { first: Deadline; overdue: number }): ReactElement {
  const vehicle = useRecord("vehicles", first.vehicleId);
  const days = useStoreState((state) => daysBetween(state.today, first.dueDate));
  const countdown = days === 0 ? "Today" : pluralize(days, "day");
  return (
    <Touchable
      className={mergeClasses(CARD_CLASSES, "gap-1 rounded-hero p-4")}
      onPress={() => goTo.deadline(first.id)}
    >
      <AppText variant="eyebrow">{overdue > 0 ? "Needs attention" : "Next deadline"}</AppText>
      <AppText variant="hero" color={overdue > 0 ? "danger" : "ink"} allowFontScaling={false}>
        {overdue > 0 ? `${formatCount(overdue)} overdue` : countdown}
      </AppText>
      <AppText color="ink" numberOfLines={1}>
        {`${overdue > 1 ? "Oldest: " : ""}${first.title}`}
      </AppText>
      {vehicle && (
        <AppText numberOfLines={1}>
          {formatDay(first.dueDate)} · <PlateText>{vehicle.plate}</PlateText> ·{" "}
          {getVehicleName(vehicle)}
        </AppText>
      )}
      {overdue === 0 && <NextReminder deadline={first} />}
    </Touchable>
  );
}

export function CountTiles({ agenda }: { agenda: Agenda }): ReactElement {
  const tiles = [
    { label: "Overdue", count: agenda.overdue.length, isTrouble: agenda.overdue.length > 0 },
    { label: "Upcoming", count: agenda.upcoming.length },
    { label: "Later", count: agenda.later.length },
  ];
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map(({ label, count, isTrouble }) => (
        <View
          key={label}
          accessible
          className={mergeClasses(CARD_CLASSES, "min-w-[28%] grow items-center p-3")}
        >
          <AppText variant="headline" color={isTrouble ? "danger" : "ink"}>
            {formatCount(count)}
          </AppText>
          <AppText variant="eyebrow">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
