import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import Gauge from "lucide-react-native/icons/gauge";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AttachmentGallery } from "@/components/attachments/attachment-gallery";
import { confirmAndDelete, markCompleted } from "@/components/deadlines/deadline-actions";
import { DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { ReminderTimes } from "@/components/reminders/reminder-times";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card, DetailRow } from "@/components/ui/card";
import { runOrAlert } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { Tag } from "@/components/ui/tag";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { getDeadlineStatus } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { formatKmRemaining, getKmRemaining } from "@/domain/distance";
import { getVehicleFor, getVehicleName } from "@/domain/household";
import { getSuccessor } from "@/domain/series";
import type { Deadline, Vehicle } from "@/format/current";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { formatAmount, formatKm } from "@/lib/format";
import { goBack, goTo } from "@/navigation/routes";
import { DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";

function DeadlineDetails({
  deadline,
  vehicle,
}: {
  deadline: Deadline;
  vehicle: Vehicle;
}): ReactElement {
  const { records } = useAppStore();
  const { tone, label } = getDeadlineStatus(
    deadline,
    useStoreState((state) => state.today),
  );
  const successor = getSuccessor(useHousehold().deadlines, deadline.id);
  const km = deadline.status === "open" ? getKmRemaining(deadline, vehicle) : null;
  return (
    <Card className="gap-3 rounded-hero">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 items-start gap-1.5">
          <AppText variant="eyebrow">Due date</AppText>
          <AppText variant="banner">{formatDay(deadline.dueDate)}</AppText>
          <Tag tone={tone}>{label}</Tag>
        </View>
        <IconTile icon={DEADLINE_ICONS[deadline.type]} tone={tone} />
      </View>
      {deadline.title !== DEADLINE_TYPE_LABELS[deadline.type] && (
        <DetailRow label="Title">{deadline.title}</DetailRow>
      )}
      <DetailRow label="Vehicle">{vehicle.plate}</DetailRow>
      <DetailRow label="Type">{DEADLINE_TYPE_LABELS[deadline.type]}</DetailRow>
      {deadline.amount !== null && (
        <DetailRow label="Amount">{formatAmount(deadline.amount)}</DetailRow>
      )}
      {successor && <DetailRow label="Next due date">{formatDay(successor.dueDate)}</DetailRow>}
      {deadline.mileageThresholdKm !== null && (
        <DetailRow label="Mileage threshold">{formatKm(deadline.mileageThresholdKm)}</DetailRow>
      )}
      {km !== null && (
        <>
          <DetailRow label={`Odometer at ${formatKm(vehicle.mileageKm)}`}>
            <Tag tone={km > 0 ? "neutral" : "warning"}>
              {formatKmRemaining(km, vehicle.distanceUnit)}
            </Tag>
          </DetailRow>
          <Button
            label="Update mileage"
            icon={Gauge}
            onPress={() => promptForMileage(records, vehicle)}
          />
        </>
      )}
      {deadline.notes !== null && (
        <View className="gap-1">
          <AppText>Notes</AppText>
          <AppText selectable color="ink">
            {deadline.notes}
          </AppText>
        </View>
      )}
    </Card>
  );
}

export function DeadlineScreen({ deadline }: { deadline: Deadline }): ReactElement {
  const store = useAppStore();
  const vehicle = getVehicleFor(useHousehold().vehicles, deadline);
  const isOpen = deadline.status === "open";
  return (
    <Screen
      header={
        <>
          <ScreenTitle
            title={deadline.title}
            caption={`${vehicle.plate} · ${getVehicleName(vehicle)}`}
            onBack={goBack}
          />
          {isOpen && (
            <Button label="Edit" shape="pill" onPress={() => goTo.deadlineForm(deadline.id)} />
          )}
        </>
      }
    >
      <ScreenScrollView>
        <DeadlineDetails deadline={deadline} vehicle={vehicle} />
        {isOpen ? (
          <>
            <Button
              label="Mark completed"
              icon={Check}
              variant="primary"
              onPress={() => markCompleted(store, deadline)}
            />
            <ReminderTimes deadline={deadline} />
          </>
        ) : (
          <>
            <Button
              label="Prepare next"
              icon={CalendarPlus}
              variant="primary"
              onPress={() => goTo.nextDeadline(deadline.id)}
            />
            <Button
              label="Reopen"
              icon={RotateCcw}
              onPress={() =>
                runOrAlert("Not reopened", () => store.records.reopenDeadline(deadline.id))
              }
            />
          </>
        )}
        <AttachmentGallery deadlineId={deadline.id} />
        {isOpen && (
          <Button
            label="Delete"
            variant="danger"
            onPress={() => runOrAlert("Not deleted", () => confirmAndDelete(store, deadline))}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
