import FileDown from "lucide-react-native/icons/file-down";
import Gauge from "lucide-react-native/icons/gauge";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { StoredImage } from "@/components/attachments/stored-image";
import { deadlineItems } from "@/components/deadlines/deadline-row";
import { goBack, goTo } from "@/navigation/routes";
import { Button } from "@/components/ui/button";
import { AppText } from "@/components/ui/app-text";
import { runOrAlert, showAlert } from "@/components/ui/dialog";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { listItem, ScreenList, listSection } from "@/components/ui/screen-content";
import { DetailRow, Card } from "@/components/ui/card";
import { selectOpenDeadlines } from "@/domain/agenda";
import { getVehicleDetails, getVehicleName } from "@/domain/household";
import type { Vehicle } from "@/domain/records";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useHousehold, useAppStore, useStoreState } from "@/hooks/use-store";
import { groupByKey } from "@/lib/collections";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES } from "@/registry/deadline-types";
import { exportSheet } from "@/services/sheet/export-sheet";

import { promptForMileage } from "@/components/vehicles/prompt-for-mileage";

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

function ExportButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { device } = useAppStore();
  const household = useHousehold();
  const today = useStoreState((state) => state.today);
  const [run, isRunning] = useAsyncAction(async () => {
    const { isPhotoLeftOut } = await exportSheet(device, household, vehicle, today);
    if (isPhotoLeftOut)
      await showAlert("The sheet has no photo", "The vehicle's photo could not be read.");
  });
  return (
    <Button
      label="Export PDF sheet"
      icon={FileDown}
      disabled={isRunning}
      onPress={() => runOrAlert("The sheet was not exported", run)}
    />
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
    listItem("export", () => <ExportButton vehicle={vehicle} />),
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
