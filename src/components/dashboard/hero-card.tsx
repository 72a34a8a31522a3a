import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { goTo } from "@/components/shell/navigation";
import { Copy, Plate } from "@/components/ui/copy";
import { Glyph } from "@/components/ui/glyph";
import { PANEL_CLASSES } from "@/components/ui/panel";
import { Touchable } from "@/components/ui/touchable";
import type { Agenda } from "@/domain/agenda";
import { daysBetween, formatDay } from "@/domain/calendar";
import { vehicleName } from "@/domain/household";
import type { Deadline } from "@/domain/records";
import { formatWallTime } from "@/domain/wall-clock";
import { useReminderLister } from "@/hooks/use-reminder-lister";
import { useRecord, useTrackerState } from "@/hooks/use-tracker";
import { countOf, formatCount } from "@/lib/format";
import { remindersOffReason } from "@/store/selectors";
import { mergeClasses } from "@/theme/merge-classes";

function NextReminder({ deadline }: { deadline: Deadline }): ReactElement {
  const next = useReminderLister()(deadline).find(({ hasPassed }) => !hasPassed);
  const areOff = useTrackerState((state) => remindersOffReason(state) !== null);
  const willCome = next !== undefined && !areOff;
  const colour = willCome ? "ink-soft" : "soon";
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <Glyph icon={willCome ? Bell : BellOff} colour={colour} size={14} />
      <Copy kind="caption" colour={colour} className="shrink">
        {willCome ? `Next reminder ${formatWallTime(next)}` : "You will not be reminded"}
      </Copy>
    </View>
  );
}

/** `first` is the oldest overdue deadline, or else the next one. */
export function HeroCard({ first, overdue }: { first: Deadline; overdue: number }): ReactElement {
  const vehicle = useRecord("vehicles", first.vehicleId);
  const days = useTrackerState((state) => daysBetween(state.today, first.dueDate));
  const countdown = days === 0 ? "Today" : countOf(days, "day");
  return (
    <Touchable
      className={mergeClasses(PANEL_CLASSES, "gap-1 rounded-hero p-4")}
      onPress={() => goTo.deadline(first.id)}
    >
      <Copy kind="eyebrow">{overdue > 0 ? "Needs attention" : "Next deadline"}</Copy>
      <Copy kind="hero" colour={overdue > 0 ? "late" : "ink"} allowFontScaling={false}>
        {overdue > 0 ? `${formatCount(overdue)} overdue` : countdown}
      </Copy>
      <Copy colour="ink" numberOfLines={1}>
        {`${overdue > 1 ? "Oldest: " : ""}${first.title}`}
      </Copy>
      {vehicle && (
        <Copy numberOfLines={1}>
          {formatDay(first.dueDate)} · <Plate>{vehicle.plate}</Plate> · {vehicleName(vehicle)}
        </Copy>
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
          className={mergeClasses(PANEL_CLASSES, "min-w-[28%] grow items-center p-3")}
        >
          <Copy kind="headline" colour={isTrouble ? "late" : "ink"}>
            {formatCount(count)}
          </Copy>
          <Copy kind="eyebrow">{label}</Copy>
        </View>
      ))}
    </View>
  );
}
