import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { Copy } from "./copy";
import { PANEL_CLASSES } from "./panel";
import { Touchable } from "./touchable";

interface RowProps {
  leading: ReactNode;
  title: string;
  /** Beside the title, or under it when there is no room. */
  status?: ReactNode;
  children?: ReactNode;
  onPress(): void;
}

export function Row({ leading, title, status, children, onPress }: RowProps): ReactElement {
  return (
    <Touchable
      className={mergeClasses(PANEL_CLASSES, "flex-row items-center gap-3 p-3")}
      onPress={onPress}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Copy kind="subtitle" numberOfLines={2} className="max-w-full">
            {title}
          </Copy>
          {status}
        </View>
        {children}
      </View>
    </Touchable>
  );
}
