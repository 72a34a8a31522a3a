import type { LucideIcon } from "lucide-react-native";
import Car from "lucide-react-native/icons/car";
import Motorbike from "lucide-react-native/icons/motorbike";
import type { ReactElement } from "react";

import { StoredImage } from "@/components/attachments/stored-image";
import { IconTile } from "@/components/ui/icon";
import { isSold } from "@/domain/active";
import type { VehicleKind } from "@/registry/vehicle-options";
import type { Vehicle } from "@/schema/current";

export const VEHICLE_ICONS: Record<VehicleKind, LucideIcon> = { car: Car, motorcycle: Motorbike };

export function VehicleThumbnail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return vehicle.photoPath ? (
    <StoredImage
      path={vehicle.photoPath}
      label={`Photo of ${vehicle.plate}`}
      className="h-16 w-16 rounded-hero"
    />
  ) : (
    <IconTile
      icon={VEHICLE_ICONS[vehicle.kind]}
      tone={isSold(vehicle) ? "neutral" : "accent"}
      isLarge
    />
  );
}
