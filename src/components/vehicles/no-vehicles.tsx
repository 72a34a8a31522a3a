import Car from "lucide-react-native/icons/car";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";

import { FoundBackupOffer } from "@/components/backup/found-backup-offer";
import { RestoreButton } from "@/components/backup/restore-button";
import { Button } from "@/components/ui/button";
import { EmptyView } from "@/components/ui/empty-view";
import { goTo } from "@/navigation/routes";

/** `children` are further ways to begin. */
export function NoVehicles({ children }: { children?: ReactNode }): ReactElement {
  return (
    <EmptyView
      icon={Car}
      title="No vehicles yet"
      message="Add a car or motorcycle, then its insurance, tax and service dates. Everything stays on this device."
    >
      <FoundBackupOffer />
      <Button label="Add vehicle" icon={Plus} variant="primary" onPress={goTo.vehicleForm} />
      {children}
      <RestoreButton />
    </EmptyView>
  );
}
