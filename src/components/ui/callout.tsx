import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
import { OUTLINE_CLASSES } from "./card";
import { Icon } from "./icon";
import { TONES, type Tone } from "./tone";
import { Touchable } from "./touchable";
import { useAnnouncement } from "./use-announcement";

export interface CalloutProps {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  detail?: string;
  actions?: readonly { label: string; onPress(): unknown }[];
  /** Whether a screen reader announces it as it appears. */
  isAlert?: boolean;
  variant?: "tinted" | "outline";
  /** A control in the top right corner. */
  accessory?: ReactNode;
}

export function Callout({
  tone,
  icon = TriangleAlert,
  title,
  detail,
  actions = [],
  isAlert,
  variant = "tinted",
  accessory,
}: CalloutProps): ReactElement {
  const { color, tint } = TONES[tone];
  useAnnouncement(isAlert ? title : undefined);
  const isOutline = variant === "outline";
  return (
    <View
      className={mergeClasses(
        "rounded-card px-4 pt-3",
        actions.length === 0 && "pb-3",
        isOutline ? OUTLINE_CLASSES : tint,
      )}
    >
      <View className="flex-row items-start gap-3">
        <Icon icon={icon} color={color} />
        <View className="flex-1">
          <AppText variant="control" role={isAlert ? "alert" : undefined}>
            {title}
          </AppText>
          {detail && <AppText>{detail}</AppText>}
        </View>
        {accessory && <View className="-m-3">{accessory}</View>}
      </View>
      {/* Three actions need the whole width to stay on one line of a small phone. */}
      <View
        className={mergeClasses(
          "flex-row flex-wrap",
          actions.length < 3 ? "gap-x-6 pl-8" : "gap-x-4",
        )}
      >
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} className="max-w-full justify-center" onPress={onPress}>
            <AppText
              variant={isOutline ? "tag" : "control"}
              color={tone === "neutral" ? "accent" : color}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface BannerProps extends Pick<CalloutProps, "icon" | "title" | "detail"> {
  tone?: "danger" | "warning";
  onPress(): unknown;
}

/** A short warning that leads to its remedy. */
export function Banner({
  tone = "danger",
  icon = TriangleAlert,
  title,
  detail,
  onPress,
}: BannerProps): ReactElement {
  return (
    <Touchable
      className={mergeClasses(
        "flex-row items-center gap-3 rounded-card px-4 py-1.5",
        TONES[tone].tint,
      )}
      onPress={onPress}
    >
      <Icon icon={icon} color={tone} />
      <View className="flex-1">
        <AppText variant="control" color={tone}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="ink-soft">
            {detail}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color={tone} size={18} />
    </Touchable>
  );
}
