import { getDeadlineStatus, selectCompletedDeadlines, selectOpenDeadlines } from "@/domain/agenda";
import { formatDay, type Day } from "@/domain/calendar";
import { getVehicleDetails, getVehicleName } from "@/domain/household";
import type { Deadline, Household, Vehicle } from "@/format/current";
import { formatAmount, formatCount } from "@/lib/format";
import { html, type Markup } from "@/lib/html";
import { DISCLAIMER } from "@/registry/disclaimer";

export const SHEET_MARGIN_POINTS = 42;
const COMPLETED_SHOWN = 20;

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
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 8pt 4pt 0;
    border-bottom: 0.5pt solid #c8c8d0;
    text-align: left;
    vertical-align: top;
  }
  th:first-child {
    width: 42%;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
    text-align: right;
  }
  th,
  small,
  footer {
    color: #53535a;
    font-size: 9pt;
  }
  footer {
    margin-top: 20pt;
    break-inside: avoid;
  }
</style>`;

function table(
  deadlines: readonly Deadline[],
  heading: string,
  cell: (deadline: Deadline) => string,
): Markup {
  if (deadlines.length === 0) return html`<p>None.</p>`;
  const rows = deadlines.map(
    (deadline) =>
      html`<tr>
        <td>${deadline.title}</td>
        <td>${formatDay(deadline.dueDate)}</td>
        <td>${cell(deadline)}</td>
        <td>${deadline.amount === null ? "" : formatAmount(deadline.amount)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Deadline</th>
        <th>Due date</th>
        <th>${heading}</th>
        <th>Amount</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function getSheetTitle(vehicle: Vehicle, today: Day): string {
  return `vehicle-sheet-${vehicle.plate}-${today}`;
}

/** `photo` is a data address, since the page may load nothing. */
export function renderSheetHtml(
  { deadlines }: Household,
  vehicle: Vehicle,
  photo: string | null,
  today: Day,
): string {
  const completed = selectCompletedDeadlines(deadlines).filter(
    ({ vehicleId }) => vehicleId === vehicle.id,
  );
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
        ${getVehicleDetails(vehicle).map(([label, value]) => html`<p>${label}: <b>${value}</b></p>`)}
        <section>
          <h2>Open deadlines</h2>
          ${table(selectOpenDeadlines(deadlines, vehicle.id), "Status", (deadline) => getDeadlineStatus(deadline, today).label)}
          <h2>Completed deadlines <small>${extent}</small></h2>
          ${table(completed.slice(0, COMPLETED_SHOWN), "Completed", ({ completedAt }) => (completedAt ? formatDay(completedAt) : ""))}
        </section>
        <footer>Generated on ${formatDay(today)}. ${DISCLAIMER}</footer>
      </body>
    </html>`.source;
}
