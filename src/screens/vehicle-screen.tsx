import Gauge from "lucide-react-native/icons/gauge";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { ExportSheetButton } from "@/components/attachments/export-sheet-button";
import { StoredImage } from "@/components/attachments/stored-image";
import { deadlineItems } from "@/components/deadlines/deadline-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card, DetailRow } from "@/components/ui/card";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { listItem, listSection, ScreenList } from "@/components/ui/screen-content";
import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";
import { selectOpenDeadlines } from "@/domain/agenda";
import { getVehicleDetails, getVehicleName } from "@/domain/household";
import type { Vehicle } from "@/format/current";
import { useAppStore, useHousehold } from "@/hooks/use-store";
import { groupByKey } from "@/lib/collections";
import { goBack, goTo } from "@/navigation/routes";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES } from "@/registry/deadline-types";

function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { records } = useAppStore();
  return (
    <Card className="gap-3">
      {vehicle.photoPath && (
        <StoredImage
          path={vehicle.photoPath}
          label={`Photo of ${vehicle.plate}`}
          className="h-40 w-full rounded-control"
        />
      )}
      {getVehicleDetails(vehicle).map(([label, value]) => (
        <DetailRow key={label} label={label}>
          {value}
        </DetailRow>
      ))}
      <Button
        label="Update mileage"
        icon={Gauge}
        onPress={() => promptForMileage(records, vehicle)}
      />
    </Card>
  );
}

export function VehicleScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const byType = groupByKey(
    selectOpenDeadlines(useHousehold().deadlines, vehicle.id),
    ({ type }) => type,
  );
  const items = [
    listItem("summary", () => <VehicleSummary vehicle={vehicle} />),
    listItem("add", () => (
      <Button
        label="Add deadline"
        icon={Plus}
        variant="primary"
        onPress={() => goTo.newDeadline(vehicle.id)}
      />
    )),
    listItem("export", () => <ExportSheetButton vehicle={vehicle} />),
    listItem("history", () => (
      <Button
        label="History of this vehicle"
        icon={History}
        onPress={() => goTo.historyOf(vehicle.id)}
      />
    )),
    ...DEADLINE_TYPES.flatMap((type) =>
      listSection(DEADLINE_TYPE_LABELS[type], deadlineItems(byType.get(type) ?? [])),
    ),
    ...(byType.size === 0
      ? [listItem("none", () => <AppText className="py-4 text-center">No open deadlines.</AppText>)]
      : []),
  ];
  return (
    <Screen
      header={
        <>
          <ScreenTitle title={getVehicleName(vehicle)} caption={vehicle.plate} onBack={goBack} />
          <Button label="Edit" shape="pill" onPress={() => goTo.vehicleForm(vehicle.id)} />
        </>
      }
    >
      <ScreenList items={items} />
    </Screen>
  );
}
