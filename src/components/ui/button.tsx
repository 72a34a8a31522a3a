import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Copy } from "./copy";
import { Glyph } from "./glyph";
import type { TextColour } from "./tone";
import { Touchable } from "./touchable";

const buttonClasses = cva("max-w-full flex-row items-center justify-center gap-2", {
  variants: {
    look: {
      main: "bg-brand",
      plain: "border border-edge bg-pressed",
      danger: "bg-late/tint",
      link: "",
    },
    shape: {
      block: "rounded-control px-4 py-3",
      pill: "rounded-full px-4 py-2",
      round: "h-11 w-11 rounded-full",
    },
  },
  compoundVariants: [{ look: "link", class: "px-0 py-0" }],
});

export type ButtonLook = "main" | "plain" | "danger" | "link";

const LABEL_COLOURS: Record<ButtonLook, TextColour> = {
  main: "on-brand",
  plain: "ink",
  danger: "late",
  link: "done",
};

interface ButtonProps {
  label: string;
  /** The name for a screen reader, where the label needs its surroundings. */
  fullLabel?: string;
  onPress(): void;
  icon?: LucideIcon;
  look?: ButtonLook;
  /** A round button shows only its icon. */
  shape?: "block" | "pill" | "round";
  disabled?: boolean;
  /** For a button that folds and unfolds something. */
  isExpanded?: boolean;
}

export function Button({
  label,
  fullLabel = label,
  icon,
  look = "plain",
  shape = "block",
  isExpanded,
  onPress,
  disabled,
}: ButtonProps): ReactElement {
  const colour = LABEL_COLOURS[look];
  return (
    <Touchable
      aria-label={fullLabel}
      className={buttonClasses({ look, shape })}
      aria-expanded={isExpanded}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {icon && <Glyph icon={icon} colour={colour} size={shape === "round" ? 20 : 18} />}
      {shape !== "round" && (
        <Copy kind="control" colour={colour} className="shrink text-center">
          {label}
        </Copy>
      )}
    </Touchable>
  );
}
