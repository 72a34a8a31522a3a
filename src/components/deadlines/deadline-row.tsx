import BellOff from "lucide-react-native/icons/bell-off";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { goTo } from "@/components/shell/navigation";
import { Copy, Plate } from "@/components/ui/copy";
import { Glyph, GlyphTile } from "@/components/ui/glyph";
import { line, type Line } from "@/components/ui/page-body";
import { Row } from "@/components/ui/row";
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
    <Row
      leading={<GlyphTile icon={DEADLINE_ICONS[deadline.type]} tone={level} />}
      title={deadline.title}
      status={
        <Copy kind="tag" colour={TONES[level].colour}>
          {label}
        </Copy>
      }
      onPress={() => goTo.deadline(deadline.id)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Copy kind="caption" numberOfLines={1} className="min-w-32 flex-1">
          <Plate>{vehicle.plate}</Plate> · {vehicleName(vehicle)}
        </Copy>
        <Copy kind="caption">
          {isOpen ? formatDay(deadline.dueDate) : `Due ${formatDay(deadline.dueDate)}`}
        </Copy>
      </View>
      {km !== null && (
        <Copy kind="caption" colour={km > 0 ? "ink-soft" : "soon"}>
          {describeKmToGo(km)}
        </Copy>
      )}
      {isOpen && remindersOf(deadline).every(({ hasPassed }) => hasPassed) && (
        <View className="flex-row items-center gap-1">
          <Glyph icon={BellOff} colour="soon" size={12} />
          <Copy kind="caption" colour="soon" className="shrink">
            No reminder to come
          </Copy>
        </View>
      )}
    </Row>
  );
});

export function deadlineLines(deadlines: readonly Deadline[]): Line[] {
  return deadlines.map((deadline) => line(deadline.id, () => <DeadlineRow deadline={deadline} />));
}
