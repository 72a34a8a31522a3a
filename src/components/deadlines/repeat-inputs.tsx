import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { FormTextField } from "@/components/forms/form-text-field";
import { ChipGroup } from "@/components/ui/chips";
import { Disclosure } from "@/components/ui/disclosure";
import { Toggle } from "@/components/ui/toggle";
import { formatRule, MONTH_END } from "@/domain/repeat";
import { changeStart, getAimedDay } from "@/domain/repeat-form";
import { useHousehold } from "@/hooks/use-store";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";

import { DistanceField } from "./number-fields";
import { setFields, useRepeatRule, type DeadlineFormState } from "./use-repeat-rule";

interface Props {
  form: DeadlineFormState;
}

const REPEAT_LABELS = { months: "At an interval", never: "Never" };
const START_LABELS = { due: "The due date", done: "The day done" };

function RuleFields({ form }: Props): ReactElement {
  const { values, unit } = useRepeatRule(form);
  const defaultMonths = useHousehold().settings.defaultIntervalsMonths[values.type];
  return (
    <>
      <FormTextField
        control={form.control}
        name="repeatMonths"
        label="Months between"
        placeholder={`${defaultMonths}, as in Settings`}
        inputMode="numeric"
      />
      {TYPES_WITH_MILEAGE.includes(values.type) && (
        <DistanceField
          control={form.control}
          name="repeatDistance"
          label="Distance between"
          hint="Added to the odometer at completion, for the next threshold."
          unit={unit}
        />
      )}
      <ChipGroup
        label="Counted from"
        options={["due", "done"]}
        labels={START_LABELS}
        value={values.repeatFrom}
        onChange={(from) => setFields(form, changeStart(values, from))}
      />
      <Toggle
        label="To the month's end"
        detail="The next date is the last day of its month."
        isOn={getAimedDay(values) === MONTH_END}
        onChange={(isOn) =>
          setFields(form, { repeatDay: isOn ? { day: MONTH_END, dueDate: null } : null })
        }
      />
    </>
  );
}

/** One line that says how the deadline repeats, and unfolds to its rule. */
export function RepeatInputs({ form }: Props): ReactElement {
  const { values, unit, readRule } = useRepeatRule(form);
  const rule = readRule();
  const { errors } = useFormState({ control: form.control });
  const summary = !values.isRepeating
    ? "Does not repeat"
    : rule
      ? `Repeats ${formatRule(rule, unit)}`
      : "Repeats: check its numbers";
  return (
    <View className="-my-2 gap-2">
      <Disclosure
        icon={Repeat}
        title={summary}
        isForcedOpen={Boolean(errors.repeatMonths ?? errors.repeatDistance)}
      >
        <View className="mb-2 gap-4 rounded-control border border-edge p-3">
          <ChipGroup
            label="Repeat"
            options={["months", "never"]}
            labels={REPEAT_LABELS}
            value={values.isRepeating ? "months" : "never"}
            onChange={(choice) => setFields(form, { isRepeating: choice === "months" })}
          />
          {values.isRepeating && <RuleFields form={form} />}
        </View>
      </Disclosure>
    </View>
  );
}
