import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { OUTLINE_CLASSES } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useAppStore } from "@/hooks/use-store";
import { mergeClasses } from "@/theme/merge-classes";

import type { SetupStep } from "./use-setup-steps";

function StepRow({ step: { title, detail, onPress } }: { step: SetupStep }): ReactElement {
  return (
    <Touchable className="flex-row items-center gap-3 pb-2 pl-4 pr-3" onPress={onPress}>
      <View className="h-5 w-5 rounded-full border border-edge-firm" />
      <View className="flex-1">
        <AppText variant="tag" color="ink">
          {title}
        </AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

function Progress({ done, total }: { done: number; total: number }): ReactElement {
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={mergeClasses(
            "h-1 flex-1 rounded-full",
            index < done ? "bg-brand" : "bg-pressed",
          )}
        />
      ))}
    </View>
  );
}

interface SetupChecklistProps {
  steps: readonly SetupStep[];
  isExpanded: boolean;
  onExpand(isExpanded: boolean): void;
}

/** Lists only what is left to do. A finished step becomes a segment of the bar. */
export function SetupChecklist({ steps, isExpanded, onExpand }: SetupChecklistProps): ReactElement {
  const { setup } = useAppStore();
  const left = steps.filter(({ isDone }) => !isDone);
  const done = steps.length - left.length;
  return (
    <View className={OUTLINE_CLASSES}>
      <View className="flex-row items-center">
        <Touchable
          aria-expanded={isExpanded}
          className="flex-1 gap-1.5 pb-3 pl-4 pt-2"
          onPress={() => onExpand(!isExpanded)}
        >
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="control" className="max-w-full">
              Finish setting up
            </AppText>
            <AppText variant="caption">{`${done} of ${steps.length} done`}</AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
          </View>
          <Progress done={done} total={steps.length} />
        </Touchable>
        <Touchable
          aria-label="Dismiss the checklist"
          className="items-center justify-center"
          onPress={setup.closeChecklist}
        >
          <Icon icon={X} size={18} />
        </Touchable>
      </View>
      {isExpanded && left.map((step) => <StepRow key={step.title} step={step} />)}
    </View>
  );
}
