import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import { useTextScale } from "@/theme/use-text-scale";

interface ColumnsProps {
  /** What a column needs at the usual text size, in points. */
  minWidth: number;
  className?: string;
  children: ReactNode;
}

/** Equal columns, which go under each other once large text or a narrow screen leaves no room. */
export function Columns({ minWidth, className, children }: ColumnsProps): ReactElement {
  const flexBasis = minWidth * useTextScale();
  return (
    <View className={mergeClasses("flex-row flex-wrap gap-2.5", className)}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} className="shrink grow" style={{ flexBasis }}>
          {child}
        </View>
      ))}
    </View>
  );
}
