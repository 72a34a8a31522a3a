import { UserFacingError } from "@/lib/errors";
import { DEVICE_LOCALE, formatBytes } from "@/lib/format";
import type { PickedFile } from "@/platform/disk.types";
import type { Deadline } from "@/schema/current";
import { writeCalendar } from "@/services/calendar-file";
import { shareText } from "@/services/share-file";
import { matchColumns } from "@/services/spreadsheet/columns";
import { getDateOrder } from "@/services/spreadsheet/dates";
import {
  planImport,
  type ImportChoices,
  type ImportPlan,
} from "@/services/spreadsheet/plan-import";
import { MAX_FILE_BYTES, readTable, type Table } from "@/services/spreadsheet/read-table";
import { writeCsv } from "@/services/spreadsheet/write-csv";
import { openPickedFile } from "@/storage/picked-file";

import { commitMissing } from "./add-missing";
import { selectHousehold, type StoreDeps } from "./state";

export interface ImportPreview {
  fileName: string | null;
  table: Table;
  choices: ImportChoices;
  plan: ImportPlan;
}

export interface SpreadsheetActions {
  /** Null if the owner cancels. It rejects a file that cannot be read or would not fit. */
  pick(): Promise<ImportPreview | null>;
  /** What `pick` last gave, for the preview's screen, until it is imported. */
  getPicked(): ImportPreview | null;
  /** Throws if the result would not fit. */
  revise(preview: ImportPreview, changes: Partial<ImportChoices>): ImportPreview;
  /** One commit. */
  commit(preview: ImportPreview): Promise<void>;
  /** Everything, or `only` these deadlines. */
  exportSpreadsheet(only?: readonly Deadline[]): Promise<void>;
  exportCalendar(): Promise<void>;
}

const REGIONS_WITH_MILES = ["GB", "US"];

function checkSize(bytes: number): void {
  if (bytes <= MAX_FILE_BYTES) return;
  throw new UserFacingError(
    `The file is over ${formatBytes(MAX_FILE_BYTES)}. Save only the rows and columns that you need, as CSV UTF-8.`,
  );
}

export function createSpreadsheetActions(deps: StoreDeps): SpreadsheetActions {
  const { device, state, fileQueue } = deps;
  let picked: ImportPreview | null = null;

  function plan(table: Table, choices: ImportChoices): ImportPlan {
    const { today, locale } = state.getState();
    const household = selectHousehold(state.getState());
    const regionUnit = REGIONS_WITH_MILES.includes(locale.region ?? "") ? "mi" : "km";
    return planImport(table, choices, {
      household,
      today,
      now: new Date(device.clock.now()).toISOString(),
      locale: DEVICE_LOCALE,
      deviceOrder: getDateOrder(),
      deviceUnit: household.vehicles.at(-1)?.distanceUnit ?? regionUnit,
      newId: device.newId,
    });
  }

  async function readBytes(file: PickedFile): Promise<Uint8Array> {
    checkSize(file.size ?? 0);
    const { source, close } = await openPickedFile(device, file);
    try {
      checkSize(source.size);
      return await source.read(0, source.size);
    } finally {
      await close();
    }
  }

  const getName = (stem: string, extension: string): string =>
    `${stem}-${state.getState().today}.${extension}`;

  return {
    async pick() {
      const file = await device.pickers.pickAnyFile();
      if (!file) return null;
      const table = readTable(await fileQueue(() => readBytes(file)));
      const choices = { matches: matchColumns(table.headings, table.rows) };
      return (picked = { fileName: file.name, table, choices, plan: plan(table, choices) });
    },
    getPicked: () => picked,
    revise(preview, changes) {
      const choices = { ...preview.choices, ...changes };
      return { ...preview, choices, plan: plan(preview.table, choices) };
    },
    async commit({ table, choices }) {
      // Undo, or another tab, may have changed the data since the preview was made.
      await commitMissing(deps, plan(table, choices).records);
      picked = null;
    },
    async exportSpreadsheet(only) {
      const text = writeCsv(selectHousehold(state.getState()), only);
      const name = getName(only ? "vehicle-history" : "vehicle-deadlines", "csv");
      await shareText(device, text, name, "text/csv");
    },
    async exportCalendar() {
      const text = writeCalendar(selectHousehold(state.getState()), device.clock.now());
      if (!text) throw new UserFacingError("There is no open deadline to put in a calendar.");
      await shareText(device, text, getName("vehicle-deadlines", "ics"), "text/calendar");
    },
  };
}
