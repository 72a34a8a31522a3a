import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { mergeClasses } from "@/theme/merge-classes";

const DIMMED = { opacity: 0.7 };
const SHRUNK = { opacity: 0.85, transform: [{ scale: 0.98 }] };

interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode;
}

/** Everything that can be tapped: at least 44 points, and it shows the press. */
export function Touchable({ className, disabled, ...props }: TouchableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? DIMMED : SHRUNK;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClasses("min-h-11 min-w-11", disabled && "opacity-50", className)}
      style={isPressed ? pressedStyle : undefined}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}
