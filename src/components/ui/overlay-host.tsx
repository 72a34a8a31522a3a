import { Fragment, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { create } from "zustand";

import { blockTaps, useGuardedPointerEvents } from "./tap-guard";
import { useBrowserBack } from "./use-browser-back";

interface Overlay {
  key: number;
  label: string;
  content: ReactNode;
  /** What a tap outside or the system's back action does. */
  dismiss(): void;
}

const useOverlays = create<{ stack: Overlay[] }>(() => ({ stack: [] }));
let overlaysShown = 0;

export type Close<Result> = (answer?: Result) => void;

/** Shows a dialog or sheet over everything. It gives undefined if dismissed without an answer. */
export function showOverlay<Result>(
  label: string,
  render: (close: Close<Result>) => ReactNode,
  isDismissible = true,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  blockTaps();
  return new Promise((resolve) => {
    const key = overlaysShown++;
    const close: Close<Result> = (answer) => {
      blockTaps();
      useOverlays.setState(({ stack }) => ({
        stack: stack.filter((overlay) => overlay.key !== key),
      }));
      resolve(answer);
    };
    const overlay = { key, label, content: render(close), dismiss: () => isDismissible && close() };
    useOverlays.setState(({ stack }) => ({ stack: [...stack, overlay] }));
  });
}

const FILL = { flex: 1 };

export function OverlayHost(): ReactElement | null {
  const overlay = useOverlays(({ stack }) => stack.at(-1));
  useBrowserBack(overlay !== undefined, () => overlay?.dismiss());
  const pointerEvents = useGuardedPointerEvents();
  if (!overlay) return null;
  const layer = (
    <GestureHandlerRootView style={FILL} onAccessibilityEscape={overlay.dismiss}>
      <View aria-hidden className="absolute inset-0 bg-black/70">
        <Pressable
          focusable={false}
          tabIndex={-1}
          pointerEvents={pointerEvents}
          className="flex-1"
          onPress={overlay.dismiss}
        />
      </View>
      <Fragment key={overlay.key}>{overlay.content}</Fragment>
    </GestureHandlerRootView>
  );
  // iOS cannot present a picker or the share sheet while a Modal is closing.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay>{layer}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={overlay.label}
      onRequestClose={overlay.dismiss}
    >
      {layer}
    </Modal>
  );
}
