import { z } from "zod";

import { schemas } from "./current";

const scheduledNotification = z.object({
  deadlineId: z.string(),
  offsetDays: z.int(),
  fireAt: z.string(),
  systemId: z.string(),
  /** Its wall-clock minute, which is the same in every zone. Release 1.1.0 stored none. */
  minute: z.int().catch(0),
});

const backup = z.object({
  dataSet: z.string(),
  at: z.string(),
  revision: z.string(),
  /** The files that it had to go without: how many, and the names of the first few. */
  leftOut: z
    .object({ count: z.int(), labels: z.array(z.string()) })
    .nullable()
    .catch(null),
});

/** A file that this installation wrote to the backup folder. It has no address until it has read back. */
const folderBackup = backup.extend({
  name: z.string(),
  address: z.string().nullable(),
  size: z.int(),
  /** Release 1.1.0 noted none. */
  checksum: z.string().nullable().catch(null),
  isDamaged: z.boolean().catch(false),
});

/** Release 1.1.0 called a backup's data set its `folder`. */
const upgradedBackup = z
  .looseObject({})
  .transform((stored): unknown => ({ dataSet: stored.folder, ...stored }));

const { kind, fileName } = schemas.attachment.fields;

const formDraft = z.object({
  pathname: z.enum(["/vehicle/edit", "/deadline/edit", "/vehicle", "/deadline"]),
  params: z.record(z.string(), z.string()),
  values: z.record(z.string(), z.unknown()),
  files: z.array(
    z.object({ kind: kind.shape, fileName: fileName.shape, file: schemas.file.shape }),
  ),
});

/**
 * What belongs to this phone and to no backup. A field with `catch` is cheap to lose, and resets if
 * it is damaged. Damage to any other makes the state unreadable, which the owner is told.
 */
export const deviceStateSchema = z.object({
  permissionAsked: z.boolean().catch(false),
  /** The saved copy of `reminders.scheduled`, which starts from it at the next launch. */
  scheduled: z.array(scheduledNotification).catch([]),
  /** Those whose time has come, for as long as one could otherwise come again. */
  passedReminders: z.array(scheduledNotification).catch([]),
  /** Deadlines that lost a reminder to a change of zone, until the owner has seen that. */
  skippedByZone: z.array(z.string()).catch([]),
  /** By vehicle id, when the owner last answered a request for the odometer with Not now. */
  odometerDeclinedOn: z.record(z.string(), z.iso.date()).catch({}),
  /** The last notification whose snooze button was handled. Android can report it again days later. */
  lastSnoozed: z.string().nullable().catch(null),

  /** The last backup of each data set, so that an undone restore gets its own status back. */
  lastBackups: z.array(upgradedBackup.pipe(backup)).catch([]),
  /** The folder of automatic backups, and its files in the order of writing, newest first. */
  backupFolder: z
    .object({ id: z.string(), name: z.string(), files: z.array(upgradedBackup.pipe(folderBackup)) })
    .nullable()
    .default(null),
  /** How many backups were kept for a last copy when the owner dismissed the notice of them. */
  lastCopiesSeen: z.int().catch(0),
  /** When the owner last made a copy to keep elsewhere, or was told to. */
  copyElsewhereOn: z.iso.date().nullable().catch(null),
  backupNoticeDismissedOn: z.iso.date().nullable().catch(null),

  /** Whether the set-up checklist was finished or dismissed. */
  isSetupClosed: z.boolean().catch(false),
  /** No library can read these two Android switches, so opening their page counts as done. */
  hasOpenedAlarmsPage: z.boolean().catch(false),
  hasOpenedUnusedAppPage: z.boolean().catch(false),
  /** Whether the owner declined "Keep reminding me" in version 1.0.0, which asked by itself. */
  overdueOfferAnswered: z.boolean().catch(false),

  /** A form as it stood when a picker opened, since Android may close the app behind the picker. */
  draft: formDraft.nullable().catch(null),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type ScheduledNotification = z.infer<typeof scheduledNotification>;
export type FolderBackup = z.infer<typeof folderBackup>;
export type FormDraft = z.infer<typeof formDraft>;

export const INITIAL_DEVICE_STATE: DeviceState = deviceStateSchema.parse({});
