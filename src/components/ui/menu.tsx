import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, with a hairline between each two. */
export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  return (
    <Card title={title} className="gap-0 py-0">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? "border-t border-edge" : undefined}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  /** What is chosen or kept there, in a word or two. */
  value?: string;
  onPress(): void;
}

/** Leads one tap down. */
export function MenuRow({ icon, label, value, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      className="flex-row items-center gap-3 py-3"
      onPress={onPress}
    >
      <Icon icon={icon} size={18} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="control" className="max-w-full">
          {label}
        </AppText>
        {value && <AppText className="max-w-full">{value}</AppText>}
      </View>
      <Icon icon={ChevronRight} color="ink-faint" size={16} />
    </Touchable>
  );
}
