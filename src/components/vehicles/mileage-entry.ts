import { showDialog } from "@/components/ui/dialog";
import { formatDistance, type DistanceUnit } from "@/domain/distance";
import { changeUnit, type TypedDistance } from "@/domain/number-inputs";
import { relabelKm, type OdometerFixes } from "@/domain/odometer-fixes";
import { getOdometer } from "@/domain/readings";
import { DISTANCE_UNIT_NAMES } from "@/registry/vehicle-options";
import type { Vehicle } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

interface UnitAnswer {
  /** The vehicle's mileage, as the owner means it. */
  mileageKm: number;
  fixes: OdometerFixes;
}

/** One visit to a saved vehicle's mileage field. Each method gives undefined if the owner cancels. */
export interface MileageEntry {
  /** What a unit means for the vehicle's numbers. A change of unit is asked about once. */
  resolveUnit(unit: DistanceUnit): Promise<UnitAnswer | undefined>;
  switchUnit(typed: TypedDistance, unit: DistanceUnit): Promise<TypedDistance | undefined>;
}

function askAboutUnit(
  mileageKm: number,
  from: DistanceUnit,
  to: DistanceUnit,
): Promise<UnitAnswer | undefined> {
  const keptKm = relabelKm(mileageKm, from, to);
  return showDialog<UnitAnswer>({
    title: `Change to ${DISTANCE_UNIT_NAMES[to]}`,
    body: `The mileage is saved as ${formatDistance(mileageKm, from)}. Your choice applies to all of this vehicle's readings, thresholds and repeat distances.`,
    buttons: [
      {
        value: { mileageKm: keptKm, fixes: { typedIn: to } },
        label: `Keep the number: ${formatDistance(keptKm, to)}`,
        variant: "secondary",
      },
      {
        value: { mileageKm, fixes: {} },
        label: `Convert to ${formatDistance(mileageKm, to)}`,
        variant: "secondary",
      },
    ],
  });
}

export function startMileageEntry({ state }: AppStore, vehicle: Vehicle): MileageEntry {
  const { mileageKm, distanceUnit } = getOdometer(selectHousehold(state.getState()), vehicle);
  let answer: UnitAnswer | undefined;

  async function resolveUnit(unit: DistanceUnit): Promise<UnitAnswer | undefined> {
    if (unit !== distanceUnit)
      return (answer ??= await askAboutUnit(mileageKm, distanceUnit, unit));
    answer = undefined;
    return { mileageKm, fixes: {} };
  }

  return {
    resolveUnit,
    async switchUnit(typed, unit) {
      const storedKm = answer?.mileageKm ?? mileageKm;
      const meant = await resolveUnit(unit);
      return meant && changeUnit({ ...typed, storedKm }, unit, meant.mileageKm);
    },
  };
}
