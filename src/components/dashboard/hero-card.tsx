import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CARD_CLASSES } from "@/components/ui/card";
import { IconNote } from "@/components/ui/icon-note";
import { ProgressRing } from "@/components/ui/progress-ring";
import type { TextColor } from "@/components/ui/tone";
import { Touchable } from "@/components/ui/touchable";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { getDeadlineStatus } from "@/domain/agenda";
import { daysBetween, formatDay } from "@/domain/calendar";
import { formatWallTime } from "@/domain/wall-clock";
import { useNextReminder } from "@/hooks/use-next-reminder";
import { useRecord, useStoreState } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Deadline } from "@/schema/current";
import { mergeClasses } from "@/theme/merge-classes";
import { useTextScale } from "@/theme/use-text-scale";

/** The ring closes over the year before a due date, by a square root so that the last days show. */
const RING_DAYS = 365;
const MIN_PROGRESS = 0.02;
/** From this text size on, a title no longer fits beside the ring. */
const LARGE_TEXT = 1.3;

const UNREMINDED = {
  waiting: "Its reminder is not scheduled yet",
  off: "You will not be reminded",
  none: "You will not be reminded",
};

function NextReminder({ deadline }: { deadline: Deadline }): ReactElement {
  const next = useNextReminder(deadline);
  return next.status === "coming" ? (
    <IconNote icon={Bell}>{`Reminder ${formatWallTime(next)}`}</IconNote>
  ) : (
    <IconNote icon={BellOff} color="warning">
      {UNREMINDED[next.status]}
    </IconNote>
  );
}

/** Its text keeps its size, to stay inside the ring. The deadline's row says the same and grows. */
function Countdown({ days, color }: { days: number; color: TextColor }): ReactElement {
  const count = Math.abs(days);
  const unit = `${count === 1 ? "day" : "days"} ${days < 0 ? "late" : "to go"}`;
  return (
    <ProgressRing
      progress={Math.max(MIN_PROGRESS, 1 - Math.sqrt(Math.max(0, days) / RING_DAYS))}
      color={color === "accent" ? "brand" : color}
    >
      <AppText
        variant="hero"
        allowFontScaling={false}
        className={mergeClasses((days === 0 || count > 999) && "text-[20px] leading-[26px]")}
      >
        {days === 0 ? "Today" : formatCount(count)}
      </AppText>
      {days !== 0 && (
        <AppText variant="chart" allowFontScaling={false} className="text-[10px] leading-[12px]">
          {unit}
        </AppText>
      )}
    </ProgressRing>
  );
}

/** `first` is the oldest overdue deadline, or else the next one. */
export function HeroCard({ first, overdue }: { first: Deadline; overdue: number }): ReactElement {
  const vehicle = useRecord("vehicles", first.vehicleId);
  const today = useStoreState((state) => state.today);
  const { tone } = getDeadlineStatus(first, today);
  const color = tone === "neutral" ? "accent" : tone;
  const isLate = overdue > 0;
  const isStacked = useTextScale() >= LARGE_TEXT;
  const heading = (
    <>
      <AppText variant="eyebrow" color={color}>
        {isLate ? "Needs attention" : "Next deadline"}
      </AppText>
      <AppText variant={isLate ? "banner" : "headline"} numberOfLines={2}>
        {isLate ? `${formatCount(overdue)} overdue` : first.title}
      </AppText>
      {isLate && (
        <AppText color="ink" numberOfLines={1}>
          {`${overdue > 1 ? "Oldest: " : ""}${first.title}`}
        </AppText>
      )}
    </>
  );
  const reminder = !isLate && <NextReminder deadline={first} />;
  return (
    <Touchable
      className={mergeClasses(CARD_CLASSES, "gap-0.5 rounded-hero px-4 py-3")}
      onPress={() => goTo.deadline(first.id)}
    >
      {isStacked && heading}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          {!isStacked && heading}
          <AppText>
            {formatDay(first.dueDate)} · {vehicle && <VehicleLabel vehicle={vehicle} />}
          </AppText>
          {!isStacked && reminder}
        </View>
        <Countdown days={daysBetween(today, first.dueDate)} color={color} />
      </View>
      {isStacked && reminder}
    </Touchable>
  );
}
