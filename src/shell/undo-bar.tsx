import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { runOrAlert } from "@/components/ui/dialog";
import { dismissOverlays, useHasOverlay } from "@/components/ui/overlay-host";
import { ABOVE_TABS, liftToasts, showToast } from "@/components/ui/toast";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { GUTTER } from "@/theme/tokens";

import { getUndoTimeout } from "./undo-timeout";

const OFFERED_MS = 10_000;

function UndoBar({ message }: { message: string }): ReactElement {
  const { undo } = useAppStore();
  async function takeBack(): Promise<void> {
    const isWhole = await undo.takeBack();
    // An open dialog may ask about the very thing that was taken back.
    dismissOverlays();
    showToast(isWhole ? "Undone" : "Undone, except what you changed since");
  }
  return (
    <View className="w-full max-w-[420px] flex-row items-center gap-3 self-center rounded-card border-2 border-accent bg-raised py-1.5 pl-4 pr-1.5">
      <AppText variant="control" role="alert" className="flex-1">
        {message}
      </AppText>
      <Button label="Undo" variant="link" onPress={() => runOrAlert("Not undone", takeBack)} />
      <Button label="Hide this message" icon={X} shape="round" onPress={undo.dismiss} />
    </View>
  );
}

/** A dialog shuts out touches and screen readers from all that is behind it, so the offer joins it. */
export function UndoUnderDialog(): ReactElement | null {
  const offer = useStoreState((state) => state.undoOffer);
  const { bottom } = useSafeAreaInsets();
  // The keyboard would cover it, and the dialog needs the room.
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  if (!offer || hasKeyboard) return null;
  return (
    <View className="bg-black/70 px-4 pt-1" style={{ paddingBottom: bottom + GUTTER }}>
      <UndoBar message={offer.message} />
    </View>
  );
}

/** Shows the offer over the screens, and ends it in time. The time starts anew after a dialog. */
export function UndoHost(): ReactElement | null {
  const { undo } = useAppStore();
  const offer = useStoreState((state) => state.undoOffer);
  const shown = useHasOverlay() ? null : offer;
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(offer ? `${offer.message}. Undo is at the bottom of the screen.` : undefined);

  useEffect(() => {
    if (!shown) return;
    const timer = getUndoTimeout(OFFERED_MS).then((ms) => setTimeout(undo.dismiss, ms));
    return () => {
      void timer.then(clearTimeout);
      liftToasts(0);
    };
  }, [shown, undo]);

  if (!shown) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 px-4 pt-2"
      style={{ bottom: bottom + ABOVE_TABS }}
      onLayout={({ nativeEvent }) => liftToasts(nativeEvent.layout.height)}
    >
      <UndoBar message={shown.message} />
    </View>
  );
}
