import { compact } from "es-toolkit/array/compact";

import type { Agenda } from "@/domain/agenda";
import { daysBetween, type Day } from "@/domain/calendar";
import { formatCount, pluralize } from "@/lib/format";
import type { Deadline } from "@/schema/current";

export interface HeroText {
  /** What the card opens: the oldest overdue deadline, one whose mileage is reached, or the next. */
  lead: Deadline;
  needsAttention: boolean;
  title: string;
  details: string[];
  /** How many vehicles share the lead's date. */
  vehicles: number;
}

/** "2 overdue", "1 due by mileage" and "12 due today", leaving out what has none. */
export function describePressing({ overdue, reached, dueToday }: Agenda["elsewhere"]): string[] {
  return compact([
    overdue > 0 && `${formatCount(overdue)} overdue`,
    reached > 0 && `${formatCount(reached)} due by mileage`,
    dueToday > 0 && `${formatCount(dueToday)} due today`,
  ]);
}

export function getHeroText({ open, overdue, reached }: Agenda, today: Day): HeroText | null {
  const group = [overdue, reached].find(({ length }) => length > 0) ?? open;
  const [lead] = group;
  if (!lead) return null;
  const sameDay = group.filter(({ dueDate }) => dueDate === lead.dueDate);
  const hasOneTitle = sameDay.every(({ title }) => title === lead.title);
  const vehicles = new Set(sameDay.map(({ vehicleId }) => vehicleId)).size;

  if (group === open) {
    const days = daysBetween(today, lead.dueDate);
    const when = ["today", "tomorrow"][days] ?? `in ${pluralize(days, "day")}`;
    const isAlone = sameDay.length === 1;
    return {
      lead,
      needsAttention: false,
      title: isAlone ? lead.title : `${pluralize(sameDay.length, "deadline")} due ${when}`,
      details: hasOneTitle && !isAlone ? [lead.title] : [],
      vehicles,
    };
  }
  const [title = "", ...others] = describePressing({
    overdue: overdue.length,
    reached: reached.length,
    dueToday: open.filter(({ dueDate }) => dueDate === today).length,
  });
  return {
    lead,
    needsAttention: true,
    title,
    details: compact([others.join(", "), `${overdue.length > 1 ? "Oldest: " : ""}${lead.title}`]),
    vehicles: hasOneTitle && group === overdue ? vehicles : 1,
  };
}
