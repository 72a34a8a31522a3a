import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import Gauge from "lucide-react-native/icons/gauge";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AttachmentGallery } from "@/components/attachments/attachment-gallery";
import { ReminderTimes } from "@/components/reminders/reminder-times";
import { goBack, goTo } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Copy } from "@/components/ui/copy";
import { attempt } from "@/components/ui/dialog";
import { GlyphTile } from "@/components/ui/glyph";
import { Page, PageTitle } from "@/components/ui/page";
import { ScrollBody } from "@/components/ui/page-body";
import { Fact, Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { askForMileage } from "@/components/vehicles/ask-for-mileage";
import { describeKmToGo, kmToGo, standingOf } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { vehicleName, vehicleOf } from "@/domain/household";
import type { Deadline, Vehicle } from "@/domain/records";
import { successorsIn } from "@/domain/series";
import { useHousehold, useTracker, useTrackerState } from "@/hooks/use-tracker";
import { formatAmount, formatKm } from "@/lib/format";
import { DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";

import { confirmAndRemove, markCompleted } from "./deadline-actions";
import { DEADLINE_ICONS } from "./deadline-icons";

function DeadlineFacts({
  deadline,
  vehicle,
}: {
  deadline: Deadline;
  vehicle: Vehicle;
}): ReactElement {
  const { records } = useTracker();
  const { level, label } = standingOf(
    deadline,
    useTrackerState((state) => state.today),
  );
  const successor = successorsIn(useHousehold().deadlines).get(deadline.id);
  const km = deadline.status === "open" ? kmToGo(deadline, vehicle) : null;
  return (
    <Panel className="gap-3 rounded-hero">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 items-start gap-1.5">
          <Copy kind="eyebrow">Due date</Copy>
          <Copy kind="banner">{formatDay(deadline.dueDate)}</Copy>
          <Tag tone={level}>{label}</Tag>
        </View>
        <GlyphTile icon={DEADLINE_ICONS[deadline.type]} tone={level} />
      </View>
      {deadline.title !== DEADLINE_TYPE_LABELS[deadline.type] && (
        <Fact label="Title">{deadline.title}</Fact>
      )}
      <Fact label="Vehicle">{vehicle.plate}</Fact>
      <Fact label="Type">{DEADLINE_TYPE_LABELS[deadline.type]}</Fact>
      {deadline.amount !== null && <Fact label="Amount">{formatAmount(deadline.amount)}</Fact>}
      {successor && <Fact label="Next due date">{formatDay(successor.dueDate)}</Fact>}
      {deadline.mileageThresholdKm !== null && (
        <Fact label="Mileage threshold">{formatKm(deadline.mileageThresholdKm)}</Fact>
      )}
      {km !== null && (
        <>
          <Fact label={`Odometer at ${formatKm(vehicle.mileageKm)}`}>
            <Tag tone={km > 0 ? "calm" : "soon"}>{describeKmToGo(km)}</Tag>
          </Fact>
          <Button
            label="Update mileage"
            icon={Gauge}
            onPress={() => askForMileage(records, vehicle)}
          />
        </>
      )}
      {deadline.notes !== null && (
        <View className="gap-1">
          <Copy>Notes</Copy>
          <Copy selectable colour="ink">
            {deadline.notes}
          </Copy>
        </View>
      )}
    </Panel>
  );
}

export function DeadlinePage({ deadline }: { deadline: Deadline }): ReactElement {
  const tracker = useTracker();
  const vehicle = vehicleOf(useHousehold().vehicles, deadline);
  const isOpen = deadline.status === "open";
  return (
    <Page
      header={
        <>
          <PageTitle
            title={deadline.title}
            caption={`${vehicle.plate} · ${vehicleName(vehicle)}`}
            onBack={goBack}
          />
          {isOpen && (
            <Button label="Edit" shape="pill" onPress={() => goTo.deadlineForm(deadline.id)} />
          )}
        </>
      }
    >
      <ScrollBody>
        <DeadlineFacts deadline={deadline} vehicle={vehicle} />
        {isOpen ? (
          <>
            <Button
              label="Mark completed"
              icon={Check}
              look="main"
              onPress={() => void markCompleted(tracker, deadline)}
            />
            <ReminderTimes deadline={deadline} />
          </>
        ) : (
          <>
            <Button
              label="Prepare next"
              icon={CalendarPlus}
              look="main"
              onPress={() => goTo.nextDeadline(deadline.id)}
            />
            <Button
              label="Reopen"
              icon={RotateCcw}
              onPress={() =>
                attempt("Not reopened", () => tracker.records.reopenDeadline(deadline.id))
              }
            />
          </>
        )}
        <AttachmentGallery deadlineId={deadline.id} />
        {isOpen && (
          <Button
            label="Delete"
            look="danger"
            onPress={() => attempt("Not deleted", () => confirmAndRemove(tracker, deadline))}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
