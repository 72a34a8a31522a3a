import { compact } from "es-toolkit/array/compact";

import type { Agenda } from "@/domain/agenda";
import { daysBetween, type Day } from "@/domain/calendar";
import { formatCount, pluralize } from "@/lib/format";
import type { Deadline } from "@/schema/current";

export interface HeroText {
  /** What the card opens: the oldest overdue deadline, today's, one whose mileage is reached, or the next. */
  lead: Deadline;
  needsAttention: boolean;
  title: string;
  /** Names the lead where the title is a count. */
  subject: string | null;
  /** What else is pressing. */
  others: string[];
  /** How many vehicles share the lead's date. */
  vehicles: number;
}

/** "2 overdue", "12 due today" and "1 due by mileage", leaving out what has none. */
export function describePressing({ overdue, reached, dueToday }: Agenda["elsewhere"]): string[] {
  return compact([
    overdue > 0 && `${formatCount(overdue)} overdue`,
    dueToday > 0 && `${formatCount(dueToday)} due today`,
    reached > 0 && `${formatCount(reached)} due by mileage`,
  ]);
}

export function getHeroText({ open, overdue, reached }: Agenda, today: Day): HeroText | null {
  const dueToday = open.filter(({ dueDate }) => dueDate === today);
  const group = [overdue, dueToday, reached].find(({ length }) => length > 0) ?? open;
  const [lead] = group;
  if (!lead) return null;
  const sameDay = group.filter(({ dueDate }) => dueDate === lead.dueDate);
  const hasOneTitle = sameDay.every(({ title }) => title === lead.title);
  const vehicles = new Set(sameDay.map(({ vehicleId }) => vehicleId)).size;
  const [count = "", ...others] = describePressing({
    overdue: overdue.length,
    dueToday: dueToday.length,
    reached: reached.length,
  });

  if (group === overdue || group === reached) {
    const isShared = hasOneTitle && group === overdue;
    const speaksForAll = group.length === (isShared ? sameDay.length : 1);
    const rank = group === overdue ? "Oldest: " : "First: ";
    return {
      lead,
      needsAttention: true,
      title: count,
      subject: `${speaksForAll ? "" : rank}${lead.title}`,
      others,
      vehicles: isShared ? vehicles : 1,
    };
  }
  const days = daysBetween(today, lead.dueDate);
  const when = ["today", "tomorrow"][days] ?? `in ${pluralize(days, "day")}`;
  const isAlone = sameDay.length === 1;
  return {
    lead,
    needsAttention: false,
    title: isAlone ? lead.title : `${pluralize(sameDay.length, "deadline")} due ${when}`,
    subject: hasOneTitle && !isAlone ? lead.title : null,
    others,
    vehicles,
  };
}
