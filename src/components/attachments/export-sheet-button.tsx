import FileDown from "lucide-react-native/icons/file-down";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { runOrAlert, showAlert } from "@/components/ui/dialog";
import { useAppStore } from "@/hooks/use-store";
import type { Vehicle } from "@/schema/current";

export function ExportSheetButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { files } = useAppStore();
  async function run(): Promise<void> {
    const { isPhotoLeftOut } = await files.exportSheet(vehicle);
    if (isPhotoLeftOut)
      await showAlert("The sheet has no photo", "The vehicle's photo could not be read.");
  }
  return (
    <Button
      label="Export PDF sheet"
      icon={FileDown}
      onPress={() => runOrAlert("The sheet was not exported", run)}
    />
  );
}
