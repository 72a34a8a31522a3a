import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { Copy } from "./copy";

export const PANEL_CLASSES = "rounded-card border border-edge bg-panel";

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Copy kind="eyebrow" role="heading" aria-level={2} className="px-1 pt-2">
      {children}
    </Copy>
  );
}

interface PanelProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Panel({ title, className, children }: PanelProps): ReactElement {
  return (
    <View className="gap-2.5">
      {title && <GroupTitle>{title}</GroupTitle>}
      <View className={mergeClasses(PANEL_CLASSES, "gap-4 p-4", className)}>{children}</View>
    </View>
  );
}

interface FactProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

export function Fact({ label, detail, children }: FactProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
      <View className="max-w-full">
        <Copy colour={detail ? "ink" : "ink-soft"}>{label}</Copy>
        {detail && <Copy kind="caption">{detail}</Copy>}
      </View>
      {typeof children === "string" ? (
        <Copy kind="control" className="max-w-full">
          {children}
        </Copy>
      ) : (
        children
      )}
    </View>
  );
}
