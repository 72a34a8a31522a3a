import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";

import { AttachmentGallery } from "@/components/attachments/attachment-gallery";
import { confirmAndDelete, reopen } from "@/components/deadlines/deadline-actions";
import {
  DeadlineDetails,
  DistanceCard,
  PreviousCard,
} from "@/components/deadlines/deadline-details";
import { prepareNext } from "@/components/deadlines/renewal-actions";
import { ReminderTimes } from "@/components/reminders/reminder-times";
import { Button } from "@/components/ui/button";
import { runOrAlert } from "@/components/ui/dialog";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { SoldNotice } from "@/components/vehicles/sale";
import { isActive } from "@/domain/active";
import { getVehicleFor, getVehicleLabel, getVehicleName } from "@/domain/household";
import { useAppStore, useHousehold } from "@/hooks/use-store";
import { goBack, goTo } from "@/navigation/routes";
import type { Deadline } from "@/schema/current";

interface DeadlineScreenProps {
  deadline: Deadline;
  onComplete(): Promise<void>;
}

export function DeadlineScreen({ deadline, onComplete }: DeadlineScreenProps): ReactElement {
  const store = useAppStore();
  const vehicle = getVehicleFor(useHousehold().vehicles, deadline);
  const isOpen = deadline.status === "open";
  const isInUse = isActive(deadline, vehicle);
  return (
    <Screen
      header={
        <>
          <ScreenTitle
            title={deadline.title}
            caption={`${getVehicleLabel(vehicle)} · ${getVehicleName(vehicle)}`}
            onBack={goBack}
          />
          {isOpen && (
            <Button label="Edit" shape="pill" onPress={() => goTo.deadlineForm(deadline.id)} />
          )}
        </>
      }
    >
      <ScreenScrollView>
        {!isInUse && <SoldNotice vehicle={vehicle} />}
        <DeadlineDetails deadline={deadline} vehicle={vehicle} />
        {isOpen && (
          <Button label="Mark completed" icon={Check} variant="primary" onPress={onComplete} />
        )}
        {!isOpen && isInUse && (
          <Button
            label="Prepare next"
            icon={CalendarPlus}
            variant="primary"
            onPress={() => prepareNext(store, deadline)}
          />
        )}
        {!isOpen && (
          <Button
            label="Reopen"
            icon={RotateCcw}
            onPress={() => runOrAlert("Not reopened", () => reopen(store, deadline))}
          />
        )}
        {isOpen && isInUse && <DistanceCard deadline={deadline} vehicle={vehicle} />}
        <AttachmentGallery deadlineId={deadline.id} />
        <PreviousCard deadline={deadline} />
        {isOpen && <ReminderTimes deadline={deadline} />}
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
