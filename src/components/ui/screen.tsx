import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText, HeaderText } from "./app-text";
import { Button } from "./button";

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view under the header. */
  pinned?: ReactNode;
  /** Uses all of a wide screen in place of a centred column. */
  isWide?: boolean;
  children: ReactNode;
}

export function Screen({ header, pinned, isWide, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={mergeClasses("w-full flex-1 self-center", !isWide && "max-w-column")}>
        {header && <View className="flex-row items-center gap-2.5 px-4 py-2.5">{header}</View>}
        {pinned && <View className="px-4 pb-2.5">{pinned}</View>}
        {children}
      </View>
    </View>
  );
}

interface ScreenTitleProps {
  title: string;
  caption?: string;
  /** A tab has none, and a larger title. */
  onBack?: () => void;
}

export function ScreenTitle({ title, caption, onBack }: ScreenTitleProps): ReactElement {
  return (
    <>
      {onBack && <Button label="Back" icon={ChevronLeft} shape="round" onPress={onBack} />}
      <View className="min-h-11 flex-1 justify-center">
        <HeaderText
          variant={onBack ? "title" : "headline"}
          role="heading"
          aria-level={1}
          numberOfLines={2}
        >
          {title}
        </HeaderText>
        {caption && (
          <AppText variant="caption" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
    </>
  );
}
