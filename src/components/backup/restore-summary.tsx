import type { ReactElement } from "react";
import { View } from "react-native";

import { Callout } from "@/components/ui/callout";
import { Copy } from "@/components/ui/copy";
import { EMPTY_HOUSEHOLD, type Records } from "@/domain/household";
import { formatInstant } from "@/domain/wall-clock";
import { formatCount } from "@/lib/format";
import type { Manifest } from "@/services/backup/manifest";
import type { Snapshot } from "@/storage/snapshot";
import { restoreKeepsEarlierUndo } from "@/storage/transitions";

const COUNTS: [label: string, count: (records: Records) => number][] = [
  ["Vehicles", ({ vehicles }) => vehicles.length],
  ["Deadlines", ({ deadlines }) => deadlines.length],
  ["Attachments", ({ attachments }) => attachments.length],
  ["Photos", ({ vehicles }) => vehicles.filter(({ photoPath }) => photoPath !== null).length],
];

function Comparison({ backup, present }: { backup: Records; present: Records }): ReactElement {
  const figureClasses = "min-w-[22%] text-right";
  return (
    <View className="gap-2 rounded-card bg-raised p-3">
      <View aria-hidden className="flex-row justify-end">
        <Copy kind="caption" className={figureClasses}>
          Backup
        </Copy>
        <Copy kind="caption" className={figureClasses}>
          Now
        </Copy>
      </View>
      {COUNTS.map(([label, count]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count(backup)} in the backup, ${count(present)} now`}
          className="flex-row"
        >
          <Copy className="flex-1">{label}</Copy>
          <Copy kind="control" className={figureClasses}>
            {formatCount(count(backup))}
          </Copy>
          <Copy className={figureClasses}>{formatCount(count(present))}</Copy>
        </View>
      ))}
    </View>
  );
}

function undoNote(present: Snapshot): string {
  if (restoreKeepsEarlierUndo(present))
    return "Undo restore will still bring back the data from before the last restore.";
  return present.undo
    ? "You can undo this in Settings. The data kept for the earlier undo will go."
    : "You can undo this in Settings.";
}

interface RestoreSummaryProps {
  manifest: Manifest;
  /** On the recovery screen, the spare copy if there is one. */
  present: Snapshot | null;
  zone: string;
}

export function RestoreSummary({ manifest, present, zone }: RestoreSummaryProps): ReactElement {
  const { vehicles } = present?.household ?? EMPTY_HOUSEHOLD;
  const inBackup = new Set(manifest.vehicles.map(({ plate }) => plate));
  const going = vehicles.map(({ plate }) => plate).filter((plate) => !inBackup.has(plate));
  return (
    <>
      <Copy>{`Created ${formatInstant(manifest.createdAt, zone)}.`}</Copy>
      <Comparison backup={manifest} present={present?.household ?? EMPTY_HOUSEHOLD} />
      {present && vehicles.length > 0 && (
        <>
          {Date.parse(present.changedAt) > Date.parse(manifest.createdAt) && (
            <Callout
              tone="soon"
              title="This device has newer changes"
              detail={`The last was on ${formatInstant(present.changedAt, zone)}.`}
            />
          )}
          {going.length > 0 && (
            <Callout
              tone="late"
              title="These vehicles are not in the backup and will go"
              detail={going.join(", ")}
            />
          )}
          <Copy>{`Everything here is replaced, and nothing is merged. ${undoNote(present)}`}</Copy>
        </>
      )}
    </>
  );
}
