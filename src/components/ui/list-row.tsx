import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
import { CARD_CLASSES } from "./card";
import { Touchable } from "./touchable";

interface ListRowProps {
  leading: ReactNode;
  title: string;
  /** Beside the title, or under it when there is no room. */
  status?: ReactNode;
  children?: ReactNode;
  onPress(): void;
}

export function ListRow({ leading, title, status, children, onPress }: ListRowProps): ReactElement {
  return (
    <Touchable
      className={mergeClasses(CARD_CLASSES, "flex-row items-center gap-3 p-3")}
      onPress={onPress}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="subtitle" numberOfLines={2} className="max-w-full">
            {title}
          </AppText>
          {status}
        </View>
        {children}
      </View>
    </Touchable>
  );
}
