import BellOff from "lucide-react-native/icons/bell-off";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText, PlateText } from "@/components/ui/app-text";
import { Icon, IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { listItem, type ListItem } from "@/components/ui/screen-content";
import { TONES } from "@/components/ui/tone";
import { getDeadlineStatus } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { formatKmRemaining, getKmRemaining } from "@/domain/distance";
import { getVehicleName } from "@/domain/household";
import type { Deadline } from "@/format/current";
import { useReminderLister } from "@/hooks/use-reminder-lister";
import { useRecord, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

import { DEADLINE_ICONS } from "./deadline-icons";

const DeadlineRow = memo(function DeadlineRow({
  deadline,
}: {
  deadline: Deadline;
}): ReactElement | null {
  const vehicle = useRecord("vehicles", deadline.vehicleId);
  const { tone, label } = getDeadlineStatus(
    deadline,
    useStoreState((state) => state.today),
  );
  const listReminders = useReminderLister();
  // The row can re-render after its vehicle is deleted, before the list drops it.
  if (!vehicle) return null;
  const isOpen = deadline.status === "open";
  const km = isOpen ? getKmRemaining(deadline, vehicle) : null;

  return (
    <ListRow
      leading={<IconTile icon={DEADLINE_ICONS[deadline.type]} tone={tone} />}
      title={deadline.title}
      status={
        <AppText variant="tag" color={TONES[tone].color}>
          {label}
        </AppText>
      }
      onPress={() => goTo.deadline(deadline.id)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="caption" numberOfLines={1} className="min-w-32 flex-1">
          <PlateText>{vehicle.plate}</PlateText> · {getVehicleName(vehicle)}
        </AppText>
        <AppText variant="caption">
          {isOpen ? formatDay(deadline.dueDate) : `Due ${formatDay(deadline.dueDate)}`}
        </AppText>
      </View>
      {km !== null && (
        <AppText variant="caption" color={km > 0 ? "ink-soft" : "warning"}>
          {formatKmRemaining(km, vehicle.distanceUnit)}
        </AppText>
      )}
      {isOpen && listReminders(deadline).every(({ hasPassed }) => hasPassed) && (
        <View className="flex-row items-center gap-1">
          <Icon icon={BellOff} color="warning" size={12} />
          <AppText variant="caption" color="warning" className="shrink">
            No reminder to come
          </AppText>
        </View>
      )}
    </ListRow>
  );
});

export function deadlineItems(deadlines: readonly Deadline[]): ListItem[] {
  return deadlines.map((deadline) =>
    listItem(deadline.id, () => <DeadlineRow deadline={deadline} />),
  );
}
