import { useEffect, useRef } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import type { DistanceUnit } from "@/domain/distance";
import { getTypedRepeat, type DeadlineFormData, type DeadlineFormValues } from "@/domain/forms";
import { getRepeatRule } from "@/domain/repeat";
import { parseRepeat } from "@/domain/repeat-form";
import { useHousehold } from "@/hooks/use-store";
import type { RepeatRule } from "@/schema/current";

export type DeadlineFormState = UseFormReturn<DeadlineFormValues, unknown, DeadlineFormData>;

/** Changes fields as the owner's own edit would. */
export function setFields(form: DeadlineFormState, changes: Partial<DeadlineFormValues>): void {
  for (const name of Object.keys(changes) as (keyof DeadlineFormValues)[]) {
    form.setValue(name, changes[name] ?? null, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }
}

interface FormRule {
  values: DeadlineFormValues;
  unit: DistanceUnit;
  /**
   * The rule as it is typed, or null while one of its numbers cannot be read. With a blank due date
   * it leaves out the owner's change of day, which is what a renewal's date is proposed from.
   */
  readRule(dueDate?: string): RepeatRule | null;
}

export function useRepeatRule({ control }: DeadlineFormState): FormRule {
  const household = useHousehold();
  const values = useWatch({ control, compute: (all: DeadlineFormValues) => all });
  const typed = getTypedRepeat(values, household);

  function readRule(dueDate = values.dueDate): RepeatRule | null {
    // "Never" is about what comes after this deadline, so it must not move the proposals for it.
    const repeating = { ...values, dueDate, isRepeating: true };
    const { success, data: repeat } = parseRepeat({ ...typed, values: repeating });
    return success ? getRepeatRule({ type: values.type, repeat }, household.settings) : null;
  }

  return { values, unit: typed.unit, readRule };
}

/** Keeps a field on its proposal as the rule changes, unless the owner has put their own value in. */
export function useProposal(
  form: DeadlineFormState,
  name: "dueDate" | "mileageThresholdKm",
  proposal: string | null,
): void {
  const last = useRef(proposal);
  useEffect(() => {
    if (proposal === null || proposal === last.current) return;
    if (form.getValues(name) === last.current) setFields(form, { [name]: proposal });
    last.current = proposal;
  }, [form, name, proposal]);
}
