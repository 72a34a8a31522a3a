import { groupBy } from "es-toolkit/array/groupBy";
import { unparse } from "papaparse";

import { isActive, outlastsSale } from "@/domain/active";
import { formatDistanceInput } from "@/domain/number-inputs";
import { getOdometer } from "@/domain/readings";
import { byDueDate } from "@/domain/series";
import { formatAmountInput } from "@/lib/format";
import { DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";
import { FUEL_LABELS, VEHICLE_KIND_LABELS } from "@/registry/vehicle-options";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import {
  COLUMN_FIELDS,
  getFieldHeading,
  type ColumnField,
  type DeadlineField,
  type VehicleField,
} from "./columns";
import { FORMULA_START } from "./words";

type Cells<Field extends ColumnField> = Record<Field, string | number | null | undefined>;

const FIELDS = COLUMN_FIELDS.filter((field) => field !== "makeAndModel");
/** Without it, Excel reads the file in the system's old code page and garbles accents. */
const BYTE_ORDER_MARK = "\ufeff";

function getVehicleCells(
  household: Household,
  vehicle: Vehicle,
): Cells<Exclude<VehicleField, "makeAndModel">> {
  const { plate, nickname, make, model, year, distanceUnit, soldOn } = vehicle;
  const { mileageKm, readOn } = getOdometer(household, vehicle);
  return {
    plate,
    nickname,
    make,
    model,
    year,
    kind: VEHICLE_KIND_LABELS[vehicle.kind],
    fuel: FUEL_LABELS[vehicle.fuel],
    mileageKm: formatDistanceInput(mileageKm, distanceUnit),
    distanceUnit,
    readOn,
    vehicleNotes: vehicle.notes,
    soldOn,
  };
}

function getDeadlineCells(deadline: Deadline, vehicle: Vehicle): Cells<DeadlineField> {
  const { distanceUnit } = vehicle;
  const { amount, repeat } = deadline;
  const rule = repeat === "never" ? null : repeat;
  return {
    ...deadline,
    type: DEADLINE_TYPE_LABELS[deadline.type],
    amount: amount === null ? null : formatAmountInput(amount),
    completedKm: formatDistanceInput(deadline.completedKm, distanceUnit),
    mileageThresholdKm: formatDistanceInput(deadline.mileageThresholdKm, distanceUnit),
    // An empty cell would let a title such as "MOT" bring its own rule on import.
    repeatMonths: repeat === "never" ? repeat : (repeat?.months ?? "default"),
    repeatDistance: formatDistanceInput(rule?.km, distanceUnit),
    repeatFrom: rule && (rule.from === "done" ? "day done" : "due date"),
    repeatDay: rule?.day,
    reminderOffsetsDays: deadline.reminderOffsetsDays.join(", ") || "none",
    isStopped: outlastsSale(deadline) && !isActive(deadline, vehicle) ? "yes" : null,
    nextNotNeeded: deadline.nextNotNeeded ? "yes" : null,
  };
}

/** A row per deadline. Unless `only` some are wanted, a vehicle without any has a row too. */
export function writeCsv(household: Household, only?: readonly Deadline[]): string {
  const byVehicle = groupBy(only ?? household.deadlines, ({ vehicleId }) => vehicleId);
  // Where decimals have a comma, Excel splits columns at semicolons.
  const delimiter = formatAmountInput(0).includes(",") ? ";" : ",";
  // Papa Parse appends cell by cell. Joining makes one string of that, so the pieces are freed early.
  const toLines = (rows: unknown[][]): string =>
    [unparse(rows, { delimiter, quotes: true, escapeFormulae: FORMULA_START }), "\r\n"].join("");
  const toRow = (cells: Partial<Cells<ColumnField>>): unknown[] =>
    FIELDS.map((field) => cells[field]);

  const lines = household.vehicles.map((vehicle) => {
    const cells = getVehicleCells(household, vehicle);
    const deadlines = byVehicle[vehicle.id];
    if (!deadlines) return only ? "" : toLines([toRow(cells)]);
    return toLines(
      deadlines
        .sort(byDueDate)
        .map((deadline) => toRow(Object.assign(getDeadlineCells(deadline, vehicle), cells))),
    );
  });
  const { currency } = household.settings;
  const headings = FIELDS.map(
    (field) => getFieldHeading(field) + (field === "amount" && currency ? ` (${currency})` : ""),
  );
  return [BYTE_ORDER_MARK, toLines([headings]), ...lines].join("");
}
