import ChevronDown from "lucide-react-native/icons/chevron-down";
import Columns3 from "lucide-react-native/icons/columns-3";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chips";
import { Disclosure } from "@/components/ui/disclosure";
import { PickerField } from "@/components/ui/field";
import { showOptionSheet } from "@/components/ui/option-sheet";
import { formatDay } from "@/domain/calendar";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES } from "@/registry/deadline-types";
import { DISTANCE_UNIT_NAMES, DISTANCE_UNITS } from "@/registry/vehicle-options";
import {
  COLUMN_FIELDS,
  createMatch,
  getFieldHeading,
  isVehicleField,
  type ColumnMatch,
} from "@/services/spreadsheet/columns";
import { DATE_ORDERS, readDate } from "@/services/spreadsheet/dates";
import type { ImportChoices } from "@/services/spreadsheet/plan-import";
import { getColumnName, quote } from "@/services/spreadsheet/sheet-reader";
import type { ImportPreview } from "@/store/spreadsheet-actions";

const ORDER_LABELS = { dayFirst: "Day first", monthFirst: "Month first" };
const STATUSES = ["open", "completed"] as const;
const STATUS_LABELS = { open: "Overdue", completed: "Completed" };

function describeMatch(match: ColumnMatch | null): string {
  if (!match) return "Leave out";
  const heading = getFieldHeading(match.field);
  return match.type ? `${DEADLINE_TYPE_LABELS[match.type]}: ${heading.toLowerCase()}` : heading;
}

const MATCHES: (ColumnMatch | null)[] = [
  null,
  ...COLUMN_FIELDS.filter(isVehicleField).map((field) => ({ field })),
  ...(["dueDate", "amount"] as const).flatMap((field) =>
    DEADLINE_TYPES.map((type) => ({ field, type })),
  ),
  ...COLUMN_FIELDS.filter((field) => !isVehicleField(field)).map((field) => ({ field })),
];
const OPTIONS = MATCHES.map((match, value) => ({ value, label: describeMatch(match) }));

interface ImportOptionsProps {
  preview: ImportPreview;
  onChange(changes: Partial<ImportChoices>): void;
}

function ColumnPicker({
  preview,
  column,
  onChange,
}: ImportOptionsProps & { column: number }): ReactElement {
  const { table, choices } = preview;
  const name = getColumnName(table, column);
  const value = describeMatch(choices.matches[column] ?? null);
  const sample = table.rows.find(({ cells }) => cells[column])?.cells[column];

  function choose(index: number): void {
    const chosen = MATCHES[index];
    const match = chosen ? createMatch(name, chosen.field, chosen.type) : null;
    // A vehicle has each detail once, so the column that held it gives way.
    const matches = choices.matches.map((old) =>
      old && old.field === match?.field && isVehicleField(old.field) ? null : old,
    );
    matches[column] = match;
    onChange({ matches });
  }

  const selected = OPTIONS.findIndex(({ label }) => label === value);
  return (
    <PickerField
      label={name}
      hint={sample && `Such as ${quote(sample)}`}
      value={value}
      placeholder=""
      icon={ChevronDown}
      onPress={() => showOptionSheet(name, OPTIONS, selected, choose)}
    />
  );
}

/** What the app took from the headings or the device, for the owner to change. */
export function ImportOptions({ preview, onChange }: ImportOptionsProps): ReactElement {
  const { matches, order: chosenOrder } = preview.choices;
  const { dates, assumedUnit, assumedStatus, lacks } = preview.plan;
  const day = dates.example && readDate(dates.example, dates.order);
  const reason = dates.shown ? ", like the sheet’s other dates" : ", in this device’s order";
  return (
    <Card className="py-3">
      {day && (
        <ChipGroup
          label="Order of dates"
          hint={`${dates.example} is read as ${formatDay(day)}${chosenOrder ? "" : reason}.`}
          options={DATE_ORDERS}
          labels={ORDER_LABELS}
          value={dates.order}
          onChange={(order) => onChange({ order })}
        />
      )}
      {assumedUnit && (
        <ChipGroup
          label="The sheet’s mileage is in"
          options={DISTANCE_UNITS}
          labels={DISTANCE_UNIT_NAMES}
          value={assumedUnit}
          onChange={(unit) => onChange({ unit })}
        />
      )}
      {assumedStatus && (
        <ChipGroup
          label="Past deadlines paid or done before their date are"
          hint="They may have run out since. Choose Completed only if all were renewed or are no longer due."
          options={STATUSES}
          labels={STATUS_LABELS}
          value={assumedStatus}
          onChange={(status) => onChange({ status })}
        />
      )}
      <Disclosure
        icon={Columns3}
        title="Columns"
        detail={`${matches.filter(Boolean).length} of ${matches.length} matched`}
        isForcedOpen={lacks === "plates"}
      >
        {matches.map((_, column) => (
          <ColumnPicker key={column} preview={preview} column={column} onChange={onChange} />
        ))}
      </Disclosure>
    </Card>
  );
}
