import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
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
}

export function Callout({
  tone,
  icon = TriangleAlert,
  title,
  detail,
  actions = [],
  isAlert,
}: CalloutProps): ReactElement {
  const { color, tint } = TONES[tone];
  useAnnouncement(isAlert ? title : undefined);
  return (
    <View
      className={mergeClasses(
        "flex-row gap-3 rounded-card px-4 pt-3",
        actions.length === 0 && "pb-3",
        tint,
      )}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <AppText variant="control" role={isAlert ? "alert" : undefined}>
          {title}
        </AppText>
        {detail && <AppText>{detail}</AppText>}
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} className="max-w-full justify-center" onPress={onPress}>
              <AppText variant="control" color={tone === "neutral" ? "accent" : color}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

interface BannerProps extends Pick<CalloutProps, "icon" | "title" | "detail"> {
  onPress(): unknown;
}

/** A short warning that leads to its remedy. */
export function Banner({
  icon = TriangleAlert,
  title,
  detail,
  onPress,
}: BannerProps): ReactElement {
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-danger/tint px-4 py-1.5"
      onPress={onPress}
    >
      <Icon icon={icon} color="danger" />
      <View className="flex-1">
        <AppText variant="control" color="danger">
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="ink-soft">
            {detail}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="danger" size={18} />
    </Touchable>
  );
}
