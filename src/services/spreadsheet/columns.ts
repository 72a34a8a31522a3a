import type { DistanceUnit } from "@/domain/distance";
import { normalizeTitle } from "@/lib/title";
import type { DeadlineType } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import {
  DEADLINE_HEADINGS,
  HEADING_WORDS,
  KIND_NAMES,
  TYPE_NAMES,
  VEHICLE_HEADINGS,
} from "@/registry/spreadsheet-words";

import { isDate } from "./dates";
import { createLookup } from "./words";

export type VehicleField = keyof typeof VEHICLE_HEADINGS;
export type DeadlineField = keyof typeof DEADLINE_HEADINGS;
export type ColumnField = VehicleField | DeadlineField;

/** What a column holds. */
export interface ColumnMatch {
  field: ColumnField;
  /** Set where the heading names the job, as "MOT due" and "MOT cost" do. Otherwise each row does. */
  type?: DeadlineType;
  title?: string;
  unit?: DistanceUnit;
}

/** By position. Null is a column that is left out. */
export type ColumnMatches = readonly (ColumnMatch | null)[];

const HEADINGS = { ...VEHICLE_HEADINGS, ...DEADLINE_HEADINGS };
const findField = createLookup(HEADINGS);
const findWord = createLookup(HEADING_WORDS);
const findTypeName = createLookup(TYPE_NAMES);
export const findKind = createLookup(KIND_NAMES);

export const COLUMN_FIELDS = Object.keys(HEADINGS) as ColumnField[];
export const getFieldHeading = (field: ColumnField): string => HEADINGS[field].replace(/,.*/, "");
export const isVehicleField = (field: ColumnField): field is VehicleField =>
  field in VEHICLE_HEADINGS;

/** "Tax" and "Road tax" are one job, while "Oil change" and "Timing belt" are two. */
export function getJobName(type: DeadlineType, title = ""): string {
  const hasSynonyms = type === "insurance" || type === "road_tax" || type === "inspection";
  return hasSynonyms && findType(title)?.key === type ? type : `${type} ${normalizeTitle(title)}`;
}

/** The kinds of word in a heading, and what remains without them. */
function splitHeading(heading: string): { kinds: Set<string>; rest: string; unit?: DistanceUnit } {
  const words = heading
    .slice(0, LIMITS.titleLength)
    .replace(/#$/, " number")
    .replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, "$1 $2")
    .replace(
      /(\p{L}{3})(?:s?(ablauf|termin|datum|ende|kosten|beitrag)|(date|expiry))\b/giu,
      "$1 $2$3",
    )
    .replace(/(\p{Lu})(Due)\b/gu, "$1 $2")
    .split(/[\s_/().:-]+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word));
  const kinds = new Set(words.flatMap((word) => findWord(word)?.key ?? []));
  const rest = words.filter((word) => !findWord(word)).join(" ");
  return {
    kinds,
    rest: rest.charAt(0).toUpperCase() + rest.slice(1),
    unit: kinds.has("mi") ? "mi" : kinds.has("km") ? "km" : undefined,
  };
}

