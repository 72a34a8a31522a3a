import { pluralize } from "@/lib/format";
import type { BackupItem } from "@/schema/backup-item";
import type { Household } from "@/schema/current";

import { getFileRefs } from "./file-owners";
import { getDeadlineName, getVehicleLabel } from "./household";

const MAX_VEHICLES_NAMED = 3;

export function listBackupItems(household: Household): BackupItem[] {
  const items: BackupItem[] = [];
  for (const vehicle of household.vehicles) {
    items.push({ kind: "vehicle", key: `vehicles/${vehicle.id}`, label: getVehicleLabel(vehicle) });
  }
  for (const deadline of household.deadlines) {
    const label = getDeadlineName(household, deadline);
    items.push({ kind: "deadline", key: `deadlines/${deadline.id}`, label });
  }
  const stored = new Map(household.files.map((file) => [file.path, file]));
  for (const { key, path, label } of getFileRefs(household)) {
    // A vehicle's new photo has the key of its old one, so the bytes tell them apart.
    const file = stored.get(path);
    items.push({ kind: "file", key: `${key}/${file?.size}/${file?.crc32}`, label });
  }
  return items;
}

/** "AB123CD, 12 deadlines and 3 files". What a single deletion took is named. */
export function describeBackupItems(items: readonly BackupItem[]): string {
  const parts: string[] = [];
  for (const kind of ["vehicle", "deadline", "file"] as const) {
    const labels = items.filter((item) => item.kind === kind).map(({ label }) => label);
    const mostNamed = kind === "vehicle" ? MAX_VEHICLES_NAMED : Number(parts.length === 0);
    parts.push(...(labels.length <= mostNamed ? labels : [pluralize(labels.length, kind)]));
  }
  return [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");
}
