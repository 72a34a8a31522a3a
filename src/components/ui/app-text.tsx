import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import { TYPE_SCALE } from "@/theme/tokens";
import { useTextScale } from "@/theme/use-text-scale";

import { TEXT_COLORS, type TextColor } from "./tone";

const textClasses = cva("min-w-0", {
  variants: {
    variant: {
      hero: "font-strongest text-hero text-ink",
      banner: "font-strongest text-banner text-ink",
      headline: "font-stronger text-headline text-ink",
      title: "font-stronger text-title text-ink",
      subtitle: "font-strong text-subtitle text-ink",
      control: "font-strong text-control text-ink",
      tag: "font-strong text-tag text-ink-soft",
      eyebrow: "font-stronger text-eyebrow uppercase tracking-[1px] text-ink-faint",
      body: "font-regular text-body text-ink-soft",
      caption: "font-regular text-caption text-ink-faint",
      chart: "font-strong text-chart text-ink-faint",
    },
  },
  defaultVariants: { variant: "body" },
});

interface AppTextProps extends TextProps, VariantProps<typeof textClasses> {
  color?: TextColor;
}

/** All text in the app. */
export function AppText({ variant, color, className, ...props }: AppTextProps): ReactElement {
  const classes = mergeClasses(textClasses({ variant }), color && TEXT_COLORS[color], className);
  return <Text className={classes} {...props} />;
}

const MAX_HEADER_SCALE = 1.4;

/** Shares one line with buttons, so like the systems' own bars it grows only so far. */
export function HeaderText(
  props: AppTextProps & { variant: "headline" | "title" | "control" },
): ReactElement {
  const scale = Math.min(useTextScale(), MAX_HEADER_SCALE);
  const [size, lineHeight] = TYPE_SCALE[props.variant];
  const style = { fontSize: size * scale, lineHeight: lineHeight * scale };
  return <AppText {...props} allowFontScaling={false} style={style} />;
}