/** Drops a remark such as "(EUR)" or "(dd/mm/yyyy)". */
export const dropRemark = (heading: string): string => heading.replace(/(.)[([].*/s, "$1");

/** The type that a heading or a cell names, such as "Insurance renewal" or "MOT test". */
export const findType: typeof findTypeName = (text) =>
  findTypeName(text) ?? findTypeName(splitHeading(text).rest.replace(/ (test|certificate)$/i, ""));

/** One such as "Due" or "Last", which does not say of what. */
export function isSubheading(heading: string): boolean {
  const { kinds, rest } = splitHeading(heading);
  return kinds.size > 0 && !rest;
}

/** The heading gives the unit, and the title if the column is of one type. */
export function createMatch(heading: string, field: ColumnField, type?: DeadlineType): ColumnMatch {
  const { rest } = splitHeading(dropRemark(heading));
  const known = findType(rest);
  const title = type === "custom" ? rest || heading : known?.key === type ? known?.name : undefined;
  return { field, type, title, unit: splitHeading(heading).unit };
}

export function matchHeading(heading: string): ColumnMatch | null {
  const field = (findField(heading) ?? findField(dropRemark(heading)))?.key;
  const { kinds, unit } = splitHeading(heading);
  if (field && !(field === "dueDate" && unit)) return createMatch(heading, field);

  const { rest } = splitHeading(dropRemark(heading));
  const type = findType(rest)?.key ?? (rest ? "custom" : undefined);
  const isDistance = unit !== undefined || kinds.has("distance");
  if (kinds.has("notDue")) return null;
  if (kinds.has("amount")) return isDistance ? null : createMatch(heading, "amount", type);
  if (kinds.has("due")) {
    return createMatch(heading, isDistance ? "mileageThresholdKm" : "dueDate", type);
  }
  if (isDistance) return type ? null : createMatch(heading, "mileageKm");
  return type && type !== "custom" ? createMatch(heading, "dueDate", type) : null;
}

/** The positions of the columns that make up one record. Where two hold the same, the first counts. */
export type ColumnGroup = Partial<Record<ColumnField, number>>;

function belongsTo(detail: ColumnMatch, date: ColumnMatch): boolean {
  if (isVehicleField(detail.field) || detail.type !== date.type) return false;
  if (!detail.type || !detail.title || !date.title) return true;
  return getJobName(detail.type, detail.title) === getJobName(detail.type, date.title);
}

/** The vehicle's columns, and a group for each column of due dates. */
export function groupColumns(matches: ColumnMatches): [vehicle: ColumnGroup, ...ColumnGroup[]] {
  const vehicle: ColumnGroup = {};
  const dates = matches.flatMap((match, dueDate): { match: ColumnMatch; group: ColumnGroup }[] =>
    match?.field === "dueDate" ? [{ match, group: { dueDate } }] : [],
  );
  matches.forEach((match, column) => {
    if (!match || match.field === "dueDate") return;
    const owners = dates.filter((date) => belongsTo(match, date.match)).map(({ group }) => group);
    const group = (isVehicleField(match.field) ? [vehicle] : owners).find(
      (one) => !(match.field in one),
    );
    if (group) group[match.field] = column;
  });
  return [vehicle, ...dates.map(({ group }) => group)];
}

export const getUsedColumns = (matches: ColumnMatches): Set<number> =>
  new Set(groupColumns(matches).flatMap((group) => Object.values(group)));

/** In a sheet with a row per vehicle, these describe the vehicle. */
const OF_THE_VEHICLE: Partial<Record<ColumnField, VehicleField>> = {
  type: "kind",
  notes: "vehicleNotes",
};
/** How many rows show what a column holds. */
export const SAMPLE_ROWS = 50;

/** "Registration" and "Reminder" may head dates, and "Type" kinds of vehicle. The cells tell. */
function matchColumn(heading: string, cells: readonly string[]): ColumnMatch | null {
  const match = matchHeading(heading);
  const areMostly = (test: (cell: string) => unknown): boolean =>
    cells.filter(test).length > cells.length / 2;
  if ((match?.field === "plate" || match?.field === "title") && areMostly(isDate)) return null;
  return match?.field === "type" && areMostly(findKind) ? { field: "kind" } : match;
}

export function matchColumns(
  headings: readonly string[],
  rows: readonly { cells: string[] }[],
): ColumnMatches {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const found = headings.map((heading, column) => {
    const match = matchColumn(
      heading,
      sample.flatMap(({ cells }) => cells[column] || []),
    );
    const job = match?.field === "dueDate" && match.type && getJobName(match.type, match.title);
    return { match, job, saysDue: splitHeading(heading).kinds.has("due") };
  });
  const dueJobs = new Set(found.flatMap(({ job, saysDue }) => (saysDue && job) || []));
  const isRowPerDeadline = found.some(({ match }) => match?.field === "dueDate" && !match.type);
  const matches = found.map(({ match, job, saysDue }) => {
    // Beside "Service due", "Service date" is the last one, and beside "Insurance expiry", "Insurance" is the insurer.
    if (job && !saysDue && dueJobs.has(job)) return null;
    const field = match && !isRowPerDeadline && OF_THE_VEHICLE[match.field];
    return field ? { field } : match;
  });
  const used = getUsedColumns(matches);
  return matches.map((match, column) => (used.has(column) ? match : null));
}
