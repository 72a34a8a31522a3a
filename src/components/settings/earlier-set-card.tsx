import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { startAddingFromEarlier } from "@/components/backup/add-missing-flow";
import { startSavingEarlierFiles } from "@/components/backup/backup-flow";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { formatRecordCounts } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { getErrorMessage } from "@/lib/errors";
import { formatBytes, pluralize } from "@/lib/format";
import type { EarlierSet } from "@/storage/earlier-data";
import { getEarlierSetName, selectSetBeforeRestore } from "@/store/earlier-data-actions";

function formatContents({ records, files, bytes }: EarlierSet, zone: string): string {
  const size = `${pluralize(files, "file")}, ${formatBytes(bytes)}`;
  if (!records) return `${size}. Their records are lost, or need a newer version of the app.`;
  const counts = formatRecordCounts(records.plates.length, records.deadlines);
  const newer = records.needsNewerApp ? " Its last change needs a newer version of the app." : "";
  return `As of ${formatInstant(records.changedAt, zone)}: ${counts}. ${size}.${newer}`;
}

function useDifferences({ dataSet, records }: EarlierSet): readonly string[] {
  const { earlierData } = useAppStore();
  const present = useHousehold();
  const [lines, setLines] = useState<readonly string[]>([]);
  useEffect(() => {
    if (!records) return;
    earlierData
      .compare(dataSet, present)
      .then(setLines, (error: unknown) => setLines([getErrorMessage(error)]));
  }, [earlierData, dataSet, records, present]);
  return lines;
}

/** A set of data that a restore, a switch or a recovery replaced. */
export function EarlierSetCard({ set }: { set: EarlierSet }): ReactElement {
  const store = useAppStore();
  const zone = useStoreState((state) => state.zone);
  const isBeforeRestore = useStoreState(selectSetBeforeRestore) === set.dataSet;
  const differences = useDifferences(set);
  const { dataSet, records } = set;
  const name = getEarlierSetName(set);
  // Sets of one household share their plates.
  const spokenName = records ? `${name}, as of ${formatInstant(records.changedAt, zone)}` : name;

  const summary = (
    <View className="gap-1">
      <AppText variant="subtitle">{name}</AppText>
      <AppText>{formatContents(set, zone)}</AppText>
      {differences.map((line) => (
        <AppText key={line} color="ink">
          {line}
        </AppText>
      ))}
    </View>
  );
  const withSummary = (sentence: string): ReactElement => (
    <>
      {summary}
      <AppText>{sentence}</AppText>
    </>
  );

  const bringBack = (): Promise<void> =>
    runOrAlert("Not brought back", async () => {
      const isConfirmed = await confirm({
        title: "Bring this data back?",
        body: withSummary("What you have now is kept under Earlier data."),
        confirmLabel: "Bring it back",
        variant: "primary",
      });
      if (!isConfirmed) return;
      await store.earlierData.bringBack(dataSet);
      showToast("Earlier data is back");
    });

  const discard = (): Promise<void> =>
    runOrAlert("Not discarded", async () => {
      const body = withSummary("It will be deleted for good.");
      if (await confirm({ title: "Discard this data?", body, confirmLabel: "Discard for good" })) {
        await store.earlierData.discard(dataSet);
      }
    });

  const canBringBack = records !== null && !records.needsNewerApp;
  return (
    <Card className="gap-3">
      {summary}
      {canBringBack && isBeforeRestore && (
        <Button label="Undo restore" icon={Undo2} variant="primary" onPress={bringBack} />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {records && (
          <Button
            label="Add what is missing"
            accessibilityLabel={`Add what is missing from ${spokenName}`}
            shape="pill"
            onPress={() => startAddingFromEarlier(store, dataSet)}
          />
        )}
        {canBringBack && !isBeforeRestore && (
          <Button
            label="Bring back"
            accessibilityLabel={`Bring back ${spokenName}`}
            shape="pill"
            onPress={bringBack}
          />
        )}
        {(!records || records.isOlderCopy) && (
          <Button
            label="Save as zip"
            accessibilityLabel={`Save as zip: ${spokenName}`}
            shape="pill"
            onPress={() => startSavingEarlierFiles(store, dataSet)}
          />
        )}
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${spokenName}`}
          variant="danger"
          shape="pill"
          onPress={discard}
        />
      </View>
    </Card>
  );
}
