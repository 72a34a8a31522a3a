import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { isSold } from "@/domain/active";
import { formatDay } from "@/domain/calendar";
import { getVehicleLabel } from "@/domain/household";
import { useAppStore } from "@/hooks/use-store";
import type { Vehicle } from "@/schema/current";

export function MarkSoldButton({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { records } = useAppStore();
  if (isSold(vehicle)) return null;

  async function markSold(): Promise<void> {
    const confirmed = await confirm({
      title: `Mark ${getVehicleLabel(vehicle)} as sold?`,
      body: "Its reminders stop and it leaves the dashboard. Its history and files stay, and you can undo this.",
      confirmLabel: "Mark as sold",
      variant: "primary",
    });
    if (!confirmed) return;
    await records.markSold(vehicle.id);
    showToast("Marked as sold");
  }

  return (
    <Button label="Mark as sold" icon={Archive} onPress={() => runOrAlert("Not saved", markSold)} />
  );
}

/** Says that a vehicle is sold, and offers to reverse that. */
export function SoldNotice({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { records } = useAppStore();
  if (!vehicle.soldOn) return null;
  return (
    <Callout
      tone="neutral"
      icon={Archive}
      title={`Marked as sold on ${formatDay(vehicle.soldOn)}`}
      detail={`No reminders come for ${getVehicleLabel(vehicle)}, and it is not on the dashboard.`}
      actions={[
        {
          label: "Undo sale",
          onPress: () => runOrAlert("Still marked as sold", () => records.undoSale(vehicle.id)),
        },
      ]}
    />
  );
}
