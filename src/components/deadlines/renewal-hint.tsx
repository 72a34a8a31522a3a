import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { formatDay } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import {
  applyRule,
  countFromDayDone,
  countOtherWay,
  countsEitherWay,
  formatInterval,
  getMovedInterval,
  getStartDay,
} from "@/domain/repeat";
import { changeStart } from "@/domain/repeat-form";
import { pluralize } from "@/lib/format";
import type { Deadline } from "@/schema/current";

import { setFields, useProposal, useRepeatRule, type DeadlineFormState } from "./use-repeat-rule";

const START_NAMES = { due: "the last due date", done: "the completion date" };

interface RenewalHintProps {
  form: DeadlineFormState;
  previous: Deadline;
}

/** Says where the proposed date comes from, and offers to make the owner's own choice the rule. */
export function RenewalHint({ form, previous }: RenewalHintProps): ReactElement | null {
  const { values, readRule } = useRepeatRule(form);
  const rule = readRule("");
  useProposal(form, "dueDate", rule && applyRule(previous, rule));
  if (!rule) return null;

  const { dueDate } = values;
  const other = countOtherWay(rule);
  // Where Renew offers two dates, the form offers the same two, unless the rule ends a month.
  const countOther = countsEitherWay(previous, rule) && !other.day ? countFromDayDone : applyRule;
  const ways = [
    { way: rule, day: applyRule(previous, rule) },
    { way: other, day: countOther(previous, other) },
  ];
  const used = ways.find(({ day }) => day === dueDate)?.way;
  const others = ways.filter(({ day }, index) => day !== dueDate && day !== ways[index - 1]?.day);
  const movedMonths =
    !used && daySchema.safeParse(dueDate).success && getMovedInterval(previous, rule, dueDate);
  return (
    <>
      {used && (
        <AppText variant="caption" className="-mt-2">
          {`${pluralize(used.months, "month")} after ${START_NAMES[used.from]}, ${formatDay(getStartDay(previous, used))}.`}
        </AppText>
      )}
      {values.isRepeating && used && used !== rule && (
        <Button
          label={`Always count from ${START_NAMES[used.from]}`}
          onPress={() => setFields(form, changeStart(values, used.from))}
        />
      )}
      {values.isRepeating && movedMonths && (
        <Button
          label={`Repeat ${formatInterval(movedMonths)} from now on`}
          onPress={() => setFields(form, { repeatMonths: String(movedMonths) })}
        />
      )}
      {others.map(({ way, day }) => (
        <Button
          key={way.from}
          label={`Count from ${START_NAMES[way.from]}: ${formatDay(day)}`}
          onPress={() => setFields(form, { dueDate: day })}
        />
      ))}
    </>
  );
}
