import type { Day } from "@/domain/calendar";
import type { DistanceUnit } from "@/domain/distance";
import { plateSchema } from "@/domain/field-rules";
import { createVehicleSchema, type VehicleFormValues } from "@/domain/forms";
import { splitUnit } from "@/domain/parse-input";
import { FUEL_NAMES, TWO_WORD_MAKES } from "@/registry/spreadsheet-words";
import { schemas, type Vehicle } from "@/schema/current";

import { findKind, type ColumnGroup, type VehicleField } from "./columns";
import type { TableRow } from "./read-table";
import { dropZeroDecimals, quote, type SheetReader } from "./sheet-reader";
import { createLookup, simplify } from "./words";

/** What a vehicle cannot do without, besides its plate. */
const NEEDED = ["make", "model", "year", "mileageKm"] as const;
export type NeededField = (typeof NEEDED)[number];

/** What the owner typed in the preview, by the vehicle's key. */
export type VehicleAnswers = Readonly<Record<string, Partial<VehicleFormValues>>>;

export interface SheetVehicle {
  key: string;
  rows: TableRow[];
  /** The sheet's details, as the vehicle form would hold them. Null if the app has the plate. */
  values: VehicleFormValues | null;
  /** Null while anything is missing. */
  vehicle: Vehicle | null;
  /** What the sheet lacks, or gives in a form that is refused. */
  asked: NeededField[];
}

const findFuel = createLookup(FUEL_NAMES);
const TOTAL = /^(?:(?:sub|grand )?total[eis]?\b|summe\b|gesamt|sum$)/i;
const NOT_APPLICABLE = /^(?:n[./] ?[ad]|k\. ?a)\.?$/i;
const MAKE_AND_MODEL = new RegExp(`^(${TWO_WORD_MAKES.join("|")}|\\S*)([^]*)`, "i");

/** A sold vehicle claims no plate, so it is told apart by the day of its sale. */
const getKey = ({ plate, soldOn }: Pick<Vehicle, "plate" | "soldOn">): string =>
  `${plate.normalize()} ${soldOn}`;

interface PlateRows {
  plate: string;
  soldOn: Day | null;
  rows: TableRow[];
}

function groupByPlate(reader: SheetReader, columns: ColumnGroup): Map<string, PlateRows> {
  const groups = new Map<string, PlateRows>();
  for (const row of reader.rows) {
    const text = reader.getText(row, columns.plate);
    const { data: plate, error } = plateSchema.safeParse(text);
    const isTotal = TOTAL.test(text || (row.cells.find(Boolean) ?? ""));
    if (isTotal && !reader.getText(row, columns.model)) reader.leaveOut(row, "It is a total.");
    else if (!text || NOT_APPLICABLE.test(text)) reader.leaveOut(row, "It has no plate.");
    else if (error) {
      reader.leaveOut(row, `${quote(text)}: ${error.issues[0]?.message}`);
    } else {
      const identity = { plate, soldOn: reader.readPastDay(row, columns.soldOn) };
      const group = groups.get(getKey(identity)) ?? { ...identity, rows: [] };
      group.rows.push(row);
      groups.set(getKey(identity), group);
    }
  }
  return groups;
}

/** A sheet with a row per deadline may give each detail once or on every row. The first counts. */
function findDetail(reader: SheetReader, rows: TableRow[], column?: number): TableRow | undefined {
  const [first, ...others] = rows.filter((row) => reader.getText(row, column));
  if (!first) return undefined;
  const text = simplify(reader.getText(first, column));
  for (const row of others.filter((other) => simplify(reader.getText(other, column)) !== text)) {
    reader.leaveOut(row, `Row ${first.number} already gives this for the vehicle.`, column);
  }
  return first;
}

export function readVehicles(
  reader: SheetReader,
  columns: ColumnGroup,
  unit: DistanceUnit,
  answers: VehicleAnswers,
): SheetVehicle[] {
  const { household, today, now } = reader;
  const known = new Map(household.vehicles.map((vehicle) => [getKey(vehicle), vehicle]));
  const schema = createVehicleSchema([], today);

  return [...groupByPlate(reader, columns)].map(([key, { plate, soldOn, rows }]) => {
    const own = known.get(key);
    if (own) return { key, rows, values: null, vehicle: own, asked: [] };

    function getText(field: VehicleField): string {
      const row = findDetail(reader, rows, columns[field]);
      return row ? reader.getText(row, columns[field]) : "";
    }
    function leaveOut(field: VehicleField, cause: string): void {
      const row = rows.find((one) => reader.getText(one, columns[field]));
      if (row) reader.leaveOut(row, cause, columns[field]);
    }
    const [, make = "", model = ""] = MAKE_AND_MODEL.exec(getText("makeAndModel")) ?? [];
    const [kind, fuel] = [findKind(getText("kind")), findFuel(getText("fuel"))];
    if (!kind) leaveOut("kind", "Not a kind of vehicle that the app knows.");
    if (!fuel) leaveOut("fuel", "Not a fuel that the app knows.");
    const values: VehicleFormValues = {
      plate,
      make: getText("make") || make,
      model: getText("model") || model.trim(),
      year: dropZeroDecimals(getText("year")),
      mileageKm: dropZeroDecimals(getText("mileageKm")),
      distanceUnit: splitUnit(getText("distanceUnit"))[1] ?? unit,
      kind: kind?.key ?? "car",
      fuel: fuel?.key ?? "other",
      nickname: getText("nickname"),
      notes: getText("vehicleNotes"),
      photoPath: null,
    };

    const issues = schema.safeParse(values).error?.issues ?? [];
    for (const { path, message } of issues) {
      if (path[0] !== "nickname" && path[0] !== "notes") continue;
      leaveOut(path[0] === "notes" ? "vehicleNotes" : path[0], message);
      values[path[0]] = "";
    }
    const asked = NEEDED.filter((field) => issues.some(({ path }) => path[0] === field));
    Object.assign(values, answers[key]);
    const { data } = schema.safeParse(values);
    // Unless the sheet says when the odometer was read, the mileage's age stays unknown.
    const dated = findDetail(reader, rows, columns.readOn);
    const day = dated && reader.readPastDay(dated, columns.readOn);
    const readings = data && day ? [{ day, km: data.mileageKm }] : [];
    const stamps = { id: reader.newId(), soldOn, createdAt: now, updatedAt: now };
    const lists = { readings, readAfterJobIds: [], stoppedDeadlineIds: [] };
    const vehicle = data ? { ...schemas.vehicle.defaults, ...data, ...lists, ...stamps } : null;
    return { key, rows, values, vehicle, asked };
  });
}
