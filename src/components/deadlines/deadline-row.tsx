import BellOff from "lucide-react-native/icons/bell-off";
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
import { isSold } from "@/domain/active";
import { getDeadlineStatus } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import {
  estimateThresholdDay,
  formatEstimate,
  formatKmRemaining,
  getKmRemaining,
} from "@/domain/distance";
import { selectAttachments } from "@/domain/documents";
import { getVehicleName } from "@/domain/household";
import { useCurrency } from "@/hooks/use-currency";
import { useNextReminder } from "@/hooks/use-next-reminder";
import { useOdometer } from "@/hooks/use-odometer";
import { useRecord, useStoreState } from "@/hooks/use-store";
import { formatAmount } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Deadline, Vehicle } from "@/schema/current";
import { selectHousehold } from "@/store/state";
import { useTextScale } from "@/theme/use-text-scale";

import { DEADLINE_HUES, DEADLINE_ICONS } from "./deadline-icons";

/** Nothing is due on a vehicle that is sold. */
const LEFT_OPEN = { tone: "neutral", label: "Not completed" } as const;

/** With less room than this for the plate and name, the amount goes under them. */
const VEHICLE_WIDTH = 110;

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
  const textScale = useTextScale();
  // The row can re-render after its vehicle is deleted, before the list drops it.
  if (!vehicle) return null;
  const { id, type, title, amount, dueDate } = deadline;
  const isOpen = deadline.status === "open";
  const { tone, label } =
    isOpen && isSold(vehicle) ? LEFT_OPEN : getDeadlineStatus(deadline, today);

  return (
    <ListRow
      leading={<IconTile icon={DEADLINE_ICONS[type]} hue={DEADLINE_HUES[type]} />}
      title={title}
      status={
        <AppText variant="tag" color={TONES[tone].color} className="max-w-full">
          {label}
        </AppText>
      }
      onPress={() => goTo.deadline(id)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText
          variant="caption"
          color="ink-soft"
          numberOfLines={vehicle.nickname ? undefined : 1}
          className="shrink grow"
          style={{ flexBasis: VEHICLE_WIDTH * textScale }}
        >
          <VehicleLabel vehicle={vehicle} />
          {isSold(vehicle) && " · Sold"}
          {!vehicle.nickname && ` · ${getVehicleName(vehicle)}`}
        </AppText>
        {amount !== null && (
          <AppText variant="tag" color="ink" className="max-w-full">
            {formatAmount(amount, currency)}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <AppText variant="caption">
          {isOpen ? formatDay(dueDate) : `Due ${formatDay(dueDate)}`}
        </AppText>
        <AttachmentMark deadlineId={id} />
        {isOpen && !isSold(vehicle) && (
          <>
            <DistanceNote deadline={deadline} vehicle={vehicle} />
            <ReminderNote deadline={deadline} />
          </>
        )}
      </View>
    </ListRow>
  );
});

export const renderDeadlineRow = (deadline: Deadline): ReactElement => (
  <DeadlineRow deadline={deadline} />
);
