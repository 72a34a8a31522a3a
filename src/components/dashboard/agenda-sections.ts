import type { ListSection } from "@/components/ui/screen-section-list";
import type { Agenda } from "@/domain/agenda";
import { formatMonth, formatTotal, getTotal, groupByDueMonth } from "@/domain/totals";
import { pluralize } from "@/lib/format";
import type { Deadline, Household } from "@/schema/current";

type Section = ListSection<Deadline>;
type Settings = Household["settings"];

export const LATER_ALWAYS_SHOWN = 5;

/** A single row is its own total. */
function toSection(title: string, data: Deadline[], currency: string | null): Section {
  const summary = data.length > 1 ? formatTotal(getTotal(data), currency) : undefined;
  return { key: title, title, summary, data };
}

/** Overdue and Mileage reached if there are any, and Upcoming. */
export function getDueSections(
  { overdue, reached, upcoming }: Agenda,
  settings: Settings,
): Section[] {
  const nothing = `Nothing ${reached.length > 0 ? "else " : ""}in the next ${pluralize(settings.upcomingWindowDays, "day")}`;
  return [
    ...(overdue.length > 0 ? [toSection("Overdue", overdue, settings.currency)] : []),
    ...(reached.length > 0 ? [toSection("Mileage reached", reached, settings.currency)] : []),
    {
      ...toSection("Upcoming", upcoming, settings.currency),
      ...(upcoming.length === 0 && { summary: nothing }),
    },
  ];
}

/** The first few of Later, or all of it by month. */
export function getLaterSections(
  { later }: Agenda,
  { currency }: Settings,
  isByMonth: boolean,
): Section[] {
  if (later.length === 0) return [];
  const section = toSection("Later", later, currency);
  if (!isByMonth) return [{ ...section, data: later.slice(0, LATER_ALWAYS_SHOWN) }];
  const months = Object.entries(groupByDueMonth(later)).map(([month, data]) => ({
    key: month,
    title: formatMonth(month),
    summary: formatTotal(getTotal(data), currency),
    data,
  }));
  return [{ ...section, data: [] }, ...months];
}
