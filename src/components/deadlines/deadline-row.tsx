import BellOff from "lucide-react-native/icons/bell-off";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { goTo } from "@/navigation/routes";
import { AppText, PlateText } from "@/components/ui/app-text";
import { Icon, IconTile } from "@/components/ui/icon";
import { listItem, type ListItem } from "@/components/ui/screen-content";
import { ListRow } from "@/components/ui/list-row";
import { TONES } from "@/components/ui/tone";
import { describeKmToGo, kmToGo, standingOf } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { vehicleName } from "@/domain/household";
import type { Deadline } from "@/domain/records";
import { useReminderLister } from "@/hooks/use-reminder-lister";
import { useRecord, useTrackerState } from "@/hooks/use-tracker";

import { DEADLINE_ICONS } from "./deadline-icons";

const DeadlineRow = memo(function DeadlineRow({
  deadline,
}: {
  deadline: Deadline;
}): ReactElement | null {
  const vehicle = useRecord("vehicles", deadline.vehicleId);
  const { level, label } = standingOf(
    deadline,
    useTrackerState((state) => state.today),
  );
  const remindersOf = useReminderLister();
  // A row hears of a deleted vehicle before its list does.
  if (!vehicle) return null;
  const isOpen = deadline.status === "open";
  const km = isOpen ? kmToGo(deadline, vehicle) : null;

  return (
    <ListRow
      leading={<IconTile icon={DEADLINE_ICONS[deadline.type]} tone={level} />}
      title={deadline.title}
      status={
        <AppText variant="tag" color={TONES[level].color}>
          {label}
        </AppText>
      }
      onPress={() => goTo.deadline(deadline.id)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="caption" numberOfLines={1} className="min-w-32 flex-1">
          <PlateText>{vehicle.plate}</PlateText> · {vehicleName(vehicle)}
        </AppText>
        <AppText variant="caption">
          {isOpen ? formatDay(deadline.dueDate) : `Due ${formatDay(deadline.dueDate)}`}
        </AppText>
      </View>
      {km !== null && (
        <AppText variant="caption" color={km > 0 ? "ink-soft" : "warning"}>
          {describeKmToGo(km)}
        </AppText>
      )}
      {isOpen && remindersOf(deadline).every(({ hasPassed }) => hasPassed) && (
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
