import type { ReactElement } from "react";

import { promptForNumber } from "@/components/forms/prompt-dialog";
import { SettingsSubScreen } from "@/components/settings/settings-sub-screen";
import { AppText } from "@/components/ui/app-text";
import { Card, DetailRow } from "@/components/ui/card";
import { Touchable } from "@/components/ui/touchable";
import { intervalInput } from "@/domain/repeat-form";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";
import { selectHousehold } from "@/store/state";

export function IntervalsScreen(): ReactElement {
  const { settings } = useAppStore();
  const intervals = useStoreState(
    (state) => selectHousehold(state).settings.defaultIntervalsMonths,
  );
  const edit = (type: DeadlineType): void =>
    promptForNumber({
      title: `${DEADLINE_TYPE_LABELS[type]} interval`,
      label: "Months",
      confirmLabel: "Save",
      initial: String(intervals[type]),
      schema: intervalInput,
      save: (months) => settings.edit({ defaultIntervalsMonths: { ...intervals, [type]: months } }),
    });
  return (
    <SettingsSubScreen title="Renewal intervals">
      <Card className="gap-0 pb-2">
        <AppText className="pb-1">For deadlines with no repeat rule of their own.</AppText>
        {DEADLINE_TYPES.map((type) => (
          <Touchable key={type} className="justify-center" onPress={() => edit(type)}>
            <DetailRow label={DEADLINE_TYPE_LABELS[type]}>
              <AppText variant="control" color="accent">
                {pluralize(intervals[type], "month")}
              </AppText>
            </DetailRow>
          </Touchable>
        ))}
      </Card>
    </SettingsSubScreen>
  );
}
