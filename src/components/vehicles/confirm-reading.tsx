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
  type Conflict,
  type OdometerFixes,
} from "@/domain/odometer-fixes";
import type { Reading } from "@/domain/readings";
import type { Deadline, Vehicle } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

function describeConflict({ job, counted, day, km }: Conflict, unit: DistanceUnit): string {
  const known = `${formatDistance(km, unit)}${day ? ` on ${formatDay(day)}` : ""}`;
  const isJobReading = job?.completedKm === km;
  const source = isJobReading ? `“${job.title}” was completed at` : "the odometer showed";
  if (!counted?.mileageThresholdKm) return `${source} ${known}. Check the digits.`;
  const threshold = formatDistance(counted.mileageThresholdKm, unit);
  return isJobReading
    ? `${source} ${known}. Its next threshold, ${threshold}, moves with that reading.`
    : `the threshold of “${counted.title}”, ${threshold}, was counted from ${known}. It moves with that reading.`;
}

function askAbout(
  km: number,
  conflict: Conflict,
  unit: DistanceUnit,
): Promise<"correct" | "use" | undefined> {
  const canCorrect = Boolean(conflict.job ?? conflict.counted);
  const entered = formatDistance(km, unit);
  const use = { value: "use", label: `Use ${entered}`, variant: "secondary" } as const;
  return showDialog<"correct" | "use">({
    title: km < conflict.km ? "Lower than expected" : "Higher than expected",
    body: `You entered ${entered}, and ${describeConflict(conflict, unit)}`,
    buttons: canCorrect ? [{ value: "correct", label: "Correct that job's reading" }, use] : [use],
    cancelLabel: canCorrect ? "Change what I entered" : "Correct it",
  });
}

async function promptForJobReading(
  job: Deadline,
  storedKm: number,
  unit: DistanceUnit,
): Promise<number | undefined> {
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
  const choice = await askAbout(reading.km, conflict, target.distanceUnit);
  if (choice === "use") return fixes;
  const job = conflict.job ?? conflict.counted;
  if (!choice || !job) return null;
  const km = await promptForJobReading(job, conflict.km, target.distanceUnit);
  if (km === undefined) return null;
  const corrections = [...(fixes.corrections ?? []), { id: job.id, km }];
  return confirmReading(store, target, reading, { ...fixes, corrections });
}
