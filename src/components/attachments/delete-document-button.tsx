import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { useAppStore } from "@/hooks/use-store";
import { goBack } from "@/navigation/routes";
import type { VehicleDocument } from "@/schema/current";

export function DeleteDocumentButton({ document }: { document: VehicleDocument }): ReactElement {
  const { files, undo } = useAppStore();
  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this document?",
      body: `“${document.fileName}” is removed from this device.`,
      confirmLabel: "Delete document",
    });
    if (!isConfirmed) return;
    await undo.offer("Document deleted", () => files.removeDocument(document.id));
    goBack();
  }
  return (
    <Button
      label="Delete"
      icon={Trash2}
      shape="round"
      variant="danger"
      onPress={() => runOrAlert("Not deleted", remove)}
    />
  );
}
