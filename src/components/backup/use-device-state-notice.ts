import { confirm, runOrAlert } from "@/components/ui/dialog";
import type { Notice } from "@/components/ui/notice";
import { useAppStore, useStoreState } from "@/hooks/use-store";

/** The backup folder is part of the device state, so backups stop while that cannot be read. */
export function useDeviceStateNotice(): Notice | null {
  const { startup, backups } = useAppStore();
  const isUnreadable = useStoreState((state) => state.isLocalUnreadable);
  if (!isUnreadable) return null;

  async function tryAgain(): Promise<void> {
    if (await startup.reloadDeviceState()) return backups.automatic.run();
    const isConfirmed = await confirm({
      title: "They still cannot be read",
      body: "Reset them, and then set up automatic backup again. Your records and your backups stay.",
      confirmLabel: "Reset",
    });
    if (isConfirmed) await runOrAlert("The settings were not reset", startup.resetDeviceState);
  }

  return {
    kind: "automatic backup",
    tone: "danger",
    title: "This device's backup settings cannot be read",
    detail: "No automatic backup is made for now.",
    actions: [{ label: "Try again", onPress: tryAgain }],
  };
}
