import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { create } from "zustand";

import { AppText } from "./app-text";
import { Icon } from "./icon";

export const ABOVE_TABS = 92;
const SHOWN_MS = 2_500;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) =>
    text1 && (
      <View
        role="status"
        className="mx-4 flex-row items-center gap-2 rounded-full border border-edge-firm bg-raised px-4 py-2.5"
      >
        <Icon icon={CircleCheck} color="success" size={18} />
        <AppText variant="control" className="shrink">
          {text1}
        </AppText>
      </View>
    ),
};

const useLift = create(() => 0);

/** Keeps toasts clear of something of this height that stands in their place. */
export function liftToasts(height: number): void {
  useLift.setState(height);
}

export function ToastHost(): ReactElement {
  const lift = useLift();
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottom + ABOVE_TABS + lift}
        swipeable={false}
      />
    </View>
  );
}

/** For confirmations only. A failure needs a dialog or a place in its form, where it stays. */
export function showToast(text: string): void {
  Toast.show({ text1: text, visibilityTime: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(text);
}
