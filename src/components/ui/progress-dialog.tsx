import { useSyncExternalStore, type ReactElement } from "react";
import { View } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { showOverlay } from "./overlay-host";

interface Progress {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

interface ProgressDialogProps {
  title: string;
  percent: StoreApi<number>;
  onCancel: (() => void) | null;
}

function ProgressBar({ title, percent }: Omit<ProgressDialogProps, "onCancel">): ReactElement {
  const done = useSyncExternalStore(percent.subscribe, percent.getState);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={done}
      className="h-2 overflow-hidden rounded-full bg-pressed"
    >
      <View className="h-2 bg-brand" style={{ width: `${Math.max(done, 3)}%` }} />
    </View>
  );
}

function ProgressDialog({ title, percent, onCancel }: ProgressDialogProps): ReactElement {
  return (
    <Dialog title={title} buttons={onCancel && <Button label="Cancel" onPress={onCancel} />}>
      <ProgressBar title={title} percent={percent} />
      <AppText>Keep the app open until this is done.</AppText>
    </Dialog>
  );
}

/** Blocks the screen while a task runs. */
export async function withProgress<Result>(
  title: string,
  task: (progress: Progress) => Promise<Result>,
  isCancellable = true,
): Promise<Result> {
  const controller = new AbortController();
  const percent = createStore(() => 0);
  const onCancel = isCancellable ? (): void => controller.abort() : null;
  let closeDialog = (): void => undefined;
  void showOverlay(
    title,
    (close) => {
      closeDialog = close;
      return <ProgressDialog title={title} percent={percent} onCancel={onCancel} />;
    },
    false,
  );
  try {
    const onProgress = (fraction: number): void => percent.setState(Math.round(fraction * 100));
    return await task({ signal: controller.signal, onProgress });
  } finally {
    closeDialog();
  }
}
