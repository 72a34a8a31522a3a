import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import { EarlierDataCard } from "@/components/settings/earlier-data-card";
import { SettingsSubScreen } from "@/components/settings/settings-sub-screen";
import { EmptyView } from "@/components/ui/empty-view";
import { useStoreState } from "@/hooks/use-store";

export function EarlierDataScreen(): ReactElement {
  const hasSets = useStoreState((state) => state.earlierSets.length > 0);
  return (
    <SettingsSubScreen title="Earlier data">
      {hasSets ? (
        <EarlierDataCard />
      ) : (
        <EmptyView
          icon={Undo2}
          tone="neutral"
          title="No earlier data"
          message="Whatever a restore replaces is kept here, so that you can bring it back."
        />
      )}
    </SettingsSubScreen>
  );
}
