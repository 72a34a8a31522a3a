import { z } from "zod";

// Version 1, as release 1.0.0 stored it. This file is frozen.

export const day = z.string().regex(/^\d{4}-\d\d-\d\d$/);
export const folder = z.string().regex(/^data-[0-9a-f]{8}$/);
const instant = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const time = z.string().regex(/^\d\d:\d\d$/);
const sound = z.enum(["default", "chime", "bell", "none"]);
const type = z.enum(["insurance", "road_tax", "inspection", "maintenance", "tyres", "custom"]);

export const vehicle = z.object({
  id: z.string(),
  kind: z.enum(["car", "motorcycle"]),
  make: z.string(),
  model: z.string(),
  plate: z.string(),
  year: z.number(),
  fuel: z.enum(["petrol", "diesel", "lpg", "methane", "hybrid", "electric", "other"]),
  mileageKm: z.number(),
  photoPath: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const deadline = z.object({
  id: z.string(),
  vehicleId: z.string(),
  type,
  title: z.string(),
  dueDate: day,
  amount: z.number().nullable(),
  notes: z.string().nullable(),
  mileageThresholdKm: z.number().nullable(),
  status: z.enum(["open", "completed"]),
  completedAt: day.nullable(),
  previousDeadlineId: z.string().nullable(),
  /** The owner said that this completed deadline needs no successor. */
  nextNotNeeded: z.boolean(),
  reminderOffsetsDays: z.array(z.number()),
  reminderTime: time,
  reminderSound: sound,
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const attachment = z.object({
  id: z.string(),
  deadlineId: z.string(),
  kind: z.enum(["image", "pdf"]),
  fileName: z.string(),
  filePath: z.string(),
  sizeBytes: z.number(),
  addedAt: z.string(),
});

/** A file in app storage, measured once when it was written. */
export const file = z.object({
  /** Relative to the documents folder, whose own path changes when iOS updates the app. */
  path: z.string(),
  size: z.number(),
  crc32: z.number(),
  /** Null where the platform has no native MD5. */
  md5: z.string().nullable(),
});

export const settings = z.object({
  defaultOffsetsDays: z.array(z.number()),
  defaultTime: time,
  defaultSound: sound,
  upcomingWindowDays: z.number(),
  defaultIntervalsMonths: z.record(type, z.number()),
  remindWhenOverdue: z.boolean(),
});

export const household = z.object({
  vehicles: z.array(vehicle),
  deadlines: z.array(deadline),
  attachments: z.array(attachment),
  files: z.array(file),
  settings,
});

export const header = z.object({
  commit: z.int().min(1),
  savedAt: instant,
  /** Changes whenever the household does, so a backup can tell whether it is still current. */
  revision: z.string(),
  changedAt: instant,
  /** Holds the household's files. */
  folder,
  /** The data from before a restore: its files are in `folder`, its records in that commit's spare copy. */
  undo: z.object({ folder, commit: z.int() }).nullable(),
  /** The commit that ended a recovery. While it was set, nothing older was deleted. */
  recoveredAt: z.int().nullable(),
});
