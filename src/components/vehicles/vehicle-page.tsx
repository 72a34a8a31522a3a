import FileDown from "lucide-react-native/icons/file-down";
import Gauge from "lucide-react-native/icons/gauge";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { StoredImage } from "@/components/attachments/stored-image";
import { deadlineLines } from "@/components/deadlines/deadline-row";
import { goBack, goTo } from "@/components/shell/navigation";
import { Button } from "@/components/ui/button";
import { Copy } from "@/components/ui/copy";
import { attempt, tell } from "@/components/ui/dialog";
import { Page, PageTitle } from "@/components/ui/page";
import { line, ListBody, titled } from "@/components/ui/page-body";
import { Fact, Panel } from "@/components/ui/panel";
import { openOf } from "@/domain/agenda";
import { vehicleFacts, vehicleName } from "@/domain/household";
import type { Vehicle } from "@/domain/records";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useHousehold, useTracker, useTrackerState } from "@/hooks/use-tracker";
import { groupInto } from "@/lib/collections";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES } from "@/registry/deadline-types";
import { exportSheet } from "@/services/sheet/export-sheet";

import { askForMileage } from "./ask-for-mileage";

function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { records } = useTracker();
  return (
    <Panel className="gap-3">
      {vehicle.photoPath && (
        <StoredImage
          path={vehicle.photoPath}
          label={`Photo of ${vehicle.plate}`}
          className="h-40 w-full rounded-control"
        />
      )}
      {vehicleFacts(vehicle).map(([label, value]) => (
        <Fact key={label} label={label}>
          {value}
        </Fact>
      ))}
      <Button label="Update mileage" icon={Gauge} onPress={() => askForMileage(records, vehicle)} />
    </Panel>
  );
}

function ExportButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { device } = useTracker();
  const household = useHousehold();
  const today = useTrackerState((state) => state.today);
  const [run, isRunning] = useExclusiveTask(async () => {
    const { isPhotoLeftOut } = await exportSheet(device, household, vehicle, today);
    if (isPhotoLeftOut)
      await tell("The sheet has no photo", "The vehicle's photo could not be read.");
  });
  return (
    <Button
      label="Export PDF sheet"
      icon={FileDown}
      disabled={isRunning}
      onPress={() => attempt("The sheet was not exported", run)}
    />
  );
}

export function VehiclePage({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const byType = groupInto(openOf(useHousehold().deadlines, vehicle.id), ({ type }) => type);
  const lines = [
    line("summary", () => <VehicleSummary vehicle={vehicle} />),
    line("add", () => (
      <Button
        label="Add deadline"
        icon={Plus}
        look="main"
        onPress={() => goTo.newDeadline(vehicle.id)}
      />
    )),
    line("export", () => <ExportButton vehicle={vehicle} />),
    line("history", () => (
      <Button
        label="History of this vehicle"
        icon={History}
        onPress={() => goTo.historyOf(vehicle.id)}
      />
    )),
    ...DEADLINE_TYPES.flatMap((type) =>
      titled(DEADLINE_TYPE_LABELS[type], deadlineLines(byType.get(type) ?? [])),
    ),
    ...(byType.size === 0
      ? [line("none", () => <Copy className="py-4 text-center">No open deadlines.</Copy>)]
      : []),
  ];
  return (
    <Page
      header={
        <>
          <PageTitle title={vehicleName(vehicle)} caption={vehicle.plate} onBack={goBack} />
          <Button label="Edit" shape="pill" onPress={() => goTo.vehicleForm(vehicle.id)} />
        </>
      }
    >
      <ListBody lines={lines} />
    </Page>
  );
}
