import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { TextColor } from "./tone";
import { Touchable } from "./touchable";

const buttonClasses = cva("max-w-full flex-row items-center justify-center gap-2", {
  variants: {
    variant: {
      primary: "bg-brand",
      secondary: "border border-edge bg-pressed",
      danger: "bg-danger/tint",
      link: "",
    },
    shape: {
      block: "rounded-control px-3 py-2.5",
      pill: "rounded-full px-4 py-2",
      round: "h-11 w-11 rounded-full",
    },
  },
  compoundVariants: [{ variant: "link", class: "px-0 py-0" }],
});

export type ButtonVariant = "primary" | "secondary" | "danger" | "link";

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: "on-brand",
  secondary: "ink",
  danger: "danger",
  link: "accent",
};

interface ButtonProps {
  label: string;
  /** A second line, for a choice that needs a few more words. */
  detail?: string;
  /** The name for a screen reader, where the label needs its surroundings. */
  accessibilityLabel?: string;
  onPress(): unknown;
  isRepeatable?: boolean;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** A round button shows only its icon. */
  shape?: "block" | "pill" | "round";
  disabled?: boolean;
  /** For a button that folds and unfolds something. */
  isExpanded?: boolean;
}

export function Button({
  label,
  detail,
  accessibilityLabel = detail ? `${label}. ${detail}` : label,
  icon,
  variant = "secondary",
  shape = "block",
  isExpanded,
  isRepeatable,
  onPress,
  disabled,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      className={buttonClasses({ variant, shape })}
      aria-expanded={isExpanded}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color={color} size={shape === "round" ? 20 : 18} />}
      {shape !== "round" && (
        <View className="shrink">
          <AppText variant="control" color={color} className="text-center">
            {label}
          </AppText>
          {detail && (
            <AppText variant="caption" color={color} className="text-center">
              {detail}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}
