import { useEffect, useRef, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, Platform, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/theme/tokens";

import { SectionTitle } from "./card";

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

export interface ListItem {
  key: string;
  render(): ReactNode;
}

export function listItem(key: string, render: ListItem["render"]): ListItem {
  return { key, render };
}

/** Lines under a title, or nothing if there are none. */
export function listSection(title: string, items: ListItem[]): ListItem[] {
  return items.length > 0
    ? [listItem(title, () => <SectionTitle>{title}</SectionTitle>), ...items]
    : [];
}

interface ScreenListProps {
  items: readonly ListItem[];
  /** The list returns to its top when this changes, as it should for a new filter. */
  resetKey?: string | null;
}

const renderItem = ({ item }: { item: ListItem }): ReactElement => (
  <View className="pb-2.5">{item.render()}</View>
);
const keyExtractor = ({ key }: ListItem): string => key;

const WINDOW_SIZE = 3;

/** Draws only the lines near the screen. FlashList would draw them all while a browser hides it. */
export function ScreenList({ items, resetKey }: ScreenListProps): ReactElement {
  const ref = useRef<FlatList<ListItem>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      windowSize={WINDOW_SIZE}
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={useContentPadding()}
    />
  );
}
