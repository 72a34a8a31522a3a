import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import Gauge from "lucide-react-native/icons/gauge";
import Paperclip from "lucide-react-native/icons/paperclip";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, IconTile } from "@/components/ui/icon";
import { IconNote } from "@/components/ui/icon-note";
import { ListRow } from "@/components/ui/list-row";
import { TONES } from "@/components/ui/tone";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { isActive, isSold } from "@/domain/active";
import { getDeadlineStatus } from "@/domain/agenda";
import { daysBetween, formatDay } from "@/domain/calendar";
import {
  estimateThresholdDay,
  formatEstimate,
  formatKmRemaining,
  getKmRemaining,
} from "@/domain/distance";
import { selectAttachments } from "@/domain/documents";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import { selectThresholds } from "@/domain/thresholds";
import { useCurrency } from "@/hooks/use-currency";
import { useNextReminder } from "@/hooks/use-next-reminder";
import { useOdometer } from "@/hooks/use-odometer";
import { useRecord, useStoreState } from "@/hooks/use-store";
import { formatAmount } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Deadline, Vehicle } from "@/schema/current";
import { selectHousehold } from "@/store/state";

import { DEADLINE_HUES, DEADLINE_ICONS } from "./deadline-icons";
import { useCompletion } from "./use-completion";

/** Nothing is due on a vehicle that is sold. */
const LEFT_OPEN = { tone: "neutral", label: "Not completed" } as const;

function AttachmentMark({ deadlineId }: { deadlineId: string }): ReactElement | null {
  const hasFiles = useStoreState(
    (state) => selectAttachments(selectHousehold(state), deadlineId).length > 0,
  );
  return hasFiles ? (
    <View role="img" aria-label="Has attachments">
      <Icon icon={Paperclip} size={13} />
    </View>
  ) : null;
}

function DistanceNote({
  deadline,
  vehicle,
}: {
  deadline: Deadline;
  vehicle: Vehicle;
}): ReactElement | null {
  const today = useStoreState((state) => state.today);
  const odometer = useOdometer(vehicle);
  const km = getKmRemaining(deadline, odometer);
  if (km === null) return null;
  const estimate = estimateThresholdDay(deadline, odometer);
  const remaining = formatKmRemaining(km, vehicle.distanceUnit);
  return (
    <IconNote icon={Gauge} color={km > 0 ? "ink-soft" : "warning"}>
      {estimate ? `${remaining}, ${formatEstimate(estimate, today)}` : remaining}
    </IconNote>
  );
}

/** Reminders that are off altogether have the dashboard's banner, so rows do not repeat it. */
function ReminderNote({ deadline }: { deadline: Deadline }): ReactElement | null {
  return useNextReminder(deadline).status === "none" ? (
    <IconNote icon={BellOff} color="warning">
      No reminder to come
    </IconNote>
  ) : null;
}

const DeadlineRow = memo(function DeadlineRow({
  deadline,
}: {
  deadline: Deadline;
}): ReactElement | null {
  const vehicle = useRecord("vehicles", deadline.vehicleId);
  const today = useStoreState((state) => state.today);
  const currency = useCurrency();
  const complete = useCompletion(deadline);
  const windowDays = useStoreState((state) => selectHousehold(state).settings.upcomingWindowDays);
  const kmRemaining = useStoreState(
    (state) => selectThresholds(selectHousehold(state)).get(deadline.id)?.kmRemaining ?? Infinity,
  );
  // The row can re-render after its vehicle is deleted, before the list drops it.
  if (!vehicle) return null;
  const { id, type, title, amount, dueDate } = deadline;
  const isOpen = deadline.status === "open";
  const isPending = isOpen && isActive(deadline, vehicle);
  const done = {
    label: "Done",
    accessibilityLabel: `Done: ${title}, ${getVehicleLabel(vehicle)}`,
    icon: Check,
    onPress: complete,
  };
  const isDue = kmRemaining <= 0 || daysBetween(today, dueDate) <= windowDays;
  const byDate = isOpen && !isPending ? LEFT_OPEN : getDeadlineStatus(deadline, today);
  const leadsWithMileage = kmRemaining <= 0 && byDate.tone === "neutral";
  const { tone, label } = leadsWithMileage
    ? { tone: "warning" as const, label: formatKmRemaining(kmRemaining, vehicle.distanceUnit) }
    : byDate;

  return (
    <ListRow
      leading={<IconTile icon={DEADLINE_ICONS[type]} hue={DEADLINE_HUES[type]} />}
      title={title}
      status={
        <AppText variant="tag" color={TONES[tone].color} className="max-w-full">
          {label}
        </AppText>
      }
      action={isPending && isDue ? done : undefined}
      onPress={() => goTo.deadline(id)}
    >
      <AppText variant="caption" color="ink-soft">
        <VehicleLabel vehicle={vehicle} />
        {isSold(vehicle) && " · Sold"}
        {!vehicle.nickname && ` · ${getVehicleName(vehicle)}`}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="caption" className="max-w-full">
          {isOpen ? formatDay(dueDate) : `Due ${formatDay(dueDate)}`}
        </AppText>
        <AttachmentMark deadlineId={id} />
        {amount !== null && (
          <AppText variant="tag" color="ink" className="ml-auto max-w-full">
            {formatAmount(amount, currency)}
          </AppText>
        )}
      </View>
      {isPending && deadline.mileageThresholdKm !== null && !leadsWithMileage && (
        <DistanceNote deadline={deadline} vehicle={vehicle} />
      )}
      {isPending && <ReminderNote deadline={deadline} />}
    </ListRow>
  );
});

export const renderDeadlineRow = (deadline: Deadline): ReactElement => (
  <DeadlineRow deadline={deadline} />
);
