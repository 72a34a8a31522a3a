import type { z } from "zod";

import { assertShape } from "./assert-shape";
import { schemas, type Household, type SnapshotHeader } from "./current";
import * as v1 from "./v1";
import type * as v2 from "./v2";

type Step = (value: unknown) => unknown;

const step =
  <Old, New>(schema: z.ZodType<Old>, upgrade: (old: Old) => New): Step =>
  (value) =>
    upgrade(assertShape(schema, value));

/** In order: the first entry turns version 1 into version 2. */
const MIGRATIONS: { header: Step; household: Step }[] = [
  {
    header: step(v1.header, (old): z.infer<typeof v2.header> => ({
      commit: old.commit,
      savedAt: old.savedAt,
      revision: old.revision,
      changedAt: old.changedAt,
      folder: old.folder,
      earlier: old.undo ? [{ folder: old.undo.folder, commit: old.undo.commit }] : [],
      hasLeftovers: old.recoveredAt !== null,
    })),
    // The defaults come first, because a backup of format 1 may already hold the new fields.
    household: step(v1.household, (old): z.infer<typeof v2.household> => ({
      documents: [],
      ...old,
      vehicles: old.vehicles.map((vehicle) => ({
        distanceUnit: "km",
        readings: [],
        soldOn: null,
        ...vehicle,
      })),
      deadlines: old.deadlines.map((deadline) => ({
        repeat: null,
        completedKm: null,
        snoozedUntil: null,
        lastCompletedAt: null,
        ...deadline,
      })),
      settings: { currency: null, ...old.settings },
    })),
  },
];

const migrate = (part: "header" | "household", value: unknown, version: number): unknown =>
  MIGRATIONS.slice(version - 1).reduce((older, migration) => migration[part](older), value);

/** Brings a household of any released version up to date. It throws if the shape is wrong. */
export function migrateHousehold(value: unknown, version: number): Household {
  return assertShape(schemas.household, migrate("household", value, version));
}

export function migrateHeader(value: unknown, version: number): SnapshotHeader {
  return assertShape(schemas.header, migrate("header", value, version));
}
