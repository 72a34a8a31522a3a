import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Gauge from "lucide-react-native/icons/gauge";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CARD_CLASSES } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconNote } from "@/components/ui/icon-note";
import { ProgressRing } from "@/components/ui/progress-ring";
import type { TextColor } from "@/components/ui/tone";
import { Touchable } from "@/components/ui/touchable";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { getDeadlineStatus, type Agenda } from "@/domain/agenda";
import { daysBetween, formatDay } from "@/domain/calendar";
import { formatKmRemaining } from "@/domain/distance";
import { selectThresholds } from "@/domain/thresholds";
import { formatWallTime } from "@/domain/wall-clock";
import { useNextReminder } from "@/hooks/use-next-reminder";
import { useHousehold, useRecord, useStoreState } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Deadline } from "@/schema/current";
import { mergeClasses } from "@/theme/merge-classes";
import { useTextScale } from "@/theme/use-text-scale";

import { getHeroText } from "./hero-text";

/** The ring closes over the year before a due date, by a square root so that the last days show. */
const RING_DAYS = 365;
const MIN_PROGRESS = 0.02;
/** From this text size on, a title no longer fits beside the ring. */
const LARGE_TEXT = 1.3;

const UNREMINDED = {
  waiting: "Its reminder is not scheduled yet",
  off: "You will not be reminded",
  none: "No reminder to come",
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

export function HeroCard({ agenda }: { agenda: Agenda }): ReactElement | null {
  const today = useStoreState((state) => state.today);
  const text = getHeroText(agenda, today);
  const vehicle = useRecord("vehicles", text?.lead.vehicleId);
  const thresholds = selectThresholds(useHousehold());
  const isStacked = useTextScale() >= LARGE_TEXT;
  if (!text || !vehicle) return null;

  const { lead, needsAttention, title, subject, others, vehicles } = text;
  const reached = lead === agenda.reached[0] && thresholds.get(lead.id);
  const { tone } = getDeadlineStatus(lead, today);
  const color = reached ? "warning" : tone === "neutral" ? "accent" : tone;
  const heading = (
    <>
      <AppText variant="eyebrow" color={color}>
        {needsAttention ? "Needs attention" : "Next deadline"}
      </AppText>
      <AppText variant={tone === "danger" ? "banner" : "headline"}>{title}</AppText>
      {subject && <AppText color="ink">{subject}</AppText>}
    </>
  );
  const note =
    others.length > 0 ? (
      <IconNote icon={TriangleAlert} color="warning">{`Also ${others.join(" and ")}`}</IconNote>
    ) : (
      !needsAttention && <NextReminder deadline={lead} />
    );
  return (
    <Touchable
      className={mergeClasses(CARD_CLASSES, "gap-0.5 rounded-hero px-4 py-3")}
      onPress={() => goTo.deadline(lead.id)}
    >
      {isStacked && heading}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          {!isStacked && heading}
          <AppText>
            {reached
              ? formatKmRemaining(reached.kmRemaining, vehicle.distanceUnit)
              : formatDay(lead.dueDate)}
            {" · "}
            {vehicles > 1 ? (
              `${formatCount(vehicles)}\u00a0vehicles`
            ) : (
              <VehicleLabel vehicle={vehicle} />
            )}
          </AppText>
          {!isStacked && note}
        </View>
        {reached ? (
          <ProgressRing progress={1} color="warning">
            <Icon icon={Gauge} color="warning" size={32} />
          </ProgressRing>
        ) : (
          <Countdown days={daysBetween(today, lead.dueDate)} color={color} />
        )}
      </View>
      {isStacked && note}
    </Touchable>
  );
}
