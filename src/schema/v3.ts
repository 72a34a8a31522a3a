import { z } from "zod";

import * as field from "./fields";
import { record, type HouseholdOf } from "./record";
import * as v1 from "./v1";
import * as v2 from "./v2";

// Version 3, the current one.

export { attachment, dataSetName, file } from "./v1";
export { document, repeatRule } from "./v2";

const deadlineIds = field.withDefault(field.list(field.id, 10_000), []);

export const vehicle = record({
  ...v2.vehicle.fields,
  nickname: field.optional(field.text(0, 40)),
  notes: field.optional(field.text(0, 2_000)),
  /** The jobs of the same day that were completed before the owner's last reading was entered. */
  readAfterJobIds: deadlineIds,
  /** The custom deadlines that stop with the sale. Those of other types always do. */
  stoppedDeadlineIds: deadlineIds,
});

export const deadline = record({
  ...v2.deadline.fields,
  /** The reading that its threshold was counted from, on the day of the job before it. Null if the owner set it. */
  thresholdFrom: field.optional(record({ day: field.day, km: field.kilometres })),
});

export const settings = record({ ...v2.settings.fields });

export const household = {
  tables: { ...v2.household.tables, vehicles: vehicle, deadlines: deadline },
  settings,
};

export const header = v2.header.omit({ folder: true }).extend({
  /** Names this set of data, and the directory that holds its files. */
  dataSet: v1.dataSetName,
  /** The sets of data that were replaced, newest first. */
  earlier: z.array(
    z.object({
      dataSet: v1.dataSetName,
      /** The spare copies that hold its records, newest first. None if only the files survive. */
      commits: z.array(z.int()),
      /** The set that a restore put in its place. Null if it made way for anything else. */
      replacedBy: v1.dataSetName.nullable(),
    }),
  ),
});

export type Household = HouseholdOf<typeof household>;
export type Header = z.infer<typeof header>;
