import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/theme/merge-classes";
import { COLUMN_WIDTH, GUTTER } from "@/theme/tokens";

import { Button } from "./button";
import { Copy } from "./copy";
import { GlyphTile } from "./glyph";
import { showOverlay, type Close } from "./overlay-host";
import { Tag } from "./tag";
import { Touchable } from "./touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon: LucideIcon;
  detail?: string;
  warning?: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  chosen: Value;
  close: Close<Value>;
}

const TALLEST_SHARE = 0.8;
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

function ChoiceSheet<Value>({
  title,
  choices,
  chosen,
  close,
}: ChoiceSheetProps<Value>): ReactElement {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={SLIDE}
      maxDynamicContentSize={height * TALLEST_SHARE}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
      onClose={() => close()}
    >
      <BottomSheetScrollView>
        <View className="gap-2 px-4" style={{ paddingBottom: bottom + GUTTER }}>
          <View className="flex-row items-center gap-3 pl-1">
            <Copy kind="title" role="heading" aria-level={2} className="flex-1">
              {title}
            </Copy>
            <Button label="Close" icon={X} shape="round" onPress={close} />
          </View>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {choices.map(({ value, label, icon, detail, warning }) => (
              <Touchable
                key={label}
                role="radio"
                aria-checked={value === chosen}
                onPress={() => close(value)}
                className={mergeClasses(
                  "flex-row items-center gap-3 rounded-card border bg-raised p-2 pr-3",
                  value === chosen ? "border-done" : "border-edge",
                )}
              >
                <GlyphTile icon={icon} tone={value === chosen ? "done" : "calm"} />
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Copy kind="control" className="max-w-full">
                      {label}
                    </Copy>
                    {warning && <Tag tone="late">{warning}</Tag>}
                  </View>
                  {detail && (
                    <Copy kind="caption" numberOfLines={1}>
                      {detail}
                    </Copy>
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

export function choose<Value>(
  title: string,
  choices: readonly Choice<Value>[],
  chosen: Value,
  onChoose: (value: Value) => void,
): void {
  void showOverlay<Value>(title, (close) => (
    <ChoiceSheet title={title} choices={choices} chosen={chosen} close={close} />
  )).then((value) => value !== undefined && onChoose(value));
}
