import { readFileSync } from "node:fs";

import { EMPTY_HOUSEHOLD } from "@/domain/household";
import { matchColumns } from "@/services/spreadsheet/columns";
import { getDateOrder } from "@/services/spreadsheet/dates";
import { planImport, type ImportChoices } from "@/services/spreadsheet/plan-import";
import { readTable } from "@/services/spreadsheet/read-table";

import { nextId } from "./ids";
import { NOW, TODAY } from "./now";

export const readSheet = (name: string) => readFileSync(`tests/fixtures/sheets/${name}`);

/** What the preview starts with on a device of this locale. */
export function planSheet(
  content: string | Uint8Array,
  { locale = "en-GB", household = EMPTY_HOUSEHOLD } = {},
  choices: Partial<ImportChoices> = {},
) {
  const table = readTable(Buffer.from(content));
  return planImport(
    table,
    { matches: matchColumns(table.headings, table.rows), ...choices },
    {
      household,
      locale,
      today: TODAY,
      now: NOW,
      deviceOrder: getDateOrder(locale),
      deviceUnit: "km",
      newId: nextId,
    },
  );
}
