import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, Platform, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/theme/tokens";

import { GroupTitle } from "./panel";

/** Room under a focused field for its error. */
const ABOVE_KEYBOARD = 64;

/** In a browser, a region that scrolls must be reachable by keyboard even if it holds only text. */
export const SCROLL_TAB_INDEX = Platform.OS === "web" ? 0 : undefined;

function useBodyPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: GUTTER, paddingBottom: GUTTER + useSafeAreaInsets().bottom };
}

/** Scrolls, and keeps a focused field clear of the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={useBodyPadding()}
    >
      <View className="gap-2.5">{children}</View>
    </KeyboardAwareScrollView>
  );
}

export interface Line {
  key: string;
  render(): ReactNode;
}

export function line(key: string, render: Line["render"]): Line {
  return { key, render };
}

/** Lines under a title, or nothing if there are none. */
export function titled(title: string, lines: Line[]): Line[] {
  return lines.length > 0 ? [line(title, () => <GroupTitle>{title}</GroupTitle>), ...lines] : [];
}

interface ListBodyProps {
  lines: readonly Line[];
  /** The list returns to its top when this changes, as it should for a new filter. */
  startsOver?: string | null;
}

const renderLine = ({ item }: { item: Line }): ReactElement => (
  <View className="pb-2.5">{item.render()}</View>
);
const keyOf = ({ key }: Line): string => key;

const SCREENS_DRAWN = 3;

/** Draws only the lines near the screen. FlashList would draw them all while a browser hides it. */
export function ListBody({ lines, startsOver }: ListBodyProps): ReactElement {
  const ref = useRef<FlatList<Line>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startsOver]);
  return (
    <FlatList
      ref={ref}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      windowSize={SCREENS_DRAWN}
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={useBodyPadding()}
    />
  );
}
