import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { mergeClasses } from "@/theme/merge-classes";

import { areTapsBlocked, blockTaps, useGuardedPointerEvents } from "./tap-guard";

const DIMMED = { opacity: 0.7 };
const SHRUNK = { opacity: 0.85, transform: [{ scale: 0.98 }] };

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** If it returns a promise, this control ignores presses until that settles. */
  onPress(): unknown;
  /** For a control that stays under the finger and may be tapped quickly, such as a chip. */
  isRepeatable?: boolean;
  children?: ReactNode;
}

/** The base of every control: at least 44 points, with press feedback, and safe to double-tap. */
export function Touchable({
  role = "button",
  isRepeatable = role !== "button",
  className,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const isBusy = useRef(false);
  const pressedStyle = useReducedMotion() ? DIMMED : SHRUNK;

  function handlePress(): void {
    // A second tap can arrive before the guard's pointerEvents have been drawn.
    if (isBusy.current || areTapsBlocked()) return;
    const result = onPress();
    if (isRepeatable) return;
    blockTaps();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    void result.finally(() => {
      isBusy.current = false;
      blockTaps();
    });
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      pointerEvents={useGuardedPointerEvents()}
      className={mergeClasses("min-h-11 min-w-11", disabled && "opacity-50", className)}
      style={isPressed ? pressedStyle : undefined}
      onPress={handlePress}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}
