import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import { EarlierSetCard } from "@/components/settings/earlier-set-card";
import { SettingsSubScreen } from "@/components/settings/settings-sub-screen";
import { EmptyView } from "@/components/ui/empty-view";
import { useStoreState } from "@/hooks/use-store";

export function EarlierDataScreen(): ReactElement {
  const sets = useStoreState((state) => state.earlierSets);
  return (
    <SettingsSubScreen title="Earlier data" caption="Kept until you discard it">
      {sets.length > 0 ? (
        sets.map((set) => <EarlierSetCard key={set.dataSet} set={set} />)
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
