import type { LucideIcon } from "lucide-react-native";
import Car from "lucide-react-native/icons/car";
import Motorbike from "lucide-react-native/icons/motorbike";
import type { ReactElement } from "react";

import { StoredImage } from "@/components/attachments/stored-image";
import { IconTile } from "@/components/ui/icon";
import type { Vehicle } from "@/format/current";
import type { VehicleKind } from "@/registry/vehicle-options";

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
      tone={vehicle.soldOn ? "neutral" : "accent"}
      isLarge
    />
  );
}
