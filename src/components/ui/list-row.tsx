import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import { useTextScale } from "@/theme/use-text-scale";

import { AppText } from "./app-text";
import { CARD_CLASSES } from "./card";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ListRowProps {
  leading: ReactNode;
  title: string;
  /** Beside the title, or under it when there is no room. */
  status?: ReactNode;
  children?: ReactNode;
  /** A second control, behind a line: at the end of the row, or under it with large text. */
  action?: { label: string; accessibilityLabel: string; icon: LucideIcon; onPress(): unknown };
  onPress(): void;
}

/** From this text scale, the text needs the row's whole width. */
const STACKED_SCALE = 1.3;

export function ListRow({
  leading,
  title,
  status,
  children,
  action,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useTextScale() >= STACKED_SCALE;
  const main = (
    <Touchable
      className={mergeClasses(
        action ? "shrink grow" : CARD_CLASSES,
        "flex-row items-center gap-3 p-3",
      )}
      onPress={onPress}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="subtitle" className="max-w-full">
            {title}
          </AppText>
          {status}
        </View>
        {children}
      </View>
    </Touchable>
  );
  if (!action) return main;
  return (
    <View className={mergeClasses(CARD_CLASSES, "p-0", !isStacked && "flex-row")}>
      {main}
      <Touchable
        aria-label={action.accessibilityLabel}
        className={mergeClasses(
          "items-center justify-center border-edge",
          isStacked ? "flex-row gap-2 border-t" : "w-12 self-center border-l",
        )}
        onPress={action.onPress}
      >
        {/* A bare green tick would read as a status. */}
        <View className="rounded-full border border-edge-firm bg-raised p-1.5">
          <Icon icon={action.icon} color="ink" size={16} />
        </View>
        <AppText variant="caption" color="ink-soft">
          {action.label}
        </AppText>
      </Touchable>
    </View>
  );
}
