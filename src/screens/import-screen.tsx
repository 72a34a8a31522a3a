import { chunk } from "es-toolkit/array/chunk";
import { countBy } from "es-toolkit/array/countBy";
import { Redirect } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { useLeaveGuard } from "@/components/forms/form-screen";
import { ImportOptions } from "@/components/spreadsheets/import-options";
import { PlannedVehicleCard } from "@/components/spreadsheets/planned-vehicle";
import { NOT_IMPORTED } from "@/components/spreadsheets/spreadsheet-buttons";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { confirm, runOrAlert } from "@/components/ui/dialog";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import { formatPlates, formatRecordCounts } from "@/domain/household";
import { useAppStore } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { goBack, goTo } from "@/navigation/routes";
import type { ImportChoices, PlannedVehicle } from "@/services/spreadsheet/plan-import";
import type { Omission } from "@/services/spreadsheet/sheet-reader";
import type { ImportPreview } from "@/store/spreadsheet-actions";

const LACKS = { plates: "No column holds plates", dates: "No column holds due dates" };
/** A long history goes on in further cards, since a card is drawn whole. */
const DEADLINES_PER_CARD = 50;

type Item = { id: string } & (PlannedVehicle | Omission);

const toCards = (vehicles: PlannedVehicle[]): Item[] =>
  vehicles.flatMap((one) =>
    (one.deadlines.length > 0 ? chunk(one.deadlines, DEADLINES_PER_CARD) : [[]]).map(
      (deadlines, index) => ({ ...one, deadlines, id: `${one.key} ${index}` }),
    ),
  );

/** The list itself can start below the screen, while Import is in view. */
function describeOmissions(omissions: Omission[]): string {
  const counts = Object.entries(countBy(omissions, ({ kind }) => kind));
  return `Left out: ${counts.map(([kind, count]) => pluralize(count, kind)).join(", ")}`;
}

function Preview({ picked }: { picked: ImportPreview }): ReactElement {
  const { spreadsheets, undo, reminders } = useAppStore();
  const [preview, setPreview] = useState(picked);
  const { records, vehicles, omissions, knownCount, lacks } = preview.plan;
  const { answers } = preview.choices;
  const [vehicleCount, deadlineCount] = [records.vehicles.length, records.deadlines.length];
  const incomplete = vehicles.filter(({ vehicle }) => !vehicle);
  const ready = vehicles.filter((one) => one.vehicle && (one.values || one.deadlines.length > 0));
  const isDone = useRef(false);
  useLeaveGuard(answers !== undefined, () => isDone.current);

  const change = (changes: Partial<ImportChoices>): void =>
    void runOrAlert(NOT_IMPORTED, async () => setPreview(spreadsheets.revise(preview, changes)));

  async function commit(): Promise<void> {
    const goesOn =
      incomplete.length === 0 ||
      (await confirm({
        title: `Leave out ${pluralize(incomplete.length, "vehicle")}?`,
        body: `Without the missing details, nothing is imported for ${formatPlates(incomplete.flatMap(({ values }) => values?.plate ?? []))}.`,
        confirmLabel: "Import the rest",
        variant: "primary",
      }));
    if (!goesOn) return;
    const added =
      vehicleCount > 0
        ? formatRecordCounts(vehicleCount, deadlineCount)
        : pluralize(deadlineCount, "deadline");
    await undo.offer(`Imported ${added}`, () => spreadsheets.commit(preview));
    isDone.current = true;
    goTo.dashboard();
    if (deadlineCount > 0) void reminders.askOnce();
  }

  const sections = [
    { title: "Details needed", data: toCards(incomplete) },
    {
      title: "Left out",
      data: omissions.map((one, index): Item => ({ ...one, id: String(index) })),
    },
    { title: "To import", data: toCards(ready) },
  ];
  return (
    <Screen
      header={
        <>
          <ScreenTitle title="Preview" caption={preview.fileName ?? undefined} onBack={goBack} />
          <Button
            label="Import"
            variant="primary"
            shape="pill"
            disabled={vehicleCount + deadlineCount === 0}
            onPress={() => runOrAlert(NOT_IMPORTED, commit)}
          />
        </>
      }
    >
      <ScreenSectionList
        sections={sections.flatMap((one) =>
          one.data.length > 0 ? { ...one, key: one.title } : [],
        )}
        header={
          <>
            <Card className="gap-1">
              <AppText variant="headline" role="status">
                {`${pluralize(vehicleCount, "vehicle")}, ${pluralize(deadlineCount, "deadline")}`}
              </AppText>
              {omissions.length > 0 && (
                <AppText color="warning">{describeOmissions(omissions)}</AppText>
              )}
              {knownCount > 0 && (
                <AppText>{`The app already has ${pluralize(knownCount, "deadline")} of this sheet.`}</AppText>
              )}
            </Card>
            {lacks && (
              <Callout
                tone="warning"
                title={LACKS[lacks]}
                detail="If one does, match it under Columns."
              />
            )}
            <ImportOptions preview={preview} onChange={change} />
          </>
        }
        renderItem={(item: Item) =>
          "cause" in item ? (
            <View className="px-1">
              <AppText color="ink">{item.place}</AppText>
              <AppText variant="caption" color="warning">
                {item.cause}
              </AppText>
            </View>
          ) : (
            <PlannedVehicleCard
              planned={item}
              onAnswer={(answer) => change({ answers: { ...answers, [item.key]: answer } })}
            />
          )
        }
      />
    </Screen>
  );
}

export function ImportPreviewScreen(): ReactElement {
  const [picked] = useState(useAppStore().spreadsheets.getPicked);
  // A reload in a browser forgets the file.
  return picked ? <Preview picked={picked} /> : <Redirect href="/" />;
}
