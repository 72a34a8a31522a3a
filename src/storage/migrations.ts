import type { z } from "zod";

import { noteThresholdStarts } from "@/domain/counted-thresholds";
import { linkHistory } from "@/domain/link-history";
import { shortenToSuggestion } from "@/domain/suggestions";
import { plate as plateField } from "@/schema/fields";
import type { HouseholdSchema } from "@/schema/record";
import * as v1 from "@/schema/v1";
import * as v2 from "@/schema/v2";
import * as v3 from "@/schema/v3";

import { dropCopiedReadings } from "./copied-readings";

interface Migration {
  /** The version that the two steps take. The decoder has read their input as that version. */
  from: { header: z.ZodType; household: HouseholdSchema };
  header(old: never): unknown;
  household(old: never): unknown;
}

/** Release 1.0.0 could store a plate's letter and accent apart, so that no typed plate equals it. */
function joinPlateAccents(vehicles: v2.Household["vehicles"]): v2.Household["vehicles"] {
  const taken = new Set(vehicles.map(({ plate }) => plate));
  return vehicles.map((vehicle) => {
    const plate = vehicle.plate.normalize();
    if (taken.has(plate) || !plateField.limits.safeParse(plate).success) return vehicle;
    taken.add(plate);
    return { ...vehicle, plate };
  });
}

/** Release 1.1.0 guessed which deadline follows a job, and took a job's reading for the vehicle's. */
function repairGuesses(household: v3.Household): v3.Household {
  const { settings } = household;
  const deadlines = household.deadlines.map((one) => shortenToSuggestion(one, settings));
  const records = {
    vehicles: dropCopiedReadings(household),
    deadlines: linkHistory(deadlines, settings),
  };
  return { ...household, ...records, deadlines: noteThresholdStarts(records) };
}

/** In order: the first entry turns version 1 into version 2. */
export const MIGRATIONS: Migration[] = [
  {
    from: v1,
    header: ({ undo, recoveredAt, ...old }: v1.Header): v2.Header => ({
      ...old,
      earlier: undo ? [undo] : [],
      hasLeftovers: recoveredAt !== null,
    }),
    household: (old: v1.Household): v2.Household => ({
      ...old,
      vehicles: old.vehicles.map((vehicle) => ({ ...v2.vehicle.defaults, ...vehicle })),
      deadlines: old.deadlines.map((deadline) => ({ ...v2.deadline.defaults, ...deadline })),
      documents: [],
      settings: { ...v2.settings.defaults, ...old.settings },
    }),
  },
  {
    from: v2,
    header: ({ folder, earlier, ...old }: v2.Header): v3.Header => ({
      ...old,
      dataSet: folder,
      earlier: earlier.map((set, index) => ({
        dataSet: set.folder,
        commits: set.commit === null ? [] : [set.commit],
        // Undo restore goes on offering the set that it offered before the upgrade.
        replacedBy: index === 0 ? folder : null,
      })),
    }),
    household: (old: v2.Household): v3.Household =>
      repairGuesses({
        ...old,
        vehicles: joinPlateAccents(old.vehicles).map((vehicle) => ({
          ...v3.vehicle.defaults,
          ...vehicle,
        })),
        deadlines: old.deadlines.map((deadline) => ({ ...v3.deadline.defaults, ...deadline })),
        settings: { ...v3.settings.defaults, ...old.settings },
      }),
  },
];
