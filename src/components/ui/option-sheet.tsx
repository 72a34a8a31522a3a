import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/theme/merge-classes";
import { COLUMN_WIDTH, GUTTER } from "@/theme/tokens";

import { AppText } from "./app-text";
import { Button } from "./button";
import { IconTile } from "./icon";
import { showOverlay, type Close } from "./overlay-host";
import { Tag } from "./tag";
import type { Hue, Tone } from "./tone";
import { Touchable } from "./touchable";

export interface SheetOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  hue?: Hue;
  detail?: string;
  tag?: { label: string; tone: Tone };
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selected: Value;
  close: Close<Value>;
}

const MAX_HEIGHT_RATIO = 0.8;
const WINDOW_SIZE = 3;
const SLIDE = { duration: 200 };

// The library's own background and handle announce themselves as sliders.
const Background = (): ReactElement => (
  <View
    pointerEvents="none"
    className="absolute inset-0 rounded-t-sheet border border-edge bg-panel"
  />
);
const Handle = (): ReactElement => (
  <View className="my-2.5 h-1 w-9 self-center rounded-full bg-edge-firm" />
);

interface OptionRowProps {
  option: SheetOption<unknown>;
  isSelected: boolean;
  onPress(): void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  const { label, icon, hue, detail, tag } = option;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        "mt-2 flex-row items-center gap-3 rounded-card border bg-raised p-2 pr-3",
        isSelected ? "border-accent" : "border-edge",
        !icon && "pl-4",
      )}
    >
      {icon && <IconTile icon={icon} hue={hue} tone={isSelected ? "accent" : "neutral"} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="control" className="max-w-full">
            {label}
          </AppText>
          {tag && <Tag tone={tag.tone}>{tag.label}</Tag>}
        </View>
        {detail && (
          <AppText variant="caption" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function OptionSheet<Value>({
  title,
  options,
  selected,
  close,
}: OptionSheetProps<Value>): ReactElement {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={SLIDE}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
      onClose={() => close()}
    >
      <BottomSheetFlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        keyExtractor={({ value }: SheetOption<Value>) => String(value)}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
        ListHeaderComponent={
          <View className="flex-row items-center gap-3 pl-1">
            <AppText variant="title" role="heading" aria-level={2} className="flex-1">
              {title}
            </AppText>
            <Button label="Close" icon={X} shape="round" onPress={close} />
          </View>
        }
        renderItem={({ item }: { item: SheetOption<Value> }) => (
          <OptionRow
            option={item}
            isSelected={item.value === selected}
            onPress={() => close(item.value)}
          />
        )}
      />
    </BottomSheet>
  );
}

export function showOptionSheet<Value>(
  title: string,
  options: readonly SheetOption<Value>[],
  selected: Value,
  onSelect: (value: Value) => void,
): void {
  void showOverlay<Value>(title, (close) => (
    <OptionSheet title={title} options={options} selected={selected} close={close} />
  )).then((value) => value !== undefined && onSelect(value));
}
