import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";
import { getChangedFields } from "@/domain/edits";
import type { RepeatValues } from "@/domain/repeat-form";
import { findSuggestion, toSuggestedValues } from "@/domain/suggestions";
import { useStoreState } from "@/hooks/use-store";
import { getSuggestions, type Suggestion } from "@/registry/suggestions";

import { setFields, useRepeatRule, type DeadlineFormState } from "./use-repeat-rule";

interface SuggestionsProps {
  form: DeadlineFormState;
  hasChips: boolean;
}

/** Keeps the rule on the suggestion that was tapped or typed, until the owner sets their own. */
export function Suggestions({ form, hasChips }: SuggestionsProps): ReactElement | null {
  const { values, unit } = useRepeatRule(form);
  const { type, title } = values;
  const region = useStoreState((state) => state.locale.region);
  const named = findSuggestion(type, title);
  // A tapped or saved suggestion outlasts a rewording. A typed one may be the start of another word.
  const chosen = useRef({ suggestion: named, isTapped: false });
  const proposed = useRef(toSuggestedValues(named, unit));

  const followTitle = useEffectEvent(() => {
    const { suggestion, isTapped } = chosen.current;
    const kept = suggestion?.type === type ? suggestion : undefined;
    if (suggestion && !kept) {
      chosen.current = { suggestion: undefined, isTapped: false };
      if (isTapped && title === suggestion.title) setFields(form, { title: "" });
    }
    const applied = named && named.title !== kept?.title ? named : kept;
    const rule = toSuggestedValues(applied, unit);
    const current: RepeatValues = form.getValues();
    const isOwnRule = Object.keys(getChangedFields(current, proposed.current)).length > 0;
    if (!isOwnRule || !applied) proposed.current = rule;
    if (!isOwnRule) setFields(form, getChangedFields(current, rule));
  });
  useEffect(() => followTitle(), [type, title, unit]);

  function choose(suggestion: Suggestion): void {
    chosen.current = { suggestion, isTapped: true };
    proposed.current = toSuggestedValues(suggestion, unit);
    setFields(form, { title: suggestion.title, ...proposed.current });
  }

  const suggestions = hasChips ? getSuggestions(type, region) : [];
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label="Suggestions" className="-mt-2 flex-row flex-wrap gap-2">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.label ?? suggestion.title}
          role="button"
          label={suggestion.label ?? suggestion.title}
          onPress={() => choose(suggestion)}
        />
      ))}
    </View>
  );
}
