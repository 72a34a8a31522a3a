import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";

export const CARD_CLASSES = "rounded-card border border-edge bg-panel";
/** For a prompt, which must weigh less than the cards around it. */
export const OUTLINE_CLASSES = "rounded-card border border-edge";

interface SectionTitleProps {
  /** At the right, such as a subtotal. */
  summary?: string;
  children: string;
}

export function SectionTitle({ summary, children }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-2">
      <AppText variant="eyebrow" role="heading" aria-level={2} className="max-w-full">
        {children}
      </AppText>
      {summary && (
        <AppText variant="caption" color="ink-soft" className="max-w-full">
          {summary}
        </AppText>
      )}
    </View>
  );
}

interface CardProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className, children }: CardProps): ReactElement {
  return (
    <View className="gap-2.5">
      {title && <SectionTitle>{title}</SectionTitle>}
      <View className={mergeClasses(CARD_CLASSES, "gap-4 p-4", className)}>{children}</View>
    </View>
  );
}

interface DetailRowProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

export function DetailRow({ label, detail, children }: DetailRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
      <View className="max-w-full">
        <AppText color={detail ? "ink" : "ink-soft"}>{label}</AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
      {typeof children === "string" ? (
        <AppText variant="control" className="max-w-full">
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}
