import { indexById } from "@/lib/collections";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import type { Deadline, Household } from "@/schema/current";

import { addDistances, getRepeatKm } from "./distance";
import { getKmNear, getOdometer, type Odometer } from "./readings";

type Records = Pick<Household, "vehicles" | "deadlines">;

/** Null if no reading is from around the completion, since a guess could put the threshold far out. */
function getStart(job: Deadline, { readings }: Odometer): Deadline["thresholdFrom"] {
  const day = job.completedAt ?? job.lastCompletedAt ?? job.dueDate;
  const getOthers = (): typeof readings => readings.filter((other) => other.job?.id !== job.id);
  const km = job.completedKm ?? getKmNear(getOthers(), day);
  return km === null ? null : { day, km };
}

export function getNextThreshold(
  job: Deadline,
  odometer: Odometer,
  intervalKm: number,
): number | null {
  const start = getStart(job, odometer);
  return (
    start && Math.min(addDistances(start.km, intervalKm, odometer.distanceUnit), LIMITS.mileageKm)
  );
}

function findOdometer(records: Records, { vehicleId }: Deadline): Odometer | undefined {
  const vehicle = indexById(records.vehicles).get(vehicleId);
  return vehicle && getOdometer(records, vehicle);
}

/** The threshold that a job gives the deadline after it, whose rule the owner may have changed. */
export function countThreshold(records: Records, job: Deadline, next = job): number | null {
  const intervalKm = getRepeatKm(next.repeat === "never" ? job : next);
  if (!intervalKm || !TYPES_WITH_MILEAGE.includes(job.type)) return null;
  const odometer = findOdometer(records, job);
  return odometer ? getNextThreshold(job, odometer, intervalKm) : null;
}

/** Notes the reading that a threshold is counted from. Any other threshold is the owner's own. */
export function noteThresholdStart(records: Records, deadline: Deadline): Deadline {
  const { previousDeadlineId, mileageThresholdKm: km, vehicleId } = deadline;
  const job = km === null ? undefined : indexById(records.deadlines).get(previousDeadlineId ?? "");
  const isCounted = job?.vehicleId === vehicleId && countThreshold(records, job, deadline) === km;
  const odometer = isCounted && findOdometer(records, job);
  return { ...deadline, thresholdFrom: odometer ? getStart(job, odometer) : null };
}

/** For records that come without that note. */
export function noteThresholdStarts(records: Records): Deadline[] {
  return records.deadlines.map((deadline) =>
    deadline.thresholdFrom ? deadline : noteThresholdStart(records, deadline),
  );
}
