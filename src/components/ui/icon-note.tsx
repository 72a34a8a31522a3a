import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { TextColor } from "./tone";

interface IconNoteProps {
  icon: LucideIcon;
  color?: TextColor;
  children: string;
}

/** A caption led by a small icon. */
export function IconNote({ icon, color = "ink-soft", children }: IconNoteProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={13} />
      <AppText variant="caption" color={color} className="shrink">
        {children}
      </AppText>
    </View>
  );
}
