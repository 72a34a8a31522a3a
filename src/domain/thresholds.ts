import { memoizeByRef } from "@/lib/collections";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { shiftDays, type Day } from "./calendar";
import { estimateThresholdDay, getKmRemaining } from "./distance";
import { getVehicleFor } from "./household";
import { getOdometer } from "./readings";

/** With a threshold open, the odometer is asked for once its last reading is this old. */
export const OLD_READING_DAYS = 90;

/** Where an open deadline stands against its mileage threshold. */
export interface Threshold {
  deadline: Deadline;
  vehicle: Vehicle;
  kmRemaining: number;
  isReached: boolean;
  /** The day of the last reading, or the latest that it can be. */
  readBy: Day;
  /** When it is reached at the vehicle's pace. */
  estimatedOn: Day | null;
  /** When the reading turns old. Of a vehicle's thresholds, only the one due last asks about that. */
  readingOldOn: Day | null;
}

/** By deadline id, for the open deadlines in use. */
export const selectThresholds = memoizeByRef(
  (household: Household): ReadonlyMap<string, Threshold> => {
    const thresholds = new Map<string, Threshold>();
    const dueLast = new Map<Vehicle, Threshold>();
    for (const deadline of selectActiveDeadlines(household)) {
      if (deadline.mileageThresholdKm === null || deadline.status !== "open") continue;
      const vehicle = getVehicleFor(household.vehicles, deadline);
      const odometer = getOdometer(household, vehicle);
      const kmRemaining = getKmRemaining(deadline, odometer);
      if (kmRemaining === null) continue;
      const threshold: Threshold = {
        deadline,
        vehicle,
        kmRemaining,
        isReached: kmRemaining <= 0,
        readBy: odometer.readOn ?? vehicle.updatedAt.slice(0, 10),
        estimatedOn: estimateThresholdDay(deadline, odometer),
        readingOldOn: null,
      };
      thresholds.set(deadline.id, threshold);
      const isDueLast = deadline.dueDate > (dueLast.get(vehicle)?.deadline.dueDate ?? "");
      if (isDueLast && !threshold.isReached) dueLast.set(vehicle, threshold);
    }
    for (const last of dueLast.values())
      last.readingOldOn = shiftDays(last.readBy, OLD_READING_DAYS);
    return thresholds;
  },
);
