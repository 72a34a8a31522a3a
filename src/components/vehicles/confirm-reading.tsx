import { promptForValue } from "@/components/forms/prompt-dialog";
import { AppText } from "@/components/ui/app-text";
import { showDialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/field";
import { formatDay, type Day } from "@/domain/calendar";
import { formatDistance, type DistanceUnit } from "@/domain/distance";
import { requireById } from "@/domain/edits";
import { distanceInput, formatDistanceInput, type TypedDistance } from "@/domain/number-inputs";
import {
  applyFixes,
  findConflict,
  findCountedNext,
  type OdometerFixes,
} from "@/domain/odometer-fixes";
import type { Reading } from "@/domain/readings";
import { getLinks } from "@/domain/series";
import type { Deadline, Household, Vehicle } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

/** Says what correcting a job's reading does to the threshold after it. */
function describeThreshold(household: Household, job: Deadline, unit: DistanceUnit): string {
  const next = getLinks(household.deadlines).next.get(job.id);
  if (next?.status !== "open" || next.mileageThresholdKm === null) return "";
  const fate = findCountedNext(household, job)
    ? "moves with that reading"
    : "was not counted from that reading, and stays";
  return `Its next threshold, ${formatDistance(next.mileageThresholdKm, unit)}, ${fate}.`;
}

function describeConflict(
  household: Household,
  { job, day, km }: Reading,
  unit: DistanceUnit,
): string {
  const known = `${formatDistance(km, unit)}${day ? ` on ${formatDay(day)}` : ""}`;
  if (!job) return `the odometer showed ${known}. Check the digits.`;
  const thresholdKm = findCountedNext(household, job)?.mileageThresholdKm;
  if (job.completedKm === null && thresholdKm) {
    return `the threshold after “${job.title}” is ${formatDistance(thresholdKm, unit)}, as if that was done at ${known}. Correcting its reading moves the threshold.`;
  }
  return `“${job.title}” was completed at ${known}. ${describeThreshold(household, job, unit) || "Check the digits."}`;
}

function askAbout(
  household: Household,
  km: number,
  conflict: Reading,
  unit: DistanceUnit,
): Promise<"correct" | "use" | undefined> {
  const { job } = conflict;
  const entered = formatDistance(km, unit);
  const label = job?.completedKm === null ? "Both are right" : `Use ${entered}`;
  const use = { value: "use", label, variant: "secondary" } as const;
  return showDialog<"correct" | "use">({
    title: km < conflict.km ? "Lower than expected" : "Higher than expected",
    body: `You entered ${entered}, and ${describeConflict(household, conflict, unit)}`,
    buttons: job ? [{ value: "correct", label: "Correct that job's reading" }, use] : [use],
    cancelLabel: job ? "Change what I entered" : "Correct it",
  });
}

async function promptForJobReading(
  household: Household,
  job: Deadline,
  unit: DistanceUnit,
): Promise<number | undefined> {
  const storedKm = job.completedKm;
  const initial: TypedDistance = { text: formatDistanceInput(storedKm, unit), unit, storedKm };
  let corrected: number | undefined;
  await promptForValue({
    title: `Correct ${job.title}`,
    confirmLabel: "Save",
    usesKeyboard: true,
    initial,
    schema: distanceInput,
    save: (km) => void (corrected = km),
    Input: ({ value, onChange, error, submit }) => (
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label="Odometer at completion"
        hint={describeThreshold(household, job, unit) || undefined}
        error={error}
        value={value.text}
        trailing={<AppText>{unit}</AppText>}
        onChangeText={(text) => onChange({ ...value, text })}
        onSubmitEditing={submit}
      />
    ),
  });
  return corrected;
}

/**
 * Questions a reading that contradicts another, since one wrong digit puts thresholds out of sight.
 * Gives the fixes to save with it, or null if the owner goes back.
 */
export async function confirmReading(
  store: AppStore,
  target: Pick<Vehicle, "id" | "distanceUnit">,
  reading: Reading & { day: Day },
  fixes: OdometerFixes = {},
): Promise<OdometerFixes | null> {
  const state = store.state.getState();
  const household = applyFixes(selectHousehold(state), target.id, fixes, "");
  const vehicle = requireById(household.vehicles, target.id);
  const conflict = findConflict(household, vehicle, reading, state.today);
  if (!conflict) return fixes;
  const choice = await askAbout(household, reading.km, conflict, target.distanceUnit);
  if (choice === "use") return fixes;
  if (!choice || !conflict.job) return null;
  const km = await promptForJobReading(household, conflict.job, target.distanceUnit);
  if (km === undefined) return null;
  const corrections = [...(fixes.corrections ?? []), { id: conflict.job.id, km }];
  return confirmReading(store, target, reading, { ...fixes, corrections });
}
