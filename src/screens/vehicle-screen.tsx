import { groupBy } from "es-toolkit/array/groupBy";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { DocumentList } from "@/components/attachments/document-list";
import { ExportSheetButton } from "@/components/attachments/export-sheet-button";
import { StoredImage } from "@/components/attachments/stored-image";
import { renderDeadlineRow } from "@/components/deadlines/deadline-row";
import { StatusTiles } from "@/components/deadlines/status-tiles";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import { Odometer } from "@/components/vehicles/odometer";
import { MarkSoldButton, SoldNotice } from "@/components/vehicles/sale";
import { isSold } from "@/domain/active";
import { selectOpenDeadlines } from "@/domain/agenda";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import { useHousehold } from "@/hooks/use-store";
import { goBack, goTo } from "@/navigation/routes";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES } from "@/registry/deadline-types";
import { FUEL_LABELS, VEHICLE_KIND_LABELS } from "@/registry/vehicle-options";
import type { Vehicle } from "@/schema/current";

const DETAIL_WIDTH = 80;

/** The fields that the screen's title does not give. */
function VehicleDetails({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const details = [
    ["Kind", VEHICLE_KIND_LABELS[vehicle.kind]],
    ["Year", String(vehicle.year)],
    ["Fuel", FUEL_LABELS[vehicle.fuel]],
  ];
  return (
    <Card className="gap-3">
      {vehicle.photoPath && (
        <StoredImage
          path={vehicle.photoPath}
          label={`Photo of ${vehicle.plate}`}
          className="h-36 w-full rounded-control"
        />
      )}
      <Columns minWidth={DETAIL_WIDTH}>
        {details.map(([label, value]) => (
          <View key={label} accessible>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="control">{value}</AppText>
          </View>
        ))}
      </Columns>
      <View className="border-t border-edge pt-3">
        <AppText variant="caption">Mileage</AppText>
        <Odometer vehicle={vehicle} />
      </View>
      {vehicle.notes ? (
        <View className="border-t border-edge pt-3">
          <AppText variant="caption">Notes</AppText>
          <AppText color="ink" selectable>
            {vehicle.notes}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

export function VehicleScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const open = selectOpenDeadlines(useHousehold().deadlines, vehicle.id);
  const byType = groupBy(open, ({ type }) => type);
  const sections = DEADLINE_TYPES.flatMap((type) => {
    const data = byType[type];
    return data ? { key: type, title: DEADLINE_TYPE_LABELS[type], data } : [];
  });
  return (
    <Screen
      header={
        <>
          <ScreenTitle
            title={getVehicleName(vehicle)}
            caption={getVehicleLabel(vehicle)}
            onBack={goBack}
          />
          <Button label="Edit" shape="pill" onPress={() => goTo.vehicleForm(vehicle.id)} />
        </>
      }
    >
      <ScreenSectionList
        header={
          <>
            <SoldNotice vehicle={vehicle} />
            {!isSold(vehicle) && (
              <>
                <StatusTiles vehicleId={vehicle.id} open={open} />
                <Button
                  label="Add deadline"
                  icon={Plus}
                  variant="primary"
                  onPress={() => goTo.newDeadline(vehicle.id)}
                />
              </>
            )}
            <VehicleDetails vehicle={vehicle} />
          </>
        }
        sections={sections}
        renderItem={renderDeadlineRow}
        footer={
          <>
            {open.length === 0 && (
              <AppText className="py-2 text-center">No open deadlines.</AppText>
            )}
            <DocumentList vehicleId={vehicle.id} />
            <Button
              label="History of this vehicle"
              icon={History}
              onPress={() => goTo.historyOf(vehicle.id)}
            />
            <ExportSheetButton vehicle={vehicle} />
            <MarkSoldButton vehicle={vehicle} />
          </>
        }
      />
    </Screen>
  );
}
