import type { z } from "zod";

import type { DistanceUnit } from "@/domain/distance";
import { createDeadlineSchema, type DeadlineFormValues } from "@/domain/forms";
import { integerInput, optionalDistanceInput } from "@/domain/number-inputs";
import { splitUnit } from "@/domain/parse-input";
import { MONTH_END } from "@/domain/repeat";
import { findSuggestion, toSuggestedValues } from "@/domain/suggestions";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { schemas, type Deadline } from "@/schema/current";

import { dropRemark, findType, type ColumnGroup, type DeadlineField } from "./columns";
import type { TableRow } from "./read-table";
import { dropZeroDecimals, getColumnName, type SheetReader } from "./sheet-reader";

/** Null if the cell of the due date is empty or left out. Id and completion are as the sheet has them. */
type ReadDeadline = (
  row: TableRow,
  columns: ColumnGroup,
  vehicle: { id: string; distanceUnit: DistanceUnit },
) => Deadline | null;

const dayInput = integerInput(1, MONTH_END, `Enter a day from 1 to ${MONTH_END}.`);
const odometerInput = optionalDistanceInput();

export function createDeadlineReader(reader: SheetReader): ReadDeadline {
  const { household, now, locale, matches } = reader;
  const { settings } = household;
  const deadlineSchema = createDeadlineSchema(household, locale);

  return (row, columns, vehicle) => {
    const dueDate = reader.readDay(row, columns.dueDate);
    if (!dueDate) return null;

    const getText = (field: DeadlineField): string => reader.getText(row, columns[field]);
    const getWord = (field: DeadlineField): string => getText(field).toLowerCase();
    function getDistance(field: DeadlineField): string {
      const text = dropZeroDecimals(getText(field));
      const unit = matches[columns[field] ?? -1]?.unit ?? vehicle.distanceUnit;
      return !text || splitUnit(text)[1] ? text : `${text} ${unit}`;
    }
    function readCell(
      field: DeadlineField,
      schema: z.ZodType<number | null>,
      typed: unknown,
    ): number | null {
      if (!getText(field)) return null;
      const { data = null, error } = schema.safeParse(typed);
      error?.issues.forEach(({ message }) => reader.leaveOut(row, message, columns[field]));
      return data;
    }
    /** A cell that the form would refuse is left out, and the deadline is kept. */
    function parse<Data, Values extends object>(
      schema: z.ZodType<Data, Values>,
      blank: Values,
      cells: Partial<Record<keyof Values & DeadlineField, unknown>>,
    ): Data {
      const given = new Map(Object.entries(cells).filter(([, value]) => value));
      const { data, error } = schema.safeParse({ ...blank, ...Object.fromEntries(given) });
      if (!error) return data;
      for (const { path, message } of error.issues) {
        const field = path[0] as DeadlineField;
        if (given.delete(field)) reader.leaveOut(row, message, columns[field] ?? columns.type);
      }
      return schema.parse({ ...blank, ...Object.fromEntries(given) });
    }

    const column = matches[columns.dueDate ?? -1];
    const named = findType(dropRemark(getText("type"))) ?? findType(dropRemark(getText("title")));
    const type = column?.type ?? named?.key ?? "custom";
    const job = column?.title ?? named?.name ?? getText("type");
    const title = getText("title") || job;
    const suggestion = findSuggestion(type, title) ?? findSuggestion(type, job);
    const months = dropZeroDecimals(getWord("repeatMonths"));
    const day = readCell("repeatDay", dayInput, getText("repeatDay"));
    const offsets = getWord("reminderOffsetsDays");
    for (const field of ["mileageThresholdKm", "repeatDistance"] as const) {
      if (!getText(field) || TYPES_WITH_MILEAGE.includes(type)) continue;
      reader.leaveOut(row, "Only maintenance and tyres have a distance.", columns[field]);
    }

    const blank: DeadlineFormValues = {
      vehicleId: vehicle.id,
      type,
      title: type === "custom" ? getColumnName(reader, columns.dueDate ?? 0) : "",
      dueDate,
      amount: "",
      notes: "",
      mileageThresholdKm: "",
      ...toSuggestedValues(months ? undefined : suggestion, vehicle.distanceUnit),
      isRepeating: months !== "never",
      reminderOffsetsDays: settings.defaultOffsetsDays,
      reminderTime: settings.defaultTime,
      reminderSound: settings.defaultSound,
      removedAttachmentIds: [],
    };
    blank.repeatDistance &&= `${blank.repeatDistance} ${vehicle.distanceUnit}`;
    const { removedAttachmentIds: _, ...fields } = parse(deadlineSchema, blank, {
      title,
      amount: getText("amount"),
      notes: getText("notes"),
      mileageThresholdKm: getDistance("mileageThresholdKm"),
      repeatMonths: months !== "default" && months,
      repeatDistance: getDistance("repeatDistance"),
      repeatFrom: /due|done/.exec(getWord("repeatFrom"))?.[0],
      repeatDay: day && { day, dueDate: null },
      reminderOffsetsDays:
        offsets && (offsets === "none" ? [] : offsets.split(/[,;\s]+/).map(Number)),
      // A spreadsheet saves 09:00 as 9:00 or 09:00:00.
      reminderTime: getText("reminderTime")
        .replace(/^\d:/, "0$&")
        .replace(/(:\d\d):00$/, "$1"),
      reminderSound: getWord("reminderSound"),
    });
    const completedAt = reader.readPastDay(row, columns.completedAt);
    const odometer = { text: getDistance("completedKm"), unit: vehicle.distanceUnit };
    const completedKm = readCell("completedKm", odometerInput, odometer);
    return {
      ...schemas.deadline.defaults,
      ...fields,
      id: getText("id"),
      previousDeadlineId: getText("previousDeadlineId") || null,
      status: completedAt ? "completed" : "open",
      completedAt,
      completedKm,
      nextNotNeeded: getWord("nextNotNeeded") === "yes",
      createdAt: now,
      updatedAt: now,
    };
  };
}
