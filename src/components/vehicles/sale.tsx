import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { runOrAlert } from "@/components/ui/dialog";
import { isSold, selectActiveDeadlines } from "@/domain/active";
import { selectOpenDeadlines } from "@/domain/agenda";
import { formatDay } from "@/domain/calendar";
import { getVehicleLabel } from "@/domain/household";
import { useAppStore, useHousehold } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import type { Vehicle } from "@/schema/current";

import { showSaleDialog } from "./sale-dialog";

export function MarkSoldButton({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { records, undo } = useAppStore();
  if (isSold(vehicle)) return null;

  async function markSold(): Promise<void> {
    const stoppedIds = await showSaleDialog(vehicle);
    if (stoppedIds)
      await undo.offer("Marked as sold", () => records.markSold(vehicle.id, stoppedIds));
  }

  return (
    <Button label="Mark as sold" icon={Archive} onPress={() => runOrAlert("Not saved", markSold)} />
  );
}

/** Says that a vehicle is sold, and offers to reverse that. */
export function SoldNotice({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { records } = useAppStore();
  const household = useHousehold();
  if (!vehicle.soldOn) return null;
  const kept = selectOpenDeadlines(selectActiveDeadlines(household), vehicle.id).length;
  const rest =
    kept > 0
      ? `except for ${pluralize(kept, "custom deadline")}`
      : "and it is not on the dashboard";
  return (
    <Callout
      tone="neutral"
      icon={Archive}
      title={`Marked as sold on ${formatDay(vehicle.soldOn)}`}
      detail={`No reminders come for ${getVehicleLabel(vehicle)}, ${rest}.`}
      actions={[
        {
          label: "Undo sale",
          onPress: () => runOrAlert("Still marked as sold", () => records.undoSale(vehicle.id)),
        },
      ]}
    />
  );
}
