import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Callout } from "@/components/ui/callout";
import { EMPTY_HOUSEHOLD, getVehicleLabel } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { useStoreState } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import type { Household } from "@/schema/current";
import type { RestorePreview } from "@/store/backup-restore";

import { LeftOutFiles } from "./left-out-files";

const COUNTS: [label: string, count: (household: Household) => number][] = [
  ["Vehicles", ({ vehicles }) => vehicles.length],
  ["Deadlines", ({ deadlines }) => deadlines.length],
  ["Attachments", ({ attachments }) => attachments.length],
  ["Documents", ({ documents }) => documents.length],
  ["Photos", ({ vehicles }) => vehicles.filter(({ photoPath }) => photoPath !== null).length],
];

function Comparison({ backup, present }: { backup: Household; present: Household }): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-raised p-3">
      <View aria-hidden className="flex-row justify-end">
        <AppText variant="caption" className="min-w-[22%] pl-2 text-right">
          Backup
        </AppText>
        <AppText variant="caption" className="min-w-[22%] pl-2 text-right">
          Now
        </AppText>
      </View>
      {COUNTS.map(([label, count]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count(backup)} in the backup, ${count(present)} now`}
          className="flex-row flex-wrap justify-end"
        >
          <AppText className="grow">{label}</AppText>
          <View className="min-w-[44%] flex-row">
            <AppText variant="control" className="grow basis-0 text-right">
              {formatCount(count(backup))}
            </AppText>
            <AppText className="grow basis-0 text-right">{formatCount(count(present))}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

/** What the owner would give up, the gravest first. */
function Losses({ manifest, present, hasNewerChanges }: RestorePreview): ReactElement | null {
  const zone = useStoreState((state) => state.zone);
  if (!present) return null;
  const inBackup = new Set(manifest.household.vehicles.map(({ plate }) => plate));
  const going = present.household.vehicles.filter(({ plate }) => !inBackup.has(plate));
  const changedAt = formatInstant(present.changedAt, zone);
  return (
    <>
      {going.length > 0 && (
        <Callout
          tone="danger"
          title="These vehicles are not in the backup and will go if you replace"
          detail={going.map(getVehicleLabel).join(", ")}
        />
      )}
      {hasNewerChanges === true && (
        <Callout
          tone="warning"
          title="This device has newer changes"
          detail={`The last was on ${changedAt}.`}
        />
      )}
      {hasNewerChanges === "unknown" && (
        <Callout
          tone="warning"
          title="This device may have newer changes"
          detail={`The backup is dated in the future, so a clock was wrong. The last change here was on ${changedAt}.`}
        />
      )}
    </>
  );
}

const describeUnknown = (fields: readonly string[]): string =>
  fields.length > 0
    ? `These would be left out: ${fields.join(", ")}.`
    : "Some details may be left out.";

export function RestoreSummary({ preview }: { preview: RestorePreview }): ReactElement {
  const { manifest, isFromNewerApp } = preview;
  const zone = useStoreState((state) => state.zone);
  const present = preview.present?.household ?? EMPTY_HOUSEHOLD;
  const replaces = present.vehicles.length > 0;
  return (
    <>
      <AppText>{`Created ${formatInstant(manifest.createdAt, zone)}.`}</AppText>
      <Comparison backup={manifest.household} present={present} />
      {replaces && <Losses {...preview} />}
      {manifest.leftOut.length > 0 && (
        <LeftOutFiles count={manifest.leftOut.length} labels={manifest.leftOut} />
      )}
      {isFromNewerApp && (
        <Callout
          tone="warning"
          title="It was made by a newer version of the app"
          detail={`${describeUnknown(manifest.unknownFields)} To keep everything, update the app first.`}
        />
      )}
      {replaces && (
        <AppText>
          {preview.canAdd && "Adding keeps everything that you have now. "}
          Replacing moves your data to Earlier data in Settings, where you can bring it back.
        </AppText>
      )}
    </>
  );
}
