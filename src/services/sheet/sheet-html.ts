import { getDeadlineStatus, selectCompletedDeadlines, selectOpenDeadlines } from "@/domain/agenda";
import { formatDay, type Day } from "@/domain/calendar";
import { formatDistance } from "@/domain/distance";
import { getVehicleDetails, getVehicleName } from "@/domain/household";
import { formatAmount, formatCount } from "@/lib/format";
import { html, type Markup } from "@/lib/html";
import { DEADLINE_TYPE_LABELS } from "@/registry/deadline-types";
import { DISCLAIMER } from "@/registry/disclaimer";
import type { Deadline, Household, Vehicle } from "@/schema/current";

export const SHEET_MARGIN_POINTS = 42;
const COMPLETED_SHOWN = 20;
const ROWS_PER_TABLE = 10;

const STYLE = html`<style>
  @page {
    size: A4;
    margin: ${SHEET_MARGIN_POINTS}pt;
  }
  body {
    margin: 0;
    font:
      10.5pt/1.4 -apple-system,
      Roboto,
      sans-serif;
    color: #0e0e11;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0 0 8pt;
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 20pt 0 4pt;
    font-size: 13pt;
    break-after: avoid;
  }
  img {
    float: right;
    max-width: 170pt;
    max-height: 140pt;
    margin: 0 0 8pt 16pt;
    border-radius: 8pt;
  }
  p {
    margin: 2pt 0;
  }
  section {
    clear: both;
  }
  table {
    width: 100%;
    margin-top: 6pt;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: 8.5pt;
  }
  .block,
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 6pt 4pt 0;
    border-bottom: 0.5pt solid #c8c8d0;
    text-align: left;
    vertical-align: top;
  }
  th:first-child {
    width: 19%;
  }
  tr > :last-child {
    width: 15%;
    padding-right: 0;
  }
  .number {
    text-align: right;
  }
  th,
  small,
  footer {
    color: #53535a;
    font-size: 8.5pt;
  }
  footer {
    margin-top: 20pt;
  }
</style>`;

interface Column {
  heading: string;
  isNumber?: boolean;
  getText(deadline: Deadline): string;
}

function getColumns(
  { plate, distanceUnit }: Vehicle,
  currency: string | null,
  today: Day,
): Record<"open" | "leftOpen" | "completed", Column[]> {
  const distance = (km: number | null): string =>
    km === null ? "" : formatDistance(km, distanceUnit);
  const first: Column[] = [
    { heading: `Deadline of ${plate}`, getText: ({ title }) => title },
    { heading: "Type", getText: ({ type }) => DEADLINE_TYPE_LABELS[type] },
  ];
  const due: Column = { heading: "Due date", getText: ({ dueDate }) => formatDay(dueDate) };
  const threshold: Column = {
    heading: "Threshold",
    isNumber: true,
    getText: ({ mileageThresholdKm }) => distance(mileageThresholdKm),
  };
  const amount: Column = {
    heading: "Amount",
    isNumber: true,
    getText: (deadline) =>
      deadline.amount === null ? "" : formatAmount(deadline.amount, currency),
  };
  return {
    open: [
      ...first,
      due,
      { heading: "Status", getText: (deadline) => getDeadlineStatus(deadline, today).label },
      threshold,
      amount,
    ],
    leftOpen: [...first, { ...due, heading: "Date" }, threshold, amount],
    completed: [
      ...first,
      due,
      {
        heading: "Completed",
        getText: ({ completedAt }) => (completedAt ? formatDay(completedAt) : ""),
      },
      threshold,
      { heading: "Odometer", isNumber: true, getText: ({ completedKm }) => distance(completedKm) },
      amount,
    ],
  };
}

function renderTable(deadlines: readonly Deadline[], columns: readonly Column[]): Markup {
  if (deadlines.length === 0) return html`<p>None.</p>`;
  const classOf = ({ isNumber }: Column): string => (isNumber ? "number" : "text");
  const renderRow = (deadline: Deadline): Markup =>
    html`<tr>
      ${columns.map((column) => html`<td class="${classOf(column)}">${column.getText(deadline)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th class="${classOf(column)}">${column.heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${deadlines.map(renderRow)}
    </tbody>
  </table>`;
}

/**
 * iOS prints no running header, and does not repeat a table's headings. So the rows go in short
 * tables that no page break splits, and each page starts with a heading that names the plate.
 */
function renderSection(
  title: Markup,
  deadlines: readonly Deadline[],
  columns: readonly Column[],
): Markup[] {
  const count = Math.max(1, Math.ceil(deadlines.length / ROWS_PER_TABLE));
  return Array.from({ length: count }, (_, index) => {
    const rows = deadlines.slice(index * ROWS_PER_TABLE, (index + 1) * ROWS_PER_TABLE);
    return html`<div class="block">
      ${index === 0 ? html`<h2>${title}</h2>` : ""}${renderTable(rows, columns)}
    </div>`;
  });
}

export function getSheetTitle(vehicle: Vehicle, today: Day): string {
  return `vehicle-sheet-${vehicle.plate}-${today}`;
}

/** `photo` is a data address, since the page may load nothing. */
export function renderSheetHtml(
  { deadlines, settings }: Household,
  vehicle: Vehicle,
  photo: string | null,
  today: Day,
): string {
  const completed = selectCompletedDeadlines(deadlines).filter(
    ({ vehicleId }) => vehicleId === vehicle.id,
  );
  const columns = getColumns(vehicle, settings.currency, today);
  const open = selectOpenDeadlines(deadlines, vehicle.id);
  const extent =
    completed.length > COMPLETED_SHOWN
      ? `Last ${COMPLETED_SHOWN} of ${formatCount(completed.length)}`
      : "";
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${getSheetTitle(vehicle, today)}</title>
        ${STYLE}
      </head>
      <body>
        ${photo ? html`<img src="${photo}" alt="Photo of the vehicle" />` : ""}
        <h1>${getVehicleName(vehicle)}</h1>
        ${getVehicleDetails({ deadlines }, vehicle).map(([label, value]) => html`<p>${label}: <b>${value}</b></p>`)}
        ${vehicle.soldOn ? html`<p>Marked as sold: <b>${formatDay(vehicle.soldOn)}</b></p>` : ""}
        <section>
          ${vehicle.soldOn ? renderSection(html`Left open at the sale`, open, columns.leftOpen) : renderSection(html`Open deadlines`, open, columns.open)}
          ${renderSection(html`Completed deadlines <small>${extent}</small>`, completed.slice(0, COMPLETED_SHOWN), columns.completed)}
        </section>
        <footer class="block">
          Generated on ${formatDay(today)} for ${vehicle.plate}. ${DISCLAIMER}
        </footer>
      </body>
    </html>`.source;
}
