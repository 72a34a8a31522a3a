import "@/theme/global.css";

import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { OverlayHost } from "@/components/ui/overlay-host";
import { ToastHost } from "@/components/ui/toast";
import { LaunchGate } from "@/shell/launch-gate";
import { RootErrorBoundary } from "@/shell/root-error-boundary";
import { UndoHost, UndoUnderDialog } from "@/shell/undo-bar";

void SplashScreen.preventAutoHideAsync();

/** A screen that is opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function Root(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <RootErrorBoundary>
          <LaunchGate />
          <UndoHost />
          <ToastHost />
          <OverlayHost footer={<UndoUnderDialog />} />
        </RootErrorBoundary>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
