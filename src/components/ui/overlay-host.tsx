import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, TextInput, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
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

const useOverlays = create(() => ({ stack: [] as Overlay[], isHidden: false }));
let overlaysShown = 0;
const keysWithInput = new Set<number>();
const OverlayKeyContext = createContext(-1);

/** While a dialog holds something that the owner entered, only its own buttons close it. */
export function usePreventDismiss(hasInput: boolean): void {
  const key = useContext(OverlayKeyContext);
  useEffect(() => {
    if (!hasInput) return;
    keysWithInput.add(key);
    return () => void keysWithInput.delete(key);
  }, [hasInput, key]);
}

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
    function dismiss(): void {
      if (isDismissible && !keysWithInput.has(key)) close();
    }
    const overlay = { key, label, content: render(close), dismiss };
    useOverlays.setState(({ stack }) => ({ stack: [...stack, overlay] }));
  });
}

/** Closes each dialog that a tap outside it would close. */
export function dismissOverlays(): void {
  for (const overlay of useOverlays.getState().stack) overlay.dismiss();
}

export function useHasOverlay(): boolean {
  return useOverlays(({ stack }) => stack.length > 0);
}

/** For a task that opens a system picker. On iOS an overlay would stay in front of it. */
export async function withOverlaysHidden<Result>(task: () => Promise<Result>): Promise<Result> {
  useOverlays.setState({ isHidden: Platform.OS === "ios" });
  try {
    return await task();
  } finally {
    useOverlays.setState({ isHidden: false });
  }
}

const FILL = { flex: 1 };
const INVISIBLE = { opacity: 0 };
const WINDOW_FOCUS_MS = 150;

export function getFocusedInput(): ReturnType<typeof TextInput.State.currentlyFocusedInput> | null {
  return TextInput.State.currentlyFocusedInput();
}

/** Android attaches a dialog's field before its window can take the focus, so no keyboard comes. */
function reopenKeyboard(): void {
  setTimeout(() => {
    const input = getFocusedInput();
    if (Keyboard.isVisible()) return;
    input?.blur();
    input?.focus();
  }, WINDOW_FOCUS_MS);
}

/** A covered overlay stays mounted, so that it keeps what was typed and picked in it. */
function Layer({ overlay, isCovered }: { overlay: Overlay; isCovered: boolean }): ReactElement {
  const pointerEvents = useGuardedPointerEvents();
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      pointerEvents={isCovered ? "none" : "auto"}
      className="absolute inset-0"
      style={isCovered ? INVISIBLE : undefined}
      // Keeps a browser's Tab key out of it.
      {...(Platform.OS === "web" && { inert: isCovered })}
    >
      <View aria-hidden className="absolute inset-0 bg-black/70">
        <Pressable
          focusable={false}
          tabIndex={-1}
          pointerEvents={pointerEvents}
          className="flex-1"
          // iOS's number pad has no key that closes it.
          onPress={hasKeyboard ? () => Keyboard.dismiss() : overlay.dismiss}
        />
      </View>
      <OverlayKeyContext value={overlay.key}>{overlay.content}</OverlayKeyContext>
    </View>
  );
}

/** `footer` stands under every dialog, and is reached with it. */
export function OverlayHost({ footer }: { footer: ReactNode }): ReactElement | null {
  const { stack, isHidden } = useOverlays();
  const top = stack.at(-1);
  useBrowserBack(top !== undefined, () => top?.dismiss());
  // Android can rebuild the screens and keep the process. The old screens' dialogs must not return.
  useEffect(() => () => useOverlays.setState(useOverlays.getInitialState()), []);
  if (!top) return null;
  const layers = (
    <GestureHandlerRootView
      style={FILL}
      pointerEvents={isHidden ? "none" : "auto"}
      onAccessibilityEscape={top.dismiss}
    >
      <View className="flex-1">
        {stack.map((overlay) => (
          <Layer key={overlay.key} overlay={overlay} isCovered={isHidden || overlay !== top} />
        ))}
      </View>
      {!isHidden && footer}
    </GestureHandlerRootView>
  );
  // iOS cannot present a picker or the share sheet while a Modal is closing.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      {layers}
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.label}
      onShow={Platform.OS === "android" ? reopenKeyboard : undefined}
      onRequestClose={top.dismiss}
    >
      {layers}
    </Modal>
  );
}
