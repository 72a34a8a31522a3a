import { z } from "zod";

import * as field from "./fields";
import { record, type HouseholdOf } from "./record";

// Version 1, as release 1.0.0 stored it. Its shapes are frozen.

const sound = field.oneOf("default", "chime", "bell", "none");

export const vehicle = record({
  id: field.id,
  kind: field.oneOf("car", "motorcycle"),
  make: field.text(1, 40),
  model: field.text(1, 40),
  plate: field.plate,
  year: field.integer(1900, 9999),
  fuel: field.oneOf("petrol", "diesel", "lpg", "methane", "hybrid", "electric", "other"),
  mileageKm: field.kilometres,
  photoPath: field.nullable(field.path),
  createdAt: field.instant,
  updatedAt: field.instant,
});

export const deadline = record({
  id: field.id,
  vehicleId: field.id,
  type: field.oneOf("insurance", "road_tax", "inspection", "maintenance", "tyres", "custom"),
  title: field.text(1, 100),
  dueDate: field.day,
  amount: field.nullable(field.amount),
  notes: field.nullable(field.text(0, 2_000)),
  mileageThresholdKm: field.nullable(field.kilometres),
  status: field.oneOf("open", "completed"),
  completedAt: field.nullable(field.day),
  previousDeadlineId: field.nullable(field.id),
  /** The owner said that this completed deadline needs no successor. */
  nextNotNeeded: field.withDefault(field.flag, false),
  reminderOffsetsDays: field.offsets,
  reminderTime: field.timeOfDay,
  reminderSound: sound,
  createdAt: field.instant,
  updatedAt: field.instant,
});

export const attachedFileFields = {
  id: field.id,
  kind: field.oneOf("image", "pdf"),
  fileName: field.fileName,
  filePath: field.path,
  sizeBytes: field.byteCount,
  addedAt: field.instant,
};

export const attachment = record({ ...attachedFileFields, deadlineId: field.id });

/** A file in app storage, measured once when it was written. */
export const file = record({
  /** Relative to the documents directory, whose own path changes when iOS updates the app. */
  path: field.path,
  size: field.byteCount,
  crc32: field.integer(0, 2 ** 32 - 1),
  /** Null where the platform has no native MD5. */
  md5: field.unlimited(z.string().nullable()),
});

export const settings = record({
  defaultOffsetsDays: field.offsets,
  defaultTime: field.timeOfDay,
  defaultSound: sound,
  upcomingWindowDays: field.integer(0, 3_650),
  defaultIntervalsMonths: record({
    insurance: field.months,
    road_tax: field.months,
    inspection: field.months,
    maintenance: field.months,
    tyres: field.months,
    custom: field.months,
  }),
  remindWhenOverdue: field.withDefault(field.flag, false),
});

export const household = {
  tables: { vehicles: vehicle, deadlines: deadline, attachments: attachment, files: file },
  settings,
};

export const dataSetName = z.string().regex(/^data-[0-9a-f]{8}$/);
const instant = z.string().refine((text) => !Number.isNaN(Date.parse(text)));

export const header = z.object({
  commit: z.int().min(1),
  savedAt: instant,
  /** Changes whenever the household does, so a backup can tell whether it is still current. */
  revision: z.string(),
  changedAt: instant,
  folder: dataSetName,
  /** The data from before a restore: its files are in `folder`, its records in that commit's spare copy. */
  undo: z.object({ folder: dataSetName, commit: z.int() }).nullable(),
  /** The commit that ended a recovery. While it was set, nothing older was deleted. */
  recoveredAt: z.int().nullable(),
});

export type Household = HouseholdOf<typeof household>;
export type Header = z.infer<typeof header>;
