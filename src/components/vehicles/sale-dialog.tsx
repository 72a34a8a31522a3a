import { partition } from "es-toolkit/array/partition";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Dialog } from "@/components/ui/dialog";
import { showOverlay, type Close } from "@/components/ui/overlay-host";
import { outlastsSale } from "@/domain/active";
import { selectOpenDeadlines } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { getVehicleLabel } from "@/domain/household";
import { useHousehold } from "@/hooks/use-store";
import type { Vehicle } from "@/schema/current";

interface SaleDialogProps {
  title: string;
  vehicle: Vehicle;
  close: Close<string[]>;
}

function SaleDialog({ title, vehicle, close }: SaleDialogProps): ReactElement {
  const open = selectOpenDeadlines(useHousehold().deadlines, vehicle.id);
  const [lasting, stopping] = partition(open, outlastsSale);
  const [stoppedIds, setStoppedIds] = useState<string[]>([]);
  return (
    <Dialog
      title={title}
      buttons={
        <>
          <Button label="Mark as sold" variant="primary" onPress={() => close(stoppedIds)} />
          <Button label="Cancel" onPress={close} />
        </>
      }
    >
      <AppText>It leaves the dashboard. Its history and files stay, and you can undo this.</AppText>
      {stopping.length > 0 && (
        <View className="gap-1">
          <AppText variant="eyebrow">These reminders stop</AppText>
          {stopping.map((deadline) => (
            <AppText key={deadline.id} color="ink">
              {`${deadline.title}, due ${formatDay(deadline.dueDate)}`}
            </AppText>
          ))}
        </View>
      )}
      {lasting.length > 0 && (
        <View className="gap-1">
          <AppText variant="eyebrow">Keep reminding me of</AppText>
          {lasting.map(({ id, title: label, dueDate }) => (
            <Checkbox
              key={id}
              label={label}
              detail={`Due ${formatDay(dueDate)}`}
              isChecked={!stoppedIds.includes(id)}
              onChange={(isKept) =>
                setStoppedIds(isKept ? stoppedIds.filter((one) => one !== id) : [...stoppedIds, id])
              }
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}

/** Gives the custom deadlines that the owner unticked, or undefined if they cancel. */
export function showSaleDialog(vehicle: Vehicle): Promise<string[] | undefined> {
  const title = `Mark ${getVehicleLabel(vehicle)} as sold?`;
  return showOverlay<string[]>(title, (close) => (
    <SaleDialog title={title} vehicle={vehicle} close={close} />
  ));
}
