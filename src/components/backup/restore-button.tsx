import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useAppStore } from "@/hooks/use-store";

import { startRestore } from "./restore-flow";

export function RestoreButton(): ReactElement {
  const store = useAppStore();
  return (
    <Button label="Restore backup" icon={ArchiveRestore} onPress={() => startRestore(store)} />
  );
}
