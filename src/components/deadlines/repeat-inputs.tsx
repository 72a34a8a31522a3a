import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Repeat from "lucide-react-native/icons/repeat";
import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { FormTextField } from "@/components/forms/form-text-field";
import { AppText } from "@/components/ui/app-text";
import { Chip, ChipGroup } from "@/components/ui/chips";
import { Icon } from "@/components/ui/icon";
import { Toggle } from "@/components/ui/toggle";
import { Touchable } from "@/components/ui/touchable";
import { formatRule, MONTH_END } from "@/domain/repeat";
import { changeStart, getAimedDay, toSuggestedValues } from "@/domain/repeat-form";
import { useHousehold, useStoreState } from "@/hooks/use-store";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { getSuggestions } from "@/registry/suggestions";

import { DistanceField } from "./number-fields";
import { setFields, useRepeatRule, type DeadlineFormState } from "./use-repeat-rule";

interface Props {
  form: DeadlineFormState;
}

const REPEAT_LABELS = { months: "Every few months", never: "Never" };
const START_LABELS = { due: "The due date", done: "The day done" };

export function Suggestions({ form }: Props): ReactElement | null {
  const { values, unit } = useRepeatRule(form);
  const region = useStoreState((state) => state.locale.region);
  const suggestions = getSuggestions(values.type, region);
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label="Suggestions" className="-mt-2 flex-row flex-wrap gap-2">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.label ?? suggestion.title}
          role="button"
          label={suggestion.label ?? suggestion.title}
          onPress={() =>
            setFields(form, { title: suggestion.title, ...toSuggestedValues(suggestion, unit) })
          }
        />
      ))}
    </View>
  );
}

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
  const { values, unit, rule } = useRepeatRule(form);
  const { errors } = useFormState({ control: form.control });
  const [isUnfolded, setUnfolded] = useState(false);
  const hasError = Boolean(errors.repeatMonths ?? errors.repeatDistance);
  // It stays open once the error is mended, or it would fold up under the keyboard.
  if (hasError && !isUnfolded) setUnfolded(true);
  const summary = !values.isRepeating
    ? "Does not repeat"
    : rule
      ? `Repeats ${formatRule(rule, unit)}`
      : "Repeats: check its numbers";
  return (
    <View className="-mt-2 gap-2">
      <Touchable
        aria-expanded={isUnfolded}
        className="flex-row items-center gap-2"
        onPress={() => setUnfolded(!isUnfolded)}
      >
        <Icon icon={Repeat} color="accent" size={16} />
        <AppText variant="tag" color="accent" className="flex-1">
          {summary}
        </AppText>
        <Icon icon={isUnfolded ? ChevronUp : ChevronDown} color="accent" size={18} />
      </Touchable>
      {isUnfolded && (
        <View className="gap-4 rounded-control border border-edge p-3">
          <ChipGroup
            label="Repeat"
            options={["months", "never"]}
            labels={REPEAT_LABELS}
            value={values.isRepeating ? "months" : "never"}
            onChange={(choice) => setFields(form, { isRepeating: choice === "months" })}
          />
          {values.isRepeating && <RuleFields form={form} />}
        </View>
      )}
    </View>
  );
}
