import { groupBy } from "es-toolkit/array/groupBy";

import { noteThresholdStarts } from "@/domain/counted-thresholds";
import type { DistanceUnit } from "@/domain/distance";
import { EMPTY_HOUSEHOLD } from "@/domain/household";
import { linkHistory } from "@/domain/link-history";
import { indexById } from "@/lib/collections";
import { UserFacingError } from "@/lib/errors";
import { LIMITS } from "@/registry/limits";
import { schemas, type Deadline, type Household } from "@/schema/current";
import { getRecordBytes } from "@/schema/tables";

import {
  getJobName,
  getUsedColumns,
  groupColumns,
  SAMPLE_ROWS,
  type ColumnGroup,
  type ColumnMatches,
} from "./columns";
import { isUnsure, keepOpen, type SheetDeadline } from "./completions";
import { isDate, surveyDates, type DateOrder, type DateSurvey } from "./dates";
import { createDeadlineReader } from "./read-deadline";
import { MAX_RECORDS, TOO_MANY_RECORDS, type Table, type TableRow } from "./read-table";
import { readVehicles, type SheetVehicle, type VehicleAnswers } from "./read-vehicles";
import {
  createSheetReader,
  getColumnName,
  type ImportContext,
  type Omission,
  type SheetReader,
} from "./sheet-reader";

/** What the owner can change in the preview. */
export interface ImportChoices {
  matches: ColumnMatches;
  order?: DateOrder;
  unit?: DistanceUnit;
  /** For past deadlines that were paid or done before their due date. */
  status?: Deadline["status"];
  answers?: VehicleAnswers;
}

export interface PlannedVehicle extends SheetVehicle {
  deadlines: Deadline[];
}

export interface ImportPlan {
  /** What Import adds. A vehicle that lacks a detail is not among them, nor are its deadlines. */
  records: Household;
  vehicles: PlannedVehicle[];
  omissions: Omission[];
  /** How many of the sheet's deadlines the app has already. */
  knownCount: number;
  /** What no column is matched to. */
  lacks: "plates" | "dates" | null;
  dates: DateSurvey & { order: DateOrder };
  /** The unit taken for new vehicles' mileage, if the sheet names none. */
  assumedUnit: DistanceUnit | null;
  /** The status taken for past deadlines that may or may not be done, if there are any. */
  assumedStatus: Deadline["status"] | null;
}

const getIdentity = ({ vehicleId, type, title, dueDate }: Deadline): string =>
  `${vehicleId} ${dueDate} ${getJobName(type, title)}`;

/**
 * Each deadline in the app stands for one row, so two like policies in a sheet stay two.
 * One whose id the sheet has stands only for a row with that id.
 */
function createKnownTest(
  present: readonly Deadline[],
  sheetIds: ReadonlySet<string>,
): (deadline: Deadline) => boolean {
  const unclaimed = groupBy(
    present,
    (one) => `${getIdentity(one)}\n${sheetIds.has(one.id) ? one.id : ""}`,
  );
  return (deadline) => {
    const identity = getIdentity(deadline);
    return [deadline.id, ""].some((id) => unclaimed[`${identity}\n${id}`]?.pop());
  };
}

function leaveOutUndated(reader: SheetReader, row: TableRow, columns: ColumnGroup): void {
  if (reader.getText(row, columns.dueDate)) return;
  const column = Object.values(columns).find((one) => reader.getText(row, one));
  if (column !== undefined) reader.leaveOut(row, "It has no due date.", column);
}

