import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { formatRecordCounts } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { formatBytes, pluralize } from "@/lib/format";
import type { EarlierSet } from "@/storage/earlier-data";
import { getEarlierSetName } from "@/store/earlier-data-actions";

function formatContents({ records, files, bytes }: EarlierSet, zone: string): string {
  const size = `${pluralize(files, "file")}, ${formatBytes(bytes)}`;
  if (!records) return `${size}. Their records are lost, or need a newer version of the app.`;
  const counts = formatRecordCounts(records.plates.length, records.deadlines);
  return `As of ${formatInstant(records.changedAt, zone)}: ${counts}. ${size}.`;
}

/** Every set of data that a restore, a switch or a recovery replaced, newest first. */
export function EarlierDataCard(): ReactElement | null {
  const { earlierData } = useAppStore();
  const sets = useStoreState((state) => state.earlierSets);
  const zone = useStoreState((state) => state.zone);
  const [newest] = sets;
  if (!newest) return null;

  /** Sets of one household share their plates, so those are told apart by date. */
  function getSpokenName(set: EarlierSet): string {
    const name = getEarlierSetName(set);
    const isShared = sets.some((other) => other !== set && getEarlierSetName(other) === name);
    return isShared && set.records
      ? `${name}, as of ${formatInstant(set.records.changedAt, zone)}`
      : name;
  }

  const bringBack = (set: EarlierSet): Promise<void> =>
    runOrAlert("Not brought back", async () => {
      const body = `${getEarlierSetName(set)}. ${formatContents(set, zone)} What you have now is kept under Earlier data.`;
      const title = "Bring this data back?";
      if (!(await confirm({ title, body, confirmLabel: "Bring it back", variant: "primary" })))
        return;
      await earlierData.bringBack(set.dataSet);
      showToast("Earlier data is back");
    });

  const discard = (set: EarlierSet): Promise<void> =>
    runOrAlert("Not discarded", async () => {
      const body = `${getEarlierSetName(set)}. ${formatContents(set, zone)} It will be deleted for good.`;
      if (await confirm({ title: "Discard this data?", body, confirmLabel: "Discard for good" })) {
        await earlierData.discard(set.dataSet);
      }
    });

  return (
    <Card title="Earlier data" className="gap-3">
      <AppText>Whatever a restore replaces stays here until you discard it.</AppText>
      {newest.records && (
        <Button label="Undo restore" icon={Undo2} onPress={() => bringBack(newest)} />
      )}
      {sets.map((set) => (
        <View key={set.dataSet} className="gap-1 border-t border-edge pt-3">
          <AppText variant="control">{getEarlierSetName(set)}</AppText>
          <AppText>{formatContents(set, zone)}</AppText>
          <View className="flex-row flex-wrap gap-2.5 pt-1.5">
            {set.records && (
              <Button
                label="Bring back"
                accessibilityLabel={`Bring back ${getSpokenName(set)}`}
                shape="pill"
                onPress={() => bringBack(set)}
              />
            )}
            <Button
              label="Discard"
              accessibilityLabel={`Discard ${getSpokenName(set)}`}
              variant="danger"
              shape="pill"
              onPress={() => discard(set)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
