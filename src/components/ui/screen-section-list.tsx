import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { SectionList, View } from "react-native";

import { SectionTitle } from "./card";
import { SCROLL_TAB_INDEX, useContentPadding } from "./screen-content";

export interface ListSection<Item> {
  key: string;
  title?: string;
  /** Beside the title, such as a subtotal. */
  summary?: string;
  data: readonly Item[];
  footer?: ReactNode;
}

interface ScreenSectionListProps<Item> {
  sections: readonly ListSection<Item>[];
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** The list returns to its top when this changes, as it should for a new filter. */
  resetKey?: string | null;
}

const WINDOW_SIZE = 3;

function Block({ children }: { children: ReactNode }): ReactElement | null {
  return children ? <View className="gap-2.5 pb-2.5">{children}</View> : null;
}

/** Draws only the rows near the screen. FlashList would draw them all while a browser hides it. */
export function ScreenSectionList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  resetKey,
}: ScreenSectionListProps<Item>): ReactElement {
  const ref = useRef<SectionList<Item, ListSection<Item>>>(null);
  useEffect(() => {
    ref.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return (
    <SectionList
      ref={ref}
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Block>{renderItem(item)}</Block>}
      renderSectionHeader={({ section: { title, summary } }) => (
        <Block>{title && <SectionTitle summary={summary}>{title}</SectionTitle>}</Block>
      )}
      renderSectionFooter={({ section }) => <Block>{section.footer}</Block>}
      ListHeaderComponent={<Block>{header}</Block>}
      ListFooterComponent={<Block>{footer}</Block>}
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={useContentPadding()}
    />
  );
}
