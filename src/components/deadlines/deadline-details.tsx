import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card, DetailRow } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Touchable } from "@/components/ui/touchable";
import { Odometer } from "@/components/vehicles/odometer";
import { isActive } from "@/domain/active";
import { getDeadlineStatus } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import {
  estimateThresholdDay,
  formatDistance,
  formatEstimate,
  formatKmRemaining,
  getKmRemaining,
} from "@/domain/distance";
import { selectAttachments } from "@/domain/documents";
import { getVehicleLabel } from "@/domain/household";
import { formatRule, getRepeatRule } from "@/domain/repeat";
import { getLinks } from "@/domain/series";
import { selectThresholds } from "@/domain/thresholds";
import { useOdometer } from "@/hooks/use-odometer";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { formatAmount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import { DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";
import type { Deadline, Vehicle } from "@/schema/current";

import { DEADLINE_HUES, DEADLINE_ICONS } from "./deadline-icons";

interface Props {
  deadline: Deadline;
  vehicle: Vehicle;
}

export function DeadlineDetails({ deadline, vehicle }: Props): ReactElement {
  const household = useHousehold();
  const { deadlines, settings } = household;
  const today = useStoreState((state) => state.today);
  const { id, type, title, amount, notes, completedKm, mileageThresholdKm } = deadline;
  const isOpen = deadline.status === "open";
  const { tone, label } =
    isOpen && !isActive(deadline, vehicle)
      ? { tone: "neutral" as const, label: "Vehicle sold" }
      : getDeadlineStatus(deadline, today);
  const unit = vehicle.distanceUnit;
  const successor = getLinks(deadlines).next.get(id);
  return (
    <Card className="gap-3 rounded-hero">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 items-start gap-1.5">
          <AppText variant="eyebrow">Due date</AppText>
          <AppText variant="banner">{formatDay(deadline.dueDate)}</AppText>
          <View className="max-w-full flex-row flex-wrap gap-1.5">
            {selectThresholds(household).get(id)?.isReached && (
              <Tag tone="warning">Due by mileage</Tag>
            )}
            <Tag tone={tone}>{label}</Tag>
          </View>
        </View>
        <IconTile icon={DEADLINE_ICONS[type]} hue={DEADLINE_HUES[type]} />
      </View>
      {title !== DEADLINE_TYPE_LABELS[type] && <DetailRow label="Title">{title}</DetailRow>}
      <DetailRow label="Vehicle">{getVehicleLabel(vehicle)}</DetailRow>
      <DetailRow label="Type">{DEADLINE_TYPE_LABELS[type]}</DetailRow>
      <DetailRow label="Repeats">
        {deadline.repeat === "never"
          ? "never"
          : formatRule(getRepeatRule(deadline, settings), unit)}
      </DetailRow>
      {amount !== null && (
        <DetailRow label="Amount">{formatAmount(amount, settings.currency)}</DetailRow>
      )}
      {mileageThresholdKm !== null && (
        <DetailRow label="Mileage threshold">{formatDistance(mileageThresholdKm, unit)}</DetailRow>
      )}
      {!isOpen && completedKm !== null && (
        <DetailRow label="Odometer at completion">{formatDistance(completedKm, unit)}</DetailRow>
      )}
      {successor && <DetailRow label="Next due date">{formatDay(successor.dueDate)}</DetailRow>}
      {notes !== null && (
        <View className="gap-1">
          <AppText>Notes</AppText>
          <AppText selectable color="ink">
            {notes}
          </AppText>
        </View>
      )}
    </Card>
  );
}

/** How far an open deadline is from its mileage threshold. */
export function DistanceCard({ deadline, vehicle }: Props): ReactElement | null {
  const today = useStoreState((state) => state.today);
  const odometer = useOdometer(vehicle);
  const km = getKmRemaining(deadline, odometer);
  if (km === null) return null;
  const estimate = estimateThresholdDay(deadline, odometer);
  return (
    <Card title="Distance" className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag tone={km > 0 ? "neutral" : "warning"}>
          {formatKmRemaining(km, vehicle.distanceUnit)}
        </Tag>
        {estimate && <AppText>{formatEstimate(estimate, today)}</AppText>}
      </View>
      <Odometer vehicle={vehicle} />
    </Card>
  );
}

/** Leads to the deadline before this one, whose policy number and certificate are still wanted. */
export function PreviousCard({ deadline }: { deadline: Deadline }): ReactElement | null {
  const household = useHousehold();
  const { deadlines, settings } = household;
  const previous = getLinks(deadlines).previous.get(deadline.id);
  if (!previous) return null;
  const files = selectAttachments(household, previous.id).length;
  const facts = [
    previous.completedAt ? `Done ${formatDay(previous.completedAt)}` : "Reopened",
    previous.amount !== null && formatAmount(previous.amount, settings.currency),
    files > 0 && pluralize(files, "attachment"),
  ];
  return (
    <Card title="The one before" className="p-0">
      <Touchable
        className="flex-row items-center gap-3 p-4"
        onPress={() => goTo.deadline(previous.id)}
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="control">{`${previous.title}, due ${formatDay(previous.dueDate)}`}</AppText>
          <AppText variant="caption">{facts.filter(Boolean).join(" · ")}</AppText>
          {previous.notes && <AppText numberOfLines={2}>{previous.notes}</AppText>}
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
    </Card>
  );
}
