import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import { formatCount, pluralize } from "@/lib/format";
import type { Vehicle } from "@/schema/current";

interface OtherVehiclesProps {
  vehicles: readonly Vehicle[];
  /** What the others do not share. It shows once any is ticked. */
  note: string;
  selectedIds: readonly string[];
  onChange(ids: string[]): void;
}

/** One tick for all the other vehicles, which unfolds to choose among them. */
export function OtherVehicles({
  vehicles,
  note,
  selectedIds,
  onChange,
}: OtherVehiclesProps): ReactElement | null {
  const [isUnfolded, setUnfolded] = useState(false);
  if (vehicles.length === 0) return null;
  const allIds = vehicles.map(({ id }) => id);
  const ticked = allIds.filter((id) => selectedIds.includes(id));
  const isAny = ticked.length > 0;
  const share = isAny && ticked.length < allIds.length ? `${formatCount(ticked.length)} of ` : "";
  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Checkbox
            label={`Also for ${share}${pluralize(vehicles.length, "other vehicle")}`}
            detail={isAny ? note : undefined}
            isChecked={isAny}
            onChange={(isChecked) => onChange(isChecked ? allIds : [])}
          />
        </View>
        <Button
          label="Choose among them"
          icon={isUnfolded ? ChevronUp : ChevronDown}
          shape="round"
          isExpanded={isUnfolded}
          isRepeatable
          onPress={() => setUnfolded(!isUnfolded)}
        />
      </View>
      {isUnfolded && (
        <View className="gap-1 rounded-control border border-edge px-3 py-1">
          {vehicles.map((vehicle) => (
            <Checkbox
              key={vehicle.id}
              label={getVehicleLabel(vehicle)}
              detail={getVehicleName(vehicle)}
              isChecked={ticked.includes(vehicle.id)}
              onChange={(isChecked) =>
                onChange(
                  isChecked ? [...ticked, vehicle.id] : ticked.filter((id) => id !== vehicle.id),
                )
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}