function readDeadlines(
  reader: SheetReader,
  found: SheetVehicle[],
  groups: ColumnGroup[],
  status: Deadline["status"] = "open",
): Pick<ImportPlan, "vehicles" | "knownCount" | "assumedStatus"> {
  const present = reader.household.deadlines;
  const readDeadline = createDeadlineReader(reader);
  const sheetIds = groups.flatMap(({ id }) => reader.rows.map((row) => reader.getText(row, id)));
  const isKnown = createKnownTest(present, new Set(sheetIds));
  const firstRows = new Map<string, number>();
  const ids = new Set<string>();
  let knownCount = 0;
  let assumedStatus: ImportPlan["assumedStatus"] = null;

  function settleStatus(one: SheetDeadline): SheetDeadline {
    if (!isUnsure(one.deadline)) return one;
    const isPast = one.deadline.dueDate < reader.today;
    if (isPast) assumedStatus = status;
    return isPast && status === "completed" ? one : keepOpen(reader, one);
  }

  function read({ key, values, vehicle, rows }: SheetVehicle): SheetDeadline[] {
    const owner = vehicle ?? { id: key, distanceUnit: values?.distanceUnit ?? "km" };
    return rows.flatMap((row) =>
      groups.flatMap((columns) => {
        const deadline = readDeadline(row, columns, owner);
        if (!deadline) leaveOutUndated(reader, row, columns);
        return deadline ? settleStatus({ deadline, row, columns }) : [];
      }),
    );
  }

  function takeIfNew(
    { values, vehicle }: SheetVehicle,
    { deadline, row, columns }: SheetDeadline,
  ): Deadline[] {
    const content = JSON.stringify(deadline);
    if (firstRows.has(content)) {
      reader.leaveOut(row, `It repeats row ${firstRows.get(content)}.`, columns.dueDate);
      return [];
    }
    firstRows.set(content, row.number);
    // An exported row that was copied or changed is another deadline, outside the first one's series.
    const { id } = deadline;
    const isIdFree = !ids.has(id) && !indexById(present).has(id);
    ids.add(id);
    if (isKnown(deadline)) {
      knownCount++;
      return [];
    }
    const keepsId = isIdFree && schemas.deadline.fields.id.limits.safeParse(id).success;
    const added = keepsId
      ? deadline
      : { ...deadline, id: reader.newId(), previousDeadlineId: null };
    if (values && vehicle?.soldOn && reader.getText(row, columns.isStopped) === "yes") {
      vehicle.stoppedDeadlineIds.push(added.id);
    }
    // The sheet's mileage is what the odometer shows, so no job of its day may replace it.
    const { completedAt, completedKm } = added;
    const differs = vehicle?.readings.some(
      ({ day, km }) => day === completedAt && km !== (completedKm ?? km),
    );
    if (values && differs) vehicle?.readAfterJobIds.push(added.id);
    return [added];
  }

  const vehicles = found.map((one) => ({
    ...one,
    deadlines: read(one).flatMap((entry) => takeIfNew(one, entry)),
  }));
  return { vehicles, knownCount, assumedStatus };
}

function listUnusedColumns(table: Table, matches: ColumnMatches): Omission[] {
  const used = getUsedColumns(matches);
  return matches.flatMap((match, column) => {
    if (used.has(column) || !table.rows.some(({ cells }) => cells[column])) return [];
    const hasDates = table.rows
      .slice(0, SAMPLE_ROWS)
      .some(({ cells }) => isDate(cells[column] ?? ""));
    const unmatched = hasDates
      ? "If these dates are deadlines, match this column under Columns."
      : "This column is not matched.";
    const cause = match
      ? "Another column holds the same, or no column holds its due date."
      : unmatched;
    return { kind: "column", row: 0, place: getColumnName(table, column), cause };
  });
}

/** Changes nothing. Throws if the store has no room for the result. */
export function planImport(
  table: Table,
  { matches, answers = {}, ...choices }: ImportChoices,
  context: ImportContext,
): ImportPlan {
  const { household } = context;
  const [columns, ...groups] = groupColumns(matches);
  const getCells = (positions: (number | undefined)[]): string[] =>
    table.rows.flatMap(({ cells }) => positions.flatMap((column) => cells[column ?? -1] || []));
  const dueDates = getCells(groups.map(({ dueDate }) => dueDate));
  if (dueDates.length > MAX_RECORDS) throw new UserFacingError(TOO_MANY_RECORDS);

  const otherDates = getCells([
    columns.soldOn,
    columns.readOn,
    ...groups.map(({ completedAt }) => completedAt),
  ]);
  const survey = surveyDates([...dueDates, ...otherDates]);
  const order = choices.order ?? survey.shown ?? context.deviceOrder;
  const reader = createSheetReader(table, matches, order, context);
  const namedUnit = matches[columns.mileageKm ?? -1]?.unit;
  const unit = namedUnit ?? choices.unit ?? context.deviceUnit;
  const found = columns.plate === undefined ? [] : readVehicles(reader, columns, unit, answers);
  const read = readDeadlines(reader, found, groups, choices.status);

  const deadlines = read.vehicles.flatMap((one) => (one.vehicle ? one.deadlines : []));
  const hasLinks = groups.some((group) => "previousDeadlineId" in group);
  const newVehicles = found.flatMap(({ values, vehicle }) => (values && vehicle) ?? []);
  const records = {
    ...EMPTY_HOUSEHOLD,
    vehicles: newVehicles,
    deadlines: noteThresholdStarts({
      vehicles: [...household.vehicles, ...newVehicles],
      deadlines: hasLinks ? deadlines : linkHistory(deadlines, household.settings),
    }),
  };
  const addedBytes = getRecordBytes(records) - getRecordBytes(EMPTY_HOUSEHOLD);
  if (addedBytes > 0 && getRecordBytes(household) + addedBytes > LIMITS.storeBytes)
    throw new UserFacingError(TOO_MANY_RECORDS);

  const isUnitOpen = "mileageKm" in columns && !namedUnit && !("distanceUnit" in columns);
  return {
    records,
    ...read,
    omissions: [...listUnusedColumns(table, matches), ...reader.omissions].sort(
      (left, right) => left.row - right.row,
    ),
    lacks: columns.plate === undefined ? "plates" : groups.length === 0 ? "dates" : null,
    dates: { ...survey, order },
    assumedUnit: isUnitOpen && found.some(({ values }) => values) ? unit : null,
  };
}
