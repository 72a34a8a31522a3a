import Car from "lucide-react-native/icons/car";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { RestoreButton } from "@/components/backup/restore-button";
import { goTo } from "@/components/shell/navigation";
import { BlankSlate } from "@/components/ui/blank-slate";
import { Button } from "@/components/ui/button";

export function NoVehicles(): ReactElement {
  return (
    <BlankSlate
      icon={Car}
      title="No vehicles yet"
      message="Add a car or motorcycle, then its insurance, tax and service dates. Everything stays on this device."
    >
      <Button label="Add vehicle" icon={Plus} look="main" onPress={goTo.vehicleForm} />
      <RestoreButton />
    </BlankSlate>
  );
}
