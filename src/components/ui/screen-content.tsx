import type { ReactElement, ReactNode, Ref } from "react";
import { Platform, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/theme/tokens";

/** Room under a focused field for its error. */
const ABOVE_KEYBOARD = 64;

/** In a browser, a region that scrolls must be reachable by keyboard even if it holds only text. */
export const SCROLL_TAB_INDEX = Platform.OS === "web" ? 0 : undefined;

export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: GUTTER, paddingBottom: GUTTER + useSafeAreaInsets().bottom };
}

interface ScreenScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolls, and keeps a focused field clear of the keyboard. */
export function ScreenScrollView({ ref, children }: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={useContentPadding()}
    >
      <View className="gap-2.5">{children}</View>
    </KeyboardAwareScrollView>
  );
}
