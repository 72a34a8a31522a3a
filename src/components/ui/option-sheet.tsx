import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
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
import { Touchable } from "./touchable";

export interface SheetOption<Value> {
  value: Value;
  label: string;
  icon: LucideIcon;
  detail?: string;
  warning?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selected: Value;
  close: Close<Value>;
}

const MAX_HEIGHT_RATIO = 0.8;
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
      <BottomSheetScrollView>
        <View className="gap-2 px-4" style={{ paddingBottom: bottom + GUTTER }}>
          <View className="flex-row items-center gap-3 pl-1">
            <AppText variant="title" role="heading" aria-level={2} className="flex-1">
              {title}
            </AppText>
            <Button label="Close" icon={X} shape="round" onPress={close} />
          </View>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {options.map(({ value, label, icon, detail, warning }) => (
              <Touchable
                key={label}
                role="radio"
                aria-checked={value === selected}
                onPress={() => close(value)}
                className={mergeClasses(
                  "flex-row items-center gap-3 rounded-card border bg-raised p-2 pr-3",
                  value === selected ? "border-accent" : "border-edge",
                )}
              >
                <IconTile icon={icon} tone={value === selected ? "accent" : "neutral"} />
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <AppText variant="control" className="max-w-full">
                      {label}
                    </AppText>
                    {warning && <Tag tone="danger">{warning}</Tag>}
                  </View>
                  {detail && (
                    <AppText variant="caption" numberOfLines={1}>
                      {detail}
                    </AppText>
                  )}
                </View>
              </Touchable>
            ))}
          </View>
        </View>
      </BottomSheetScrollView>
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
